import type {Screens} from '../../navigation/routes';

export const fileScreens = {} satisfies Screens;
