import type {Scenes} from './runner/scene';
import {emailScenes} from './web/emails';
import {guestPageScenes} from './web/guestPage';
import {registrationPageScenes} from './web/registrationPage';

export const scenes: Scenes = {
  ...registrationPageScenes,
  ...guestPageScenes,
  ...emailScenes,
};
