import {useEffect, useState} from 'react';
import {selectClockOffsetMs} from '../store/clockSlice';
import {useAppSelector} from '../store/hooks';

/** The phone's time, corrected by the last known server offset. */
export function useCurrentTime(intervalMs = 30_000): number {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now + offsetMs;
}
