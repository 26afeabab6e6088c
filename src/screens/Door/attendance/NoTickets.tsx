import type {Event} from '@foyer/domain/model';
import {EmptyState} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

const NEXT_STEPS = {
  open: {
    message: 'Attendance appears once guests are on the list.',
    label: 'Go to guests',
    route: 'Guests',
  },
  assigned: {
    message:
      'Attendance counts guests with a ticket. Seat your guests to issue theirs.',
    label: 'Go to seating',
    route: 'Seating',
  },
} as const;

export function NoTickets({event}: {event: Event}) {
  const navigation = useAppNavigation();
  const {message, label, route} = NEXT_STEPS[event.seatingMode];
  return (
    <EmptyState
      illustration="ticket"
      title="No tickets yet"
      message={message}
      action={{
        label,
        onPress: () => navigation.navigate(route, {eventId: event.id}),
      }}
    />
  );
}
