import {getGuestStatus, isGuest} from '@foyer/domain/guestView';
import {
  formatCount,
  formatPartyName,
  formatSeatLocation,
} from '@foyer/domain/model';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {StyleSheet} from 'react-native';
import {Chip, EventCard, Stack, Text} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import type {Registration} from '../../../store/ticketsSlice';
import {useGuestUnreadCount} from '../useGuestUnreadCount';
import {StatusChip} from './StatusChip';

export function RegistrationCard({
  event,
  registrant,
  now,
}: Registration & {now: number}) {
  const navigation = useAppNavigation();
  const params = {eventId: event.id, guestId: registrant.id};
  const unreadCount = useGuestUnreadCount(event.id, registrant.id);
  const seat = isGuest(registrant) ? registrant.seat : null;

  return (
    <EventCard
      event={event}
      now={now}
      chip={<StatusChip status={getGuestStatus(event, registrant, now)} />}
      onPress={() => navigation.navigate('GuestEvent', params)}>
      <Stack gap="none" style={styles.party}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {formatPartyName(registrant)}
        </Text>
        {seat && (
          <Text variant="small" colour="textSecondary" numberOfLines={2}>
            {formatSeatLocation(seat)}
          </Text>
        )}
      </Stack>
      {unreadCount > 0 && (
        <Chip
          tone="brand"
          icon={MessageCircle}
          label={formatCount(unreadCount, 'new message')}
        />
      )}
    </EventCard>
  );
}

// A flex basis of the text's width wraps the chip below it when both do not fit.
const styles = StyleSheet.create({party: {flexGrow: 1, flexShrink: 1}});
