import type {Screens} from '../../navigation/routes';

export const guestsScreens = {} satisfies Screens;
