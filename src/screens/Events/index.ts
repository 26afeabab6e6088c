import type {Screens} from '../../navigation/routes';
import {EventDashboardScreen} from './dashboard/EventDashboardScreen';
import {EventEditorScreen} from './editor/EventEditorScreen';
import {HostHomeScreen} from './HostHomeScreen';

export const eventScreens = {
  HostHome: HostHomeScreen,
  EventEditor: EventEditorScreen,
  EventDashboard: EventDashboardScreen,
} satisfies Screens;
