import type {Screens} from '../../navigation/routes';
import {FilesScreen} from './FilesScreen';
import {FileViewerScreen} from './FileViewerScreen';

export const fileScreens = {
  Files: FilesScreen,
  FileViewer: FileViewerScreen,
} satisfies Screens;
