import type {Screens} from '../../navigation/routes';

export const guestSideScreens = {} satisfies Screens;
