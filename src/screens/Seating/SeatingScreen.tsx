import {useEffect} from 'react';
import {EmptyState, ResourceView, Screen} from '../../components';
import {combineResources} from '../../hooks/resource';
import {useEvent} from '../../hooks/useEvent';
import {useRoster} from '../../hooks/useRoster';
import type {ScreenProps} from '../../navigation/routes';
import {SeatingDesigner} from './SeatingDesigner';
import {SeatingSkeleton} from './SeatingSkeleton';

export function SeatingScreen({route, navigation}: ScreenProps<'Seating'>) {
  const {eventId, guestId = null} = route.params;
  // On iOS, the swipe that goes back would compete with every drag to the right.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);
  const resource = combineResources({
    event: useEvent(eventId),
    roster: useRoster(eventId),
  });
  if (
    resource.status === 'ready' &&
    resource.data.event.seatingMode === 'assigned'
  ) {
    return (
      <SeatingDesigner
        key={`${eventId}/${guestId}`}
        {...resource.data}
        initialGuestId={guestId}
      />
    );
  }
  return (
    <Screen title="Seating">
      <ResourceView resource={resource} skeleton={<SeatingSkeleton />}>
        {() => (
          <EmptyState
            illustration="seating"
            title="This event has open seating"
            message="Guests sit where they like and get their ticket when they register."
            action={{
              label: 'Event options',
              onPress: () => navigation.navigate('EventOptions', {eventId}),
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
