import {computeAttendance} from '@foyer/domain/checkIn';
import {formatSeatLocation, type Guest} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useMemo, useState} from 'react';
import {
  Button,
  createThemedStyles,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../../components';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useAppSelector} from '../../../store/hooks';
import {selectIsRosterLive} from '../../../store/rosterSelectors';
import {getGuestCategory, getGuestSeat, type DoorData} from '../doorData';
import {AttendanceNotices} from './AttendanceNotices';
import {AttendanceSummary} from './AttendanceSummary';
import {NotArrivedRow} from './NotArrivedRow';
import {NotArrivedSheet} from './NotArrivedSheet';
import {NoTickets} from './NoTickets';
import {ReminderSheet} from './ReminderSheet';

export function AttendanceOverview({data}: {data: DoorData}) {
  const {event, roster} = data;
  const styles = useStyles();
  const isReadOnly = useIsEventReadOnly(event.id);
  const isLive = useAppSelector(state => selectIsRosterLive(state, event.id));
  const attendance = useMemo(
    () => computeAttendance(roster.guests, roster.categories),
    [roster.guests, roster.categories],
  );
  const {notArrivedGuests, ticketCount, checkedInCount} = attendance;
  const [selectedGuest, setSelectedGuest] = useState<Guest | null>(null);
  const [reminderGuests, setReminderGuests] = useState<Guest[] | null>(null);

  function renderGuest({item: guest}: {item: Guest}) {
    const seat = getGuestSeat(data, guest);
    const category = getGuestCategory(roster, guest);
    return (
      <NotArrivedRow
        guest={guest}
        subtitle={seat ? formatSeatLocation(seat) : (category?.name ?? null)}
        colour={category?.colour}
        onPress={setSelectedGuest}
      />
    );
  }

  const connectionLabel = isLive ? 'Live · updated just now' : 'Not live';
  const subtitle = isReadOnly ? 'Event ended' : connectionLabel;
  const notices = <AttendanceNotices data={data} isReadOnly={isReadOnly} />;
  if (ticketCount + checkedInCount === 0) {
    return (
      <Screen title="Attendance" subtitle={subtitle}>
        {notices}
        <NoTickets event={event} />
      </Screen>
    );
  }

  const header = (
    <Stack style={styles.header}>
      {notices}
      <AttendanceSummary attendance={attendance} />
      {ticketCount > 0 && notArrivedGuests.length === 0 && (
        <Notice
          tone="success"
          message="Every guest with a ticket has arrived."
        />
      )}
      {notArrivedGuests.length > 0 && (
        <Text role="heading" variant="subheading" style={styles.listTitle}>
          {`${notArrivedGuests.length} not arrived`}
        </Text>
      )}
    </Stack>
  );

  return (
    <Screen
      title="Attendance"
      subtitle={subtitle}
      layout="fixed"
      footer={
        !isReadOnly &&
        notArrivedGuests.length > 0 && (
          <Button
            label="Remind all not arrived"
            icon={BellRing}
            onPress={() => setReminderGuests(notArrivedGuests)}
          />
        )
      }>
      <FlashList
        data={notArrivedGuests}
        renderItem={renderGuest}
        keyExtractor={guest => guest.id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{autoscrollToTopThreshold: 1}}
        showsVerticalScrollIndicator={false}
      />
      {selectedGuest && (
        <NotArrivedSheet
          guest={selectedGuest}
          isReadOnly={isReadOnly}
          onRemind={() => setReminderGuests([selectedGuest])}
          onClose={() => setSelectedGuest(null)}
        />
      )}
      {reminderGuests && (
        <ReminderSheet
          eventId={event.id}
          guests={reminderGuests}
          onClose={() => setReminderGuests(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  header: {paddingBottom: spacing.md},
  listTitle: {marginTop: spacing.xs},
}));
