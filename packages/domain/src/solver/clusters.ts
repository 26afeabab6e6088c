import type {SolverGuest, SolverRule} from './types';

/** Returns the connected components of the keep-together rules. Every guest is in exactly one. */
export function buildClusters(
  guests: readonly SolverGuest[],
  rules: readonly SolverRule[],
): SolverGuest[][] {
  const clustersByGuestId = new Map(guests.map(guest => [guest.id, [guest]]));
  for (const rule of rules.filter(({type}) => type === 'together')) {
    const [target, source] = rule.guestIds.map(guestId =>
      clustersByGuestId.get(guestId),
    );
    if (target && source && target !== source) {
      for (const guest of source) {
        target.push(guest);
        clustersByGuestId.set(guest.id, target);
      }
    }
  }
  return [...new Set(clustersByGuestId.values())];
}

/** Returns, by guest ID, the guests that keep-apart rules separate that guest from. */
export function buildApartIndex(
  guests: readonly SolverGuest[],
  rules: readonly SolverRule[],
): Map<string, SolverGuest[]> {
  const guestsById = new Map(guests.map(guest => [guest.id, guest]));
  const apartIndex = new Map<string, SolverGuest[]>(
    guests.map(guest => [guest.id, []]),
  );
  for (const rule of rules.filter(({type}) => type === 'apart')) {
    const [first, second] = rule.guestIds.map(guestId =>
      guestsById.get(guestId),
    );
    if (first && second && first !== second) {
      apartIndex.get(first.id)?.push(second);
      apartIndex.get(second.id)?.push(first);
    }
  }
  return apartIndex;
}
