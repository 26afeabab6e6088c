import type {Screens} from '../../navigation/routes';
import {GuestEventScreen} from './GuestEventScreen';
import {GuestHomeScreen} from './GuestHomeScreen';
import {GuestLinkScreen} from './GuestLinkScreen';
import {GuestReplyScreen} from './GuestReplyScreen';
import {GuestSeatScreen} from './GuestSeatScreen';
import {LinkScannerScreen} from './LinkScannerScreen';
import {RegistrationScreen} from './RegistrationScreen';

export const guestSideScreens = {
  GuestHome: GuestHomeScreen,
  GuestEvent: GuestEventScreen,
  GuestLink: GuestLinkScreen,
  GuestReply: GuestReplyScreen,
  GuestSeat: GuestSeatScreen,
  LinkScanner: LinkScannerScreen,
  Registration: RegistrationScreen,
} satisfies Screens;
