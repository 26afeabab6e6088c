import {
  getNextStepMessage,
  isGuest,
  type PublicEvent,
} from '@foyer/domain/guestView';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Button, Card, Notice} from '../../../components';
import {useProfile} from '../../../hooks/useSession';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/hooks';
import {selectRegistrations} from '../../../store/ticketsSlice';
import {EventDetails} from '../components/EventDetails';
import {Outcome} from '../components/Outcome';
import {useAddToCalendar} from '../useAddToCalendar';
import type {CompletedRegistration} from './RegistrationForm';
import {RegistrationLayout} from './RegistrationLayout';

type Props = {event: PublicEvent; registration: CompletedRegistration};

export function RegistrationConfirmation({event, registration}: Props) {
  const {eventId, guestId, status, email} = registration;
  const navigation = useAppNavigation();
  const addToCalendar = useAddToCalendar(event);
  const isSignedIn = useProfile() !== null;
  const hasTicket = useAppSelector(selectRegistrations).some(
    ({registrant}) =>
      registrant.id === guestId &&
      isGuest(registrant) &&
      registrant.ticketCode !== null,
  );
  const nextStep = hasTicket
    ? 'Your ticket is ready.'
    : getNextStepMessage(event);
  const emailNote = `A confirmation is on its way to ${email}.`;

  const footer = isSignedIn ? (
    <Button
      label={hasTicket ? 'View your ticket' : 'View your registration'}
      onPress={() => navigation.replace('GuestEvent', {eventId, guestId})}
    />
  ) : (
    <Button label="Sign in or sign up" onPress={navigation.popToTop} />
  );

  return (
    <RegistrationLayout event={event} footer={footer}>
      {status === 'waitlisted' ? (
        <Card>
          <Outcome
            icon={Hourglass}
            tone="info"
            title="You’re on the waitlist"
            message={`${emailNote} We’ll write again as soon as there’s room.`}
          />
        </Card>
      ) : (
        <Card>
          <Outcome
            icon={Check}
            tone="success"
            title="You’re registered"
            message={`${emailNote} ${nextStep}`}
          />
          <Button
            label="Add to calendar"
            icon={CalendarPlus}
            variant="secondary"
            onPress={addToCalendar}
          />
        </Card>
      )}
      {!isSignedIn && (
        <Notice
          tone="neutral"
          message="An account with this email keeps your ticket in the app."
        />
      )}
      <EventDetails event={event} />
    </RegistrationLayout>
  );
}
