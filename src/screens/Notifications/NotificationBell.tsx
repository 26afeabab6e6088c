import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useAppNavigation} from '../../navigation/routes';
import {getUnreadIds, useNotifications} from './useNotifications';

export function NotificationBell() {
  const navigation = useAppNavigation();
  const unreadCount = getUnreadIds(getResourceData(useNotifications())).length;
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      variant="onBrand"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
