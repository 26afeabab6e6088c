import {formatCount} from '@foyer/domain/model';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {signOut} from '../../api/auth';
import {
  Avatar,
  ListRow,
  OfflineNotice,
  Screen,
  Section,
  useConfirm,
  useTheme,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePendingCheckInCount} from '../../hooks/usePendingCheckInCount';
import {useProfile} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {useBackend} from '../../services';
import {useAppSelector} from '../../store/hooks';
import {BecomeHostSection} from './BecomeHostSection';
import {EmailVerificationNotice} from './EmailVerificationNotice';
import {NotificationSection} from './NotificationSection';
import {PlanSection} from './PlanSection';
import {ProfileSheet} from './ProfileSheet';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {colours, sizes} = useTheme();
  const backend = useBackend();
  const confirm = useConfirm();
  const toast = useToast();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const pendingCheckInCount = usePendingCheckInCount();
  const pendingSeatingEditCount = useAppSelector(
    state => state.seatingQueue.length,
  );
  const [isEditingProfile, setIsEditingProfile] = useState(false);

  async function confirmSignOut() {
    const pendingChanges = [
      pendingCheckInCount > 0 && formatCount(pendingCheckInCount, 'check-in'),
      pendingSeatingEditCount > 0 &&
        formatCount(pendingSeatingEditCount, 'seating change'),
    ].filter(Boolean);
    const hasPendingChanges = pendingChanges.length > 0;
    const isConfirmed = await confirm({
      title: hasPendingChanges
        ? `${pendingChanges.join(' and ')} not synced yet`
        : 'Sign out?',
      message: hasPendingChanges
        ? 'They won’t reach your other phones until you sign in on this one again. Stay signed in and go online to sync them first.'
        : 'Tickets and guest lists saved for offline use will be removed from this phone.',
      confirmLabel: hasPendingChanges ? 'Sign out anyway' : 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: hasPendingChanges,
    });
    if (isConfirmed) {
      await signOut(backend).catch(toast.showError);
    }
  }

  if (profile === null) {
    return <Screen title="Settings" />;
  }
  return (
    <Screen title="Settings">
      {!isOnline && (
        <OfflineNotice message="You’re offline. Connect to change your settings." />
      )}
      <ListRow
        title={profile.name}
        subtitle={[profile.email, profile.phone].filter(Boolean).join('\n')}
        leading={
          <Avatar
            name={profile.name}
            colour={colours.brandText}
            size={sizes.button}
          />
        }
        onPress={() => setIsEditingProfile(true)}
      />
      <EmailVerificationNotice />
      <NotificationSection profile={profile} />
      {profile.role === 'host' ? (
        isOnline && <PlanSection />
      ) : (
        <BecomeHostSection />
      )}
      <Section title="Account">
        <ListRow
          title="Sign out"
          icon={LogOut}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          title="Delete account"
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      {isEditingProfile && (
        <ProfileSheet
          profile={profile}
          onClose={() => setIsEditingProfile(false)}
        />
      )}
    </Screen>
  );
}
