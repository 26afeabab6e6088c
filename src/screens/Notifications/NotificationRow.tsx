import type {Notification, NotificationType} from '@foyer/domain/model';
import {formatShortTimestamp, getLocalTimeZone} from '@foyer/domain/time';
import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {Chip, ListRow, Stack, Text} from '../../components';

const ICONS: Partial<Record<NotificationType, LucideIcon>> = {
  registration: UserCheck,
  ticket: Ticket,
  message: MessageCircle,
  reminder: BellRing,
  waitlist: Hourglass,
  cancellation: UserX,
  eventChanged: CalendarClock,
  eventCancelled: CalendarX,
};

type Props = {notification: Notification; now: number; onPress: () => void};

export function NotificationRow({notification, now, onPress}: Props) {
  const {type, title, body, createdAt, readAt} = notification;
  return (
    <ListRow
      icon={ICONS[type] ?? Mail}
      title={title}
      subtitle={body}
      onPress={onPress}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text
            variant="caption"
            colour="textSecondary"
            isTabular
            maxFontSizeMultiplier={1.3}>
            {formatShortTimestamp(createdAt, getLocalTimeZone(), now)}
          </Text>
          {readAt === null && <Chip label="New" tone="brand" />}
        </Stack>
      }
    />
  );
}
