import type {Screens} from '../../navigation/routes';

export const seatingScreens = {} satisfies Screens;
