import type {Screens} from '../../navigation/routes';

export const accountScreens = {} satisfies Screens;
