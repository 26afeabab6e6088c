import {useEffect} from 'react';
import {useToast} from '../components';
import {useAppSelector} from '../store/hooks';

/** Shows one toast when check-ins stop syncing, not one per retry. */
export function useCheckInSyncToast(): void {
  const toast = useToast();
  const isSyncFailing = useAppSelector(
    state => state.checkInQueue.isSyncFailing,
  );
  useEffect(() => {
    if (isSyncFailing) {
      toast.showError(
        'Check-ins couldn’t sync. They’re kept on this phone and will be sent again.',
      );
    }
  }, [isSyncFailing, toast]);
}
