import {formatCount} from '@foyer/domain/model';
import {formatRelativeDateTime} from '@foyer/domain/time';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  ListRow,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
} from '../../../components';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePendingCheckInCount} from '../../../hooks/usePendingCheckInCount';
import {useAppNavigation} from '../../../navigation/routes';
import {listOpenConflicts, type DoorData} from '../doorData';

export function AttendanceNotices({
  data: {event, roster},
  isReadOnly,
}: {
  data: DoorData;
  isReadOnly: boolean;
}) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const pendingCount = usePendingCheckInCount(event.id);
  const conflictCount = listOpenConflicts(roster).length;
  return (
    <>
      {isReadOnly && <ReadOnlyNotice />}
      {!isOnline && (
        <OfflineNotice
          message={`You’re offline. Last synced: ${formatRelativeDateTime(roster.updatedAt, event.timeZone, now)}.`}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          icon={CloudUpload}
          message={`Includes ${formatCount(pendingCount, 'check-in')} from this phone waiting to sync.`}
        />
      )}
      {conflictCount > 0 && (
        <ListRow
          icon={TriangleAlert}
          title={`${formatCount(conflictCount, 'check-in')} to review`}
          onPress={() =>
            navigation.navigate('CheckInConflicts', {eventId: event.id})
          }
        />
      )}
    </>
  );
}
