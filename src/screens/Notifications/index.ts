import type {Screens} from '../../navigation/routes';

export const notificationScreens = {} satisfies Screens;
