import type {Screens} from '../../navigation/routes';

export const doorScreens = {} satisfies Screens;
