import type {ReactNode} from 'react';
import {EmptyState, ResourceView, Screen} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useRegistration} from '../../../hooks/useRegistrations';
import {useAppNavigation} from '../../../navigation/routes';
import type {Registration} from '../../../store/ticketsSlice';
import {EventSkeleton} from './EventSkeleton';

type Props = {
  eventId: string;
  guestId: string;
  /** Renders the whole screen. */
  children: (registration: Registration) => ReactNode;
};

/** Renders the screen for a registration that is loading, unreachable or removed. */
export function RegistrationGate({eventId, guestId, children}: Props) {
  const navigation = useAppNavigation();
  const resource = useRegistration(eventId, guestId);
  const registration = getResourceData(resource);

  return registration ? (
    children(registration)
  ) : (
    <Screen title="Your registration">
      <ResourceView resource={resource} skeleton={<EventSkeleton />}>
        {() => (
          <EmptyState
            illustration="search"
            title="No longer on the list"
            message="This registration was removed, or the event was deleted."
            action={{
              label: 'Back to your events',
              onPress: navigation.popToTop,
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
