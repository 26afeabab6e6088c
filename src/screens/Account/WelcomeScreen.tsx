import {useState} from 'react';
import {signOut} from '../../api/auth';
import {
  Button,
  OfflineNotice,
  Screen,
  SkeletonList,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSession} from '../../hooks/useSession';
import {useBackend} from '../../services';
import {CredentialsForm} from './CredentialsForm';
import {FinishSignUpForm} from './FinishSignUpForm';
import {WelcomeHero} from './WelcomeHero';

/** Shown until the session has a profile. */
export function WelcomeScreen() {
  const backend = useBackend();
  const toast = useToast();
  const isOnline = useIsOnline();
  const {account, isProfileMissing} = useSession();
  // The form stays mounted between the two steps of sign-up, so a failure of the second keeps the input.
  const [isSigningUp, setIsSigningUp] = useState(false);

  return (
    <Screen hero={<WelcomeHero />} statusBarStyle="dark-content">
      {!isOnline && (
        <OfflineNotice message="You’re offline. Connect to sign in or create an account." />
      )}
      {account === null || isSigningUp ? (
        <CredentialsForm onSubmit={mode => setIsSigningUp(mode === 'signUp')} />
      ) : (
        <>
          {isProfileMissing ? (
            <FinishSignUpForm email={account.email} />
          ) : (
            <SkeletonList rowCount={3} />
          )}
          <Button
            label="Use another account"
            variant="text"
            size="small"
            onPress={() => signOut(backend).catch(toast.showError)}
          />
        </>
      )}
    </Screen>
  );
}
