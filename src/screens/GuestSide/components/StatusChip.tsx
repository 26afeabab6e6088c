import type {GuestStatus} from '@foyer/domain/guestView';
import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Ticket from 'lucide-react-native/icons/ticket';
import {Chip} from '../../../components';
import type {Tone} from '../../../theme';

export const STATUS_APPEARANCES: Record<
  GuestStatus['state'],
  {icon: LucideIcon; tone: Tone}
> = {
  waitlisted: {icon: Hourglass, tone: 'info'},
  invited: {icon: MailOpen, tone: 'brand'},
  notComing: {icon: CalendarX, tone: 'neutral'},
  awaitingTicket: {icon: Clock, tone: 'brand'},
  ticketed: {icon: Ticket, tone: 'success'},
  checkedIn: {icon: CircleCheck, tone: 'success'},
  ended: {icon: CalendarCheck, tone: 'neutral'},
};

export function StatusChip({status}: {status: GuestStatus}) {
  return <Chip label={status.title} {...STATUS_APPEARANCES[status.state]} />;
}
