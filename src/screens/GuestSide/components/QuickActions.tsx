import {isEventEnded} from '@foyer/domain/events';
import type {Event, Guest} from '@foyer/domain/model';
import type {LucideIcon} from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {View} from 'react-native';
import {
  Badge,
  createThemedStyles,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useAddToCalendar} from '../useAddToCalendar';
import {useGuestUnreadCount} from '../useGuestUnreadCount';

type Action = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  unreadCount?: number;
};

function QuickAction({
  icon,
  label,
  onPress,
  unreadCount = 0,
  isFullWidth,
}: Action & {isFullWidth: boolean}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={[styles.action, isFullWidth ? styles.row : styles.tile]}>
      <Icon icon={icon} colour="brandText" />
      <Text
        variant={isFullWidth ? 'label' : 'captionStrong'}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      <View style={!isFullWidth && styles.badge}>
        <Badge count={unreadCount} />
      </View>
    </Touchable>
  );
}

type Props = {event: Event; guest: Guest; now: number};

export function QuickActions({event, guest, now}: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const addToCalendar = useAddToCalendar(event);
  const unreadCount = useGuestUnreadCount(event.id, guest.id);
  const params = {eventId: event.id, guestId: guest.id};
  const hasEnded = isEventEnded(event, now);

  const actions: Action[] = [];
  // While tickets are held, the plan is the host's draft and cannot be read.
  if (guest.seat !== null && !event.ticketsHeld && !hasEnded) {
    actions.push({
      icon: MapIcon,
      label: 'Find my seat',
      onPress: () => navigation.navigate('GuestSeat', params),
    });
  }
  if (guest.replyStatus !== 'notComing' && !hasEnded) {
    actions.push({
      icon: CalendarPlus,
      label: 'Add to calendar',
      onPress: addToCalendar,
    });
  }
  actions.push({
    icon: MessageCircle,
    label: hasEnded ? 'Messages' : 'Message host',
    unreadCount,
    onPress: () => navigation.navigate('Thread', {...params, role: 'guest'}),
  });
  const isFullWidth = isLargeText || actions.length === 1;
  const Container = isFullWidth ? Stack : Row;

  return (
    <Container gap="sm" align="stretch">
      {actions.map(action => (
        <QuickAction key={action.label} {...action} isFullWidth={isFullWidth} />
      ))}
    </Container>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  action: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  tile: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  label: {flexShrink: 1},
  badge: {position: 'absolute', top: spacing.xs, right: spacing.xs},
}));
