import {useEffect} from 'react';
import {useToast} from '../components';
import {useAppStore} from '../store/hooks';
import {observeState} from '../store/observeState';

/** Observes the store directly, because sign-out can reset `isAccountDeleted` before React renders it. */
export function useAccountDeletionToast(): void {
  const toast = useToast();
  const store = useAppStore();
  useEffect(
    () =>
      observeState(
        store,
        state => state.session.isAccountDeleted,
        isAccountDeleted => {
          if (isAccountDeleted) {
            toast.showSuccess('Your account has been deleted');
          }
        },
      ),
    [store, toast],
  );
}
