import {isEventEnded} from '@foyer/domain/events';
import {paths, type Plan} from '@foyer/domain/model';
import {getResourceData} from './resource';
import {useCurrentTime} from './useCurrentTime';
import {useHostEvents} from './useHostEvents';
import {useProfile} from './useSession';
import {useDocument} from './useSubscription';

/** Null until both the plan and the host's events have loaded. */
export function usePlanUsage(): (Plan & {activeEventCount: number}) | null {
  const profile = useProfile();
  const now = useCurrentTime();
  const plan = getResourceData(useDocument(profile && paths.plan(profile.id)));
  const events = getResourceData(useHostEvents());
  return (
    plan &&
    events && {
      ...plan,
      activeEventCount: events.filter(event => !isEventEnded(event, now))
        .length,
    }
  );
}
