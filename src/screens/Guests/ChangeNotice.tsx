import {OfflineNotice, ReadOnlyNotice} from '../../components';
import {useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';

/** Says why the guest list cannot be changed now; renders nothing when it can. */
export function ChangeNotice({eventId}: {eventId: string}) {
  const isReadOnly = useIsEventReadOnly(eventId);
  const isOnline = useIsOnline();
  if (isReadOnly) {
    return <ReadOnlyNotice />;
  }
  return isOnline ? null : (
    <OfflineNotice message="You’re offline. Changes need a connection." />
  );
}
