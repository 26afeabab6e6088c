import {getErrorMessage} from '@foyer/domain/refusals';
import {useEffect, useState} from 'react';
import {EmptyState, Notice, Screen} from '../../components';
import {useOperation} from '../../hooks/useOperation';
import {useProfile} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {selectRegistrations} from '../../store/ticketsSlice';
import {GuestWebPage} from './components/GuestWebPage';

/** A forwarded link must not attach itself to an account, so linking needs a press. */
export function GuestLinkScreen({route, navigation}: ScreenProps<'GuestLink'>) {
  const {accessToken} = route.params;
  const profile = useProfile();
  const linkGuestPage = useOperation('linkGuestPage');
  const [error, setError] = useState<unknown>(null);
  const registrant = useAppSelector(selectRegistrations).find(
    each => each.registrant.accessToken === accessToken,
  )?.registrant;
  const [linkedGuest, setLinkedGuest] = useState<{
    eventId: string;
    guestId: string;
  } | null>(null);
  const [usesWebPage, setUsesWebPage] = useState(false);
  const eventId = linkedGuest?.eventId ?? registrant?.eventId;
  const guestId = linkedGuest?.guestId ?? registrant?.id;

  useEffect(() => {
    if (eventId && guestId) {
      navigation.replace('GuestEvent', {eventId, guestId});
    }
  }, [navigation, eventId, guestId]);

  if (usesWebPage) {
    return <GuestWebPage accessToken={accessToken} />;
  }
  return (
    <Screen title="Your event">
      {error !== null && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
      {profile ? (
        <EmptyState
          illustration="ticket"
          title="Add this event to your account?"
          message={`Its ticket, files and messages will appear for ${profile.email}. Only add a link that was sent to you.`}
          action={{
            label: 'Add to my events',
            isLoading: linkGuestPage.isPending,
            onPress: () =>
              linkGuestPage.run({accessToken}).then(setLinkedGuest, setError),
          }}
          secondaryAction={{label: 'Not now', onPress: navigation.goBack}}
        />
      ) : (
        <EmptyState
          illustration="ticket"
          title="Keep this event handy"
          message="With an account, your ticket works without signal and the host’s messages reach you here."
          action={{label: 'Sign in or sign up', onPress: navigation.popToTop}}
          secondaryAction={{
            label: 'Continue without an account',
            onPress: () => setUsesWebPage(true),
          }}
        />
      )}
    </Screen>
  );
}
