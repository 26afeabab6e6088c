import type {Screens} from '../../navigation/routes';
import {CategoriesScreen} from './categories/CategoriesScreen';
import {GuestEditorScreen} from './editor/GuestEditorScreen';
import {ExportScreen} from './export/ExportScreen';
import {CsvImportScreen} from './import/CsvImportScreen';
import {GuestsScreen} from './list/GuestsScreen';

export const guestsScreens = {
  Guests: GuestsScreen,
  GuestEditor: GuestEditorScreen,
  CsvImport: CsvImportScreen,
  Categories: CategoriesScreen,
  Export: ExportScreen,
} satisfies Screens;
