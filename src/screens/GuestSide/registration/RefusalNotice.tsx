import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {Notice, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';

type Props = {
  error: unknown;
  slug: string;
  email: string;
  canJoinWaitlist: boolean;
  partySize: number;
};

/** Explains why a registration failed, and what the guest can do next. */
export function RefusalNotice({
  error,
  slug,
  email,
  canJoinWaitlist,
  partySize,
}: Props) {
  const toast = useToast();
  const resendGuestLink = useOperation('resendGuestLink');
  const message = getErrorMessage(error);

  if (isRefusal(error, 'already_registered')) {
    const resendLink = () =>
      resendGuestLink
        .run({slug, email})
        .then(
          () => toast.showSuccess(`We’ve emailed your link to ${email}`),
          toast.showError,
        );
    return (
      <Notice
        tone="danger"
        message={message}
        action={{label: 'Email me my link', onPress: resendLink}}
      />
    );
  }
  if (isRefusal(error, 'event_full') && canJoinWaitlist) {
    return (
      <Notice
        title={message}
        message="There isn’t room for your party now, but you can join the waitlist."
      />
    );
  }
  if (isRefusal(error, 'event_full') && partySize > 1) {
    return (
      <Notice
        tone="danger"
        title={message}
        message={`There isn’t room for a party of ${partySize}.`}
      />
    );
  }
  return <Notice tone="danger" message={message} />;
}
