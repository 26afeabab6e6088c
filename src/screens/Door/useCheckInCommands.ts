import {useMemo} from 'react';
import {useBackend, useDevice} from '../../services';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {
  createCheckInCommands,
  type CheckInCommands,
} from '../../sync/checkInCommands';

/** For a command whose result has `isSaved: false`. */
export const STORAGE_FULL_WARNING =
  'This phone’s storage is full. Keep Foyer open until this check-in has synced.';

export function useCheckInCommands(eventId: string): CheckInCommands {
  const store = useAppStore();
  const backend = useBackend();
  const device = useDevice();
  const userId = useAppSelector(state => state.session.account?.userId ?? '');
  return useMemo(
    () => createCheckInCommands({store, backend, device, userId}, eventId),
    [store, backend, device, userId, eventId],
  );
}
