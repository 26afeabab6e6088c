import {getNextStepMessage, type PublicEvent} from '@foyer/domain/guestView';
import {Button, EmptyState, Screen, Text} from '../../../components';
import {useProfile} from '../../../hooks/useSession';
import {useAppNavigation} from '../../../navigation/routes';
import type {CompletedRegistration} from './RegistrationForm';

type Props = {event: PublicEvent; registration: CompletedRegistration};

export function RegistrationConfirmation({event, registration}: Props) {
  const {eventId, guestId, status, email} = registration;
  const navigation = useAppNavigation();
  const isSignedIn = useProfile() !== null;
  const isWaitlisted = status === 'waitlisted';
  const nextStep = isWaitlisted
    ? 'We’ll email you as soon as there’s room for your party.'
    : getNextStepMessage(event);

  const footer = isSignedIn ? (
    <Button
      label="View your registration"
      onPress={() => navigation.replace('GuestEvent', {eventId, guestId})}
    />
  ) : (
    <>
      <Text variant="small" colour="textSecondary" align="center">
        Sign in with this email to get your ticket here.
      </Text>
      <Button label="Done" onPress={navigation.popToTop} />
    </>
  );

  return (
    <Screen title={event.title} footer={footer}>
      <EmptyState
        illustration="success"
        title={isWaitlisted ? 'You’re on the waitlist' : 'You’re registered'}
        message={`A confirmation is on its way to ${email}. ${nextStep}`}
      />
    </Screen>
  );
}
