import {isEventEnded} from '@foyer/domain/events';
import {isGuest} from '@foyer/domain/guestView';
import type {LucideIcon} from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {ActivityIndicator, View} from 'react-native';
import {
  Badge,
  createThemedStyles,
  Icon,
  Row,
  Text,
  Touchable,
  useTheme,
  useToast,
} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import {useDevice} from '../../../services';
import type {Registration} from '../../../store/ticketsSlice';
import {useGuestUnreadCount} from '../useGuestUnreadCount';

type ActionProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  unreadCount?: number;
  isLoading?: boolean;
};

function QuickAction({
  icon,
  label,
  onPress,
  unreadCount = 0,
  isLoading,
}: ActionProps) {
  const {colours, sizes} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      disabled={isLoading}
      onPress={onPress}
      style={styles.action}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colours.brandText} />
      ) : (
        <Icon icon={icon} colour="brandText" size={sizes.icon} />
      )}
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={unreadCount} />
      </View>
    </Touchable>
  );
}

export function QuickActions({
  event,
  registrant,
  now,
}: Registration & {now: number}) {
  const navigation = useAppNavigation();
  const {sharing} = useDevice();
  const toast = useToast();
  const getCalendarFile = useOperation('getCalendarFile');
  const unreadCount = useGuestUnreadCount(event.id, registrant.id);
  const params = {eventId: event.id, guestId: registrant.id};
  const hasEnded = isEventEnded(event, now);
  const hasDeclined =
    isGuest(registrant) && registrant.replyStatus === 'notComing';
  // While tickets are held, the plan is the host's draft and cannot be read.
  const canFindSeat =
    isGuest(registrant) &&
    registrant.seat !== null &&
    !event.ticketsHeld &&
    !hasEnded;

  async function shareCalendarFile() {
    const {fileName, mimeType, content} = await getCalendarFile.run({
      eventId: event.id,
    });
    await sharing.shareFile({
      name: fileName,
      mimeType,
      content: {text: content},
    });
  }

  return (
    <Row align="stretch">
      {canFindSeat && (
        <QuickAction
          icon={MapIcon}
          label="Find my seat"
          onPress={() => navigation.navigate('GuestSeat', params)}
        />
      )}
      {!hasEnded && !hasDeclined && (
        <QuickAction
          icon={CalendarPlus}
          label="Add to calendar"
          isLoading={getCalendarFile.isPending}
          onPress={() => shareCalendarFile().catch(toast.showError)}
        />
      )}
      <QuickAction
        icon={MessageCircle}
        label={hasEnded ? 'Messages' : 'Message host'}
        unreadCount={unreadCount}
        onPress={() =>
          navigation.navigate('Thread', {...params, role: 'guest'})
        }
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
  badge: {position: 'absolute', top: spacing.xs, right: spacing.xs},
}));
