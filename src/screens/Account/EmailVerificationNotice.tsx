import MailCheck from 'lucide-react-native/icons/mail-check';
import {useEffect} from 'react';
import {refreshEmailVerification, sendVerificationEmail} from '../../api/auth';
import {getAuthErrorMessage} from '../../api/authErrors';
import {Notice, useToast} from '../../components';
import {useProfile, useSession} from '../../hooks/useSession';
import {useBackend, useDevice} from '../../services';

/** Renders nothing once the account's email is verified. */
export function EmailVerificationNotice() {
  const {account} = useSession();
  return account && !account.isEmailVerified ? (
    <UnverifiedEmailNotice email={account.email} />
  ) : null;
}

function UnverifiedEmailNotice({email}: {email: string}) {
  const backend = useBackend();
  const isGuest = useProfile()?.role === 'guest';
  const {lifecycle} = useDevice();
  const toast = useToast();

  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (isForeground) {
          // The user may be returning from their mail app. After a failure the notice remains.
          refreshEmailVerification(backend).catch(() => {});
        }
      }),
    [backend, lifecycle],
  );

  const showFailure = (error: unknown) =>
    toast.showError(getAuthErrorMessage(error));

  function showResult(isVerified: boolean) {
    if (isVerified) {
      toast.showSuccess('Email confirmed');
    } else {
      toast.showInfo('Not confirmed yet. Open the link in the email first.');
    }
  }

  return (
    <Notice
      icon={MailCheck}
      title="Confirm your email"
      message={`Open the link we sent to ${email}.${isGuest ? ' Then your registrations and tickets appear in Foyer.' : ''}`}
      action={{
        label: 'I’ve done it',
        onPress: () =>
          refreshEmailVerification(backend).then(showResult, showFailure),
      }}
      secondaryAction={{
        label: 'Send again',
        onPress: () =>
          sendVerificationEmail(backend).then(
            () => toast.showSuccess('Email sent'),
            showFailure,
          ),
      }}
    />
  );
}
