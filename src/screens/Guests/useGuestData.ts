import type {Event} from '@foyer/domain/model';
import {combineResources, type Resource} from '../../hooks/resource';
import {useEvent} from '../../hooks/useEvent';
import {useRoster, type Roster} from '../../hooks/useRoster';

export type GuestData = {event: Event; roster: Roster};

export function useGuestData(eventId: string): Resource<GuestData> {
  return combineResources({
    event: useEvent(eventId),
    roster: useRoster(eventId),
  });
}
