import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Role} from '@foyer/domain/model';
import type {ComponentType} from 'react';

type EventParams = {eventId: string};
type GuestParams = EventParams & {guestId: string};

export type RouteParams = {
  Welcome: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;

  HostHome: undefined;
  EventEditor: {eventId?: string} | undefined;
  EventDashboard: EventParams;

  EventOptions: EventParams;
  Questions: EventParams;
  QuestionEditor: EventParams & {questionId?: string};
  Answers: EventParams;
  Waitlist: EventParams;
  Invitations: EventParams;

  Guests: EventParams & {guestId?: string};
  GuestEditor: EventParams & {guestId?: string};
  CsvImport: EventParams;
  Categories: EventParams;
  Export: EventParams;

  Seating: EventParams & {guestId?: string};
  SeatingRules: EventParams;

  Scanner: EventParams;
  Attendance: EventParams;
  CheckInConflicts: EventParams;

  Files: EventParams;
  FileViewer: EventParams & {fileId: string};
  Threads: EventParams;
  Thread: GuestParams & {role: Role};
  Announcement: EventParams;

  GuestHome: undefined;
  LinkScanner: undefined;
  Registration: {slug: string};
  GuestLink: {accessToken: string};
  GuestEvent: GuestParams;
  GuestSeat: GuestParams;
  GuestReply: GuestParams;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;
export type Screens = {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
