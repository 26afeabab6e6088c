import {combineResources, type Resource} from '../../hooks/resource';
import {useEvent} from '../../hooks/useEvent';
import {useRoster} from '../../hooks/useRoster';
import type {DoorData} from './doorData';

export function useDoorData(eventId: string): Resource<DoorData> {
  return combineResources({
    event: useEvent(eventId),
    roster: useRoster(eventId),
  });
}
