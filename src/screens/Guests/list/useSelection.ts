import type {Guest} from '@foyer/domain/model';
import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';

/** `selectedIds` is null outside selection mode. Going back ends the mode instead of leaving the screen. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );

  const toggleGuest = useCallback(({id}: Guest) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }, []);
  const selectGuests = useCallback(
    (guests: readonly Guest[]) =>
      setSelectedIds(new Set(guests.map(({id}) => id))),
    [],
  );
  const endSelection = () => setSelectedIds(null);

  usePreventRemove(selectedIds !== null, endSelection);

  return {selectedIds, toggleGuest, selectGuests, endSelection};
}
