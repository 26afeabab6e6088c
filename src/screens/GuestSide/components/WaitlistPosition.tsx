import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Chip} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOperationCaller} from '../../../hooks/useOperation';

const POLL_INTERVAL_MS = 30_000;

type Props = {eventId: string; guestId: string};

/** Polls, because a guest may not listen to the waitlist. Renders nothing until the position is known. */
export function WaitlistPosition({eventId, guestId}: Props) {
  const callOperation = useOperationCaller();
  const isOnline = useIsOnline();
  const [position, setPosition] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      const refreshPosition = () =>
        callOperation('getWaitlistPosition', {eventId, guestId}).then(
          result => setPosition(result.position),
          // The last known position stays until a later poll succeeds.
          () => undefined,
        );
      refreshPosition();
      const timer = setInterval(refreshPosition, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [callOperation, eventId, guestId, isOnline]),
  );

  return position === null ? null : (
    <Chip
      tone="info"
      label={
        position === 1 ? 'You’re next in line' : `Number ${position} in line`
      }
    />
  );
}
