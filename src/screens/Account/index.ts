import type {Screens} from '../../navigation/routes';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {SettingsScreen} from './SettingsScreen';
import {WelcomeScreen} from './WelcomeScreen';

export const accountScreens = {
  Welcome: WelcomeScreen,
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
} satisfies Screens;
