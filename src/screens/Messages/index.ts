import type {Screens} from '../../navigation/routes';

export const messageScreens = {} satisfies Screens;
