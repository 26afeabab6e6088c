import type {User} from '@foyer/domain/model';
import {useAppSelector} from '../store/hooks';
import type {SessionState} from '../store/sessionSlice';

export function useSession(): SessionState {
  return useAppSelector(state => state.session);
}

/** Null while signed out, which a signed-in screen sees during its closing transition. */
export function useProfile(): User | null {
  return useAppSelector(state => state.session.profile);
}
