import {csvImportScenes} from './guests/csvImport';
import {guestListScenes} from './guests/guestList';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {...guestListScenes, ...csvImportScenes};
