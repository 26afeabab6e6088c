import {computeAttendance} from '@foyer/domain/checkIn';
import {formatSeatLocation, type Guest} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo, useState} from 'react';
import {
  Button,
  createThemedStyles,
  EmptyState,
  Notice,
  OptionSheet,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../../components';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/hooks';
import {selectIsRosterLive} from '../../../store/rosterSelectors';
import {getGuestCategory, getGuestSeat, type DoorData} from '../guestDetails';
import {useCheckInCommands} from '../useCheckInCommands';
import {AttendanceNotices} from './AttendanceNotices';
import {AttendanceSummary} from './AttendanceSummary';
import {NotArrivedRow} from './NotArrivedRow';
import {ReminderSheet} from './ReminderSheet';

const GUEST_ACTIONS = [
  {value: 'checkIn', label: 'Check in', icon: CircleCheck},
  {value: 'remind', label: 'Send a reminder', icon: BellRing},
] as const;

function NoTickets({data: {event}}: {data: DoorData}) {
  const navigation = useAppNavigation();
  const nextStep =
    event.seatingMode === 'open'
      ? ({
          message: 'Attendance appears once guests are on the list.',
          label: 'Go to guests',
          route: 'Guests',
        } as const)
      : ({
          message:
            'Attendance counts guests with a ticket. Seat your guests to issue theirs.',
          label: 'Go to seating',
          route: 'Seating',
        } as const);
  return (
    <EmptyState
      illustration="ticket"
      title="No tickets yet"
      message={nextStep.message}
      action={{
        label: nextStep.label,
        onPress: () => navigation.navigate(nextStep.route, {eventId: event.id}),
      }}
    />
  );
}

export function AttendanceOverview({data}: {data: DoorData}) {
  const {event, roster} = data;
  const styles = useStyles();
  const toast = useToast();
  const commands = useCheckInCommands(event.id);
  const isReadOnly = useIsEventReadOnly(event.id);
  const isLive = useAppSelector(state => selectIsRosterLive(state, event.id));
  const attendance = useMemo(
    () => computeAttendance(roster.guests, roster.categories),
    [roster.guests, roster.categories],
  );
  const {notArrivedGuests, ticketCount, checkedInCount} = attendance;
  const [selectedGuest, setSelectedGuest] = useState<Guest | null>(null);
  const [reminderGuests, setReminderGuests] = useState<Guest[] | null>(null);

  async function checkInGuest(guest: Guest) {
    if ((await commands.checkInGuest(guest)).type === 'accepted') {
      toast.showSuccess(`${guest.name} checked in`);
    }
  }

  function renderGuest({item: guest}: {item: Guest}) {
    const seat = getGuestSeat(data, guest);
    const category = getGuestCategory(roster, guest);
    return (
      <NotArrivedRow
        guest={guest}
        subtitle={seat ? formatSeatLocation(seat) : (category?.name ?? null)}
        colour={category?.colour}
        onPress={isReadOnly ? undefined : setSelectedGuest}
      />
    );
  }

  const header = (
    <Stack style={styles.header}>
      <AttendanceNotices data={data} isReadOnly={isReadOnly} />
      {ticketCount + checkedInCount === 0 ? (
        <NoTickets data={data} />
      ) : (
        <AttendanceSummary attendance={attendance} />
      )}
      {ticketCount > 0 && notArrivedGuests.length === 0 && (
        <Notice
          tone="success"
          message="Every guest with a ticket has arrived."
        />
      )}
      {notArrivedGuests.length > 0 && (
        <Text
          role="heading"
          variant="subheading"
          style={
            styles.listTitle
          }>{`${notArrivedGuests.length} not arrived`}</Text>
      )}
    </Stack>
  );

  return (
    <Screen
      title="Attendance"
      subtitle={
        isReadOnly
          ? 'Event ended'
          : isLive
            ? 'Live · updated just now'
            : 'Not live'
      }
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
        <OptionSheet
          isVisible
          title={selectedGuest.name}
          subtitle="Not arrived"
          options={GUEST_ACTIONS}
          onSelect={action =>
            action === 'checkIn'
              ? checkInGuest(selectedGuest)
              : setReminderGuests([selectedGuest])
          }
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
