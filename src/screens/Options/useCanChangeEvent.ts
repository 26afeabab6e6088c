import {useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';

/** False whenever `ChangeNotice` shows a reason. */
export function useCanChangeEvent(eventId: string): boolean {
  const isReadOnly = useIsEventReadOnly(eventId);
  return useIsOnline() && !isReadOnly;
}
