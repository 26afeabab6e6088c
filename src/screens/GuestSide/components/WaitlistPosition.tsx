import {useMemo} from 'react';
import {Chip} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useOperationResult} from '../useOperationResult';

/** Renders nothing until the position is known; a guest cannot read the waitlist itself. */
export function WaitlistPosition({
  eventId,
  guestId,
}: {
  eventId: string;
  guestId: string;
}) {
  const input = useMemo(() => ({eventId, guestId}), [eventId, guestId]);
  const position = getResourceData(
    useOperationResult('getWaitlistPosition', input),
  )?.position;
  return position ? (
    <Chip
      tone="info"
      label={
        position === 1 ? 'You’re next in line' : `Number ${position} in line`
      }
    />
  ) : null;
}
