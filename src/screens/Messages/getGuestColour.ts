import type {Guest} from '@foyer/domain/model';
import type {Roster} from '../../hooks/useRoster';

/** The colour of the guest's category, if there is one. */
export function getGuestColour(
  roster: Roster | null,
  guest: Guest | undefined,
): string | null {
  return (
    roster?.categories.find(({id}) => id === guest?.categoryId)?.colour ?? null
  );
}
