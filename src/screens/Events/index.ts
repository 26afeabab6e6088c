import type {Screens} from '../../navigation/routes';

export const eventScreens = {} satisfies Screens;
