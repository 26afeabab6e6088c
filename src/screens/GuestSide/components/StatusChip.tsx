import {GUEST_STATUS_TONES, type GuestStatus} from '@foyer/domain/guestView';
import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Ticket from 'lucide-react-native/icons/ticket';
import {Chip} from '../../../components';

export const STATUS_ICONS: Record<GuestStatus['state'], LucideIcon> = {
  waitlisted: Hourglass,
  invited: MailOpen,
  notComing: CalendarX,
  awaitingTicket: Clock,
  ticketed: Ticket,
  checkedIn: CircleCheck,
  ended: CalendarCheck,
};

export function StatusChip({status: {state, title}}: {status: GuestStatus}) {
  return (
    <Chip
      label={title}
      icon={STATUS_ICONS[state]}
      tone={GUEST_STATUS_TONES[state]}
    />
  );
}
