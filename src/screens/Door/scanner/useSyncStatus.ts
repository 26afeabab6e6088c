import {formatShortTimestamp} from '@foyer/domain/time';
import type {LucideIcon} from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useMemo} from 'react';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePendingCheckInCount} from '../../../hooks/usePendingCheckInCount';
import {useAppSelector} from '../../../store/hooks';
import {selectIsRosterLive} from '../../../store/rosterSelectors';
import {joinDetails, type DoorData} from '../doorData';

type SyncStatus = {
  icon: LucideIcon;
  label: string;
  /** Null while the server is reachable. */
  lastSyncLabel: string | null;
};

export function useSyncStatus({event, roster}: DoorData): SyncStatus {
  const isOnline = useIsOnline();
  const isLive = useAppSelector(
    state =>
      selectIsRosterLive(state, event.id) && !state.checkInQueue.isSyncFailing,
  );
  const pendingCount = usePendingCheckInCount(event.id);
  const now = useCurrentTime();
  const lastSyncLabel = useMemo(
    () =>
      `Last synced ${formatShortTimestamp(roster.updatedAt, event.timeZone, now)}`,
    [roster.updatedAt, event.timeZone, now],
  );
  const pendingLabel =
    pendingCount > 0 ? `${pendingCount} waiting to sync` : null;

  if (!isLive) {
    return {
      icon: CloudOff,
      label: joinDetails(isOnline ? 'Connecting' : 'Offline', pendingLabel),
      lastSyncLabel,
    };
  }
  return pendingLabel
    ? {icon: CloudUpload, label: pendingLabel, lastSyncLabel: null}
    : {icon: CloudCheck, label: 'Up to date', lastSyncLabel: null};
}
