import {
  REGISTRATION_NOTICES,
  type PublishedRegistrationView,
} from '@foyer/domain/guestView';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {Button, Card, EmptyState, ResourceView, Screen} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useAppNavigation, type ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {EventDetails} from './components/EventDetails';
import {EventSkeleton} from './components/EventSkeleton';
import {Outcome} from './components/Outcome';
import {RegistrationConfirmation} from './registration/RegistrationConfirmation';
import {
  RegistrationForm,
  type CompletedRegistration,
} from './registration/RegistrationForm';
import {RegistrationLayout} from './registration/RegistrationLayout';
import {useRegistrationView} from './registration/useRegistrationView';

const UNAVAILABLE_ICONS = {
  full: Users,
  closed: DoorClosed,
  ended: CalendarCheck,
};

function PublishedRegistration({view}: {view: PublishedRegistrationView}) {
  const {event, state} = view;
  const navigation = useAppNavigation();
  const [registration, setRegistration] =
    useState<CompletedRegistration | null>(null);
  const guestId = useAppSelector(
    ({tickets}) => tickets.linkedEvents?.[event.id]?.guestIds[0],
  );
  // A registration made here can reach the store before the form has its result.
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (registration) {
    return (
      <RegistrationConfirmation event={event} registration={registration} />
    );
  }
  if (guestId !== undefined && !isSubmitted) {
    const openRegistration = () =>
      navigation.replace('GuestEvent', {eventId: event.id, guestId});
    return (
      <RegistrationLayout
        event={event}
        footer={
          <Button label="View your registration" onPress={openRegistration} />
        }>
        <Card>
          <Outcome
            icon={Check}
            tone="success"
            title="Already registered."
            message="This event is in your list."
          />
        </Card>
        <EventDetails event={event} />
      </RegistrationLayout>
    );
  }
  if (state === 'open' || state === 'waitlist') {
    return (
      <RegistrationForm
        view={view}
        onSubmit={() => setIsSubmitted(true)}
        onRegistered={setRegistration}
      />
    );
  }
  return (
    <RegistrationLayout event={event}>
      <Card>
        <Outcome
          icon={UNAVAILABLE_ICONS[state]}
          tone="brand"
          {...REGISTRATION_NOTICES[state]}
        />
      </Card>
      <EventDetails event={event} />
    </RegistrationLayout>
  );
}

export function RegistrationScreen({
  route,
  navigation,
}: ScreenProps<'Registration'>) {
  const {slug} = route.params;
  const resource = useRegistrationView(slug);
  const view = getResourceData(resource);

  if (view?.event) {
    return <PublishedRegistration key={slug} view={view} />;
  }
  return (
    <Screen title="Registration">
      <ResourceView resource={resource} skeleton={<EventSkeleton />}>
        {({state}) => (
          <EmptyState
            illustration={state === 'draft' ? 'door' : 'search'}
            {...REGISTRATION_NOTICES[state === 'draft' ? 'draft' : 'unknown']}
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
