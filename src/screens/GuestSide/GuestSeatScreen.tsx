import {isGuest} from '@foyer/domain/guestView';
import {
  collections,
  formatSeatLocation,
  type SeatLocation,
} from '@foyer/domain/model';
import {EmptyState, ResourceView, Screen, Stack, Text} from '../../components';
import {combineResources} from '../../hooks/resource';
import {useCollection} from '../../hooks/useSubscription';
import type {ScreenProps} from '../../navigation/routes';
import {FloorPlanView} from '../Seating/FloorPlanView';
import {EventSkeleton} from './components/EventSkeleton';
import {RegistrationGate} from './components/RegistrationGate';

function SeatPlan({eventId, seat}: {eventId: string; seat: SeatLocation}) {
  const plan = combineResources({
    tables: useCollection(collections.tables(eventId)),
    landmarks: useCollection(collections.landmarks(eventId)),
  });
  const footer = (
    <Stack gap="none" align="center">
      <Text variant="heading" align="center">
        {formatSeatLocation(seat)}
      </Text>
      {plan.status === 'ready' && (
        <Text variant="small" colour="textSecondary" align="center">
          Marked in orange. Pinch to zoom.
        </Text>
      )}
    </Stack>
  );
  return (
    <Screen
      title="Find my seat"
      layout={plan.status === 'ready' ? 'bleed' : 'scroll'}
      footer={footer}>
      <ResourceView resource={plan} skeleton={<EventSkeleton />}>
        {({tables, landmarks}) => (
          <FloorPlanView
            tables={tables}
            landmarks={landmarks}
            highlightedSeat={seat}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

export function GuestSeatScreen({route}: ScreenProps<'GuestSeat'>) {
  return (
    <RegistrationGate {...route.params}>
      {({event, registrant}) =>
        isGuest(registrant) && registrant.seat && !event.ticketsHeld ? (
          <SeatPlan eventId={event.id} seat={registrant.seat} />
        ) : (
          <Screen title="Find my seat">
            <EmptyState
              illustration="ticket"
              title="The plan is changing"
              message="Your seat appears here once the host has finished."
            />
          </Screen>
        )
      }
    </RegistrationGate>
  );
}
