import type {Screens} from '../../navigation/routes';

export const optionsScreens = {} satisfies Screens;
