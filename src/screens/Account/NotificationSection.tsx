import type {User} from '@foyer/domain/model';
import BellOff from 'lucide-react-native/icons/bell-off';
import {updateProfile, type NotificationSettings} from '../../api/users';
import {
  Card,
  Divider,
  Notice,
  Section,
  SwitchRow,
  Text,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useBackend, useDevice} from '../../services';

export function NotificationSection({profile}: {profile: User}) {
  const backend = useBackend();
  const {links} = useDevice();
  const toast = useToast();
  const isOnline = useIsOnline();
  const {permission, requestPermission} = useNotificationPermission();

  const getSwitchProps = (name: keyof NotificationSettings) => ({
    value: profile[name],
    isDisabled: !isOnline,
    onChange: (value: boolean) =>
      updateProfile(backend, profile.id, {[name]: value}).catch(
        toast.showError,
      ),
  });

  return (
    <Section title="Notifications">
      {profile.pushEnabled &&
        permission !== null &&
        permission !== 'granted' && (
          <Notice
            tone="brand"
            icon={BellOff}
            message="This phone isn’t allowing notifications from Foyer."
            action={
              permission === 'denied'
                ? {
                    label: 'Open phone settings',
                    onPress: () => links.openSettings().catch(toast.showError),
                  }
                : {label: 'Allow notifications', onPress: requestPermission}
            }
          />
        )}
      <Card>
        <SwitchRow
          label="Push notifications"
          description="Alerts on this phone"
          {...getSwitchProps('pushEnabled')}
        />
        <Divider />
        {profile.role === 'host' && (
          <>
            <SwitchRow
              label="New registrations"
              description="When a guest registers"
              {...getSwitchProps('registrationAlertsEnabled')}
            />
            <Divider />
          </>
        )}
        <SwitchRow
          label="Message emails"
          description="When a push can’t reach you"
          {...getSwitchProps('messageEmailsEnabled')}
        />
      </Card>
      <Text variant="small" colour="textSecondary">
        While the app is closed, Foyer reaches you by email.
      </Text>
    </Section>
  );
}
