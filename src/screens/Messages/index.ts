import type {Screens} from '../../navigation/routes';
import {AnnouncementScreen} from './AnnouncementScreen';
import {ThreadScreen} from './ThreadScreen';
import {ThreadsScreen} from './ThreadsScreen';

export const messageScreens = {
  Announcement: AnnouncementScreen,
  Thread: ThreadScreen,
  Threads: ThreadsScreen,
} satisfies Screens;
