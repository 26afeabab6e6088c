import {homeScenes} from './guestSide/home';
import {invitationScenes} from './guestSide/invitation';
import {registrationScenes} from './guestSide/registration';
import {ticketScenes} from './guestSide/ticket';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {
  ...homeScenes,
  ...registrationScenes,
  ...ticketScenes,
  ...invitationScenes,
};
