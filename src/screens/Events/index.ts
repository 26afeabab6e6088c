import type {Screens} from '../../navigation/routes';
import {EventDashboardScreen} from './Dashboard/EventDashboardScreen';
import {EventEditorScreen} from './Editor/EventEditorScreen';
import {HostHomeScreen} from './HostHomeScreen';

export const eventScreens = {
  HostHome: HostHomeScreen,
  EventEditor: EventEditorScreen,
  EventDashboard: EventDashboardScreen,
} satisfies Screens;
