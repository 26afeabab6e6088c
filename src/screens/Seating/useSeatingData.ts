import {
  buildSeatIndex,
  collections,
  type Guest,
  type SeatingRule,
} from '@foyer/domain/model';
import {canBeSeated, type FloorPlan} from '@foyer/domain/seating';
import {useMemo} from 'react';
import {getResourceData} from '../../hooks/resource';
import type {Roster} from '../../hooks/useRoster';
import {useCollection} from '../../hooks/useSubscription';

export type SeatingData = ReturnType<typeof useSeatingData>;

/** Omits the rules of deleted guests. */
export function filterActiveRules(
  rules: SeatingRule[],
  {guestsById}: Pick<Roster, 'guestsById'>,
): SeatingRule[] {
  return rules.filter(rule =>
    rule.guestIds.every(guestId => guestsById.has(guestId)),
  );
}

export function createGuestColourLookup(categories: Roster['categories']) {
  const colours = new Map(categories.map(({id, colour}) => [id, colour]));
  return (guest: Guest) => colours.get(guest.categoryId ?? '') ?? null;
}

/** What the designer's parts read. `plan` includes edits that are not saved yet. */
export function useSeatingData(
  eventId: string,
  {guests, guestsById, categories}: Roster,
  plan: FloorPlan,
) {
  const storedRules = getResourceData(
    useCollection(collections.seatingRules(eventId)),
  );
  const getGuestColour = useMemo(
    () => createGuestColourLookup(categories),
    [categories],
  );
  const rules = useMemo(
    () => filterActiveRules(storedRules ?? [], {guestsById}),
    [storedRules, guestsById],
  );
  const seatableGuests = useMemo(() => guests.filter(canBeSeated), [guests]);
  return useMemo(() => {
    const seatsByGuestId = buildSeatIndex(plan.tables);
    const unseatedGuests = seatableGuests.filter(
      guest => !seatsByGuestId.has(guest.id),
    );
    return {
      eventId,
      plan,
      guestsById,
      categories,
      rules,
      seatableGuests,
      unseatedGuests,
      seatsByGuestId,
      getGuestColour,
    };
  }, [
    eventId,
    plan,
    guestsById,
    categories,
    rules,
    seatableGuests,
    getGuestColour,
  ]);
}
