import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useBackend} from '../../../services';
import {useAppStore} from '../../../store/hooks';
import {startRosterVerification} from '../../../sync/startRosterVerification';

export function useAttendanceRequery(eventId: string): void {
  const store = useAppStore();
  const backend = useBackend();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(
    () =>
      isFocused && isOnline
        ? startRosterVerification({store, backend}, eventId)
        : undefined,
    [store, backend, eventId, isFocused, isOnline],
  );
}
