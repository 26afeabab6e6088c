import {getNextStepMessage, type PublicEvent} from '@foyer/domain/guestView';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Button, Card, Notice} from '../../../components';
import {useProfile} from '../../../hooks/useSession';
import {useAppNavigation} from '../../../navigation/routes';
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
  const emailNote = `A confirmation is on its way to ${email}.`;

  const footer = isSignedIn ? (
    <Button
      label="View your registration"
      onPress={() => navigation.replace('GuestEvent', {eventId, guestId})}
    />
  ) : (
    <Button label="Done" onPress={navigation.popToTop} />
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
            message={`${emailNote} ${getNextStepMessage(event)}`}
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
          message="Sign in with this email to get your ticket here."
        />
      )}
      <EventDetails event={event} />
    </RegistrationLayout>
  );
}
