import type {Guest} from '@foyer/domain/model';
import {useCallback, useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {MIN_GUEST_ROW_HEIGHT} from '../GuestRow';

const TYPING_TIMEOUT_MS = 300;

/**
 * Returns `matches`, cut to the rows that fit the list while `query` is being typed. The list lays
 * out every item and renders rows beyond its edge, which the next keystroke would discard.
 */
export function useListedGuests(matches: Guest[], query: string) {
  const [visibleRowCount, setVisibleRowCount] = useState(Infinity);
  const [settledQuery, setSettledQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const handleListLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      setVisibleRowCount(Math.ceil(layout.height / MIN_GUEST_ROW_HEIGHT)),
    [],
  );

  return {
    listedGuests:
      query === settledQuery ? matches : matches.slice(0, visibleRowCount),
    handleListLayout,
  };
}
