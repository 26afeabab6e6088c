import Settings from 'lucide-react-native/icons/settings';
import {IconButton} from '../../components';
import {useAppNavigation} from '../../navigation/routes';
import {NotificationBell} from '../Notifications/NotificationBell';

/** "Good evening, Maya", by the phone's clock. */
export function formatGreeting(name: string, now: number): string {
  const hour = new Date(now).getHours();
  const laterPeriod = hour < 18 ? 'afternoon' : 'evening';
  return `Good ${hour < 12 ? 'morning' : laterPeriod}, ${name.split(' ')[0]}`;
}

/** The notification and settings buttons of a `HomeHeader`. */
export function HomeActions() {
  const navigation = useAppNavigation();
  return (
    <>
      <NotificationBell />
      <IconButton
        icon={Settings}
        label="Settings"
        variant="onBrand"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
