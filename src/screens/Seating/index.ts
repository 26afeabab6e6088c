import type {Screens} from '../../navigation/routes';
import {SeatingRulesScreen} from './rules/SeatingRulesScreen';
import {SeatingScreen} from './SeatingScreen';

export const seatingScreens = {
  Seating: SeatingScreen,
  SeatingRules: SeatingRulesScreen,
} satisfies Screens;
