import {getAttendancePercentage} from '@foyer/domain/checkIn';
import {formatCount, type Event} from '@foyer/domain/model';
import type {LucideIcon} from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sheet from 'lucide-react-native/icons/sheet';
import Tags from 'lucide-react-native/icons/tags';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {formatFigure} from '../formatFigure';
import {
  getRegisteredCount,
  getUnseatedCount,
  type GuestCounts,
} from '../guestCounts';
import type {DashboardFigures} from './useDashboardFigures';

export type Tile = {
  label: string;
  icon: LucideIcon;
  route:
    | 'Guests'
    | 'Categories'
    | 'Seating'
    | 'Scanner'
    | 'Attendance'
    | 'Files'
    | 'Threads'
    | 'Export';
  /** Null until loaded. */
  figure: string | null;
  caption?: string;
  isHighlighted?: boolean;
};

function getGuestsCaption(counters: GuestCounts | null): string {
  return counters && counters.headcount > getRegisteredCount(counters)
    ? formatCount(counters.headcount, 'person', 'people')
    : 'registered';
}

function getSeatingFigure(
  counters: GuestCounts | null,
  isEnded: boolean,
): Pick<Tile, 'figure' | 'caption'> {
  const figure = formatFigure(counters?.seatedGuestCount);
  const unseatedCount = counters ? getUnseatedCount(counters) : 0;
  if (unseatedCount <= 0 || isEnded) {
    return {figure, caption: 'seated'};
  }
  return counters?.seatedGuestCount
    ? {figure, caption: `${formatFigure(unseatedCount)} to seat`}
    : {figure: formatFigure(unseatedCount), caption: 'to seat'};
}

/** An open-seating event has a ticket count instead of the seating tile. */
export function buildTiles(
  {seatingMode}: Pick<Event, 'seatingMode'>,
  {
    counters,
    checkInCounts,
    categoryCount,
    fileCount,
    unreadMessageCount,
  }: DashboardFigures,
  isEnded: boolean,
): Tile[] {
  const ticketCount = formatFigure(checkInCounts?.ticketCount);
  return [
    {
      label: 'Guests',
      icon: Users,
      route: 'Guests',
      figure: formatFigure(counters && getRegisteredCount(counters)),
      caption: getGuestsCaption(counters),
    },
    {
      label: 'Categories',
      icon: Tags,
      route: 'Categories',
      figure: formatFigure(categoryCount),
    },
    seatingMode === 'assigned'
      ? {
          label: 'Seating',
          icon: Armchair,
          route: 'Seating',
          ...getSeatingFigure(counters, isEnded),
        }
      : {
          label: 'Tickets',
          icon: Ticket,
          route: 'Guests',
          figure: ticketCount,
          caption: 'issued',
        },
    {
      label: 'Check-in',
      icon: ScanLine,
      route: 'Scanner',
      figure: formatFigure(checkInCounts?.checkedInCount),
      caption: 'checked in',
    },
    {
      label: 'Attendance',
      icon: ChartPie,
      route: 'Attendance',
      figure: checkInCounts
        ? `${getAttendancePercentage(checkInCounts)}%`
        : null,
      caption: checkInCounts?.ticketCount ? `of ${ticketCount}` : undefined,
    },
    {
      label: 'Files',
      icon: FolderOpen,
      route: 'Files',
      figure: formatFigure(fileCount),
      caption: 'shared',
    },
    {
      label: 'Messages',
      icon: MessageCircle,
      route: 'Threads',
      figure: formatFigure(unreadMessageCount),
      caption: 'unread',
      isHighlighted: Boolean(unreadMessageCount),
    },
    {label: 'Export', icon: Sheet, route: 'Export', figure: 'Excel'},
  ];
}
