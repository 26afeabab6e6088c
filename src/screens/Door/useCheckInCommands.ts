import {useMemo} from 'react';
import {useBackend, useDevice} from '../../services';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {
  createCheckInCommands,
  type CheckInCommands,
} from '../../sync/checkInCommands';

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
