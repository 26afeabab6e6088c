import {BASIC_PLAN_LIMITS, paths, type DocumentPath} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges/EventDraft';
import {RATE_LIMITS, type RateLimit, type RateLimitName} from './limits';

type Usage = Partial<Record<RateLimitName, {expiresAt: number; count: number}>>;

export const usagePaths = {
  host: (hostId: string): DocumentPath<Usage> => `rateLimits/${hostId}`,
  event: (eventId: string): DocumentPath<Usage> =>
    `${paths.event(eventId)}/rateLimits/event`,
  guest: (eventId: string, guestId: string): DocumentPath<Usage> =>
    `${paths.event(eventId)}/rateLimits/guest-${guestId}`,
};

export async function getPlanLimits(
  draft: EventDraft,
): Promise<typeof BASIC_PLAN_LIMITS> {
  return (await draft.get(paths.plan(draft.event.hostId))) ?? BASIC_PLAN_LIMITS;
}

function getUsagePath(
  draft: EventDraft,
  name: RateLimitName,
  guestId: string | undefined,
): DocumentPath<Usage> {
  switch (RATE_LIMITS[name].scope) {
    case 'host':
      return usagePaths.host(draft.event.hostId);
    case 'event':
      return usagePaths.event(draft.eventId);
    case 'guest':
      if (guestId === undefined) {
        throw new Error(`guestId is required for rate limit name=${name}`);
      }
      return usagePaths.guest(draft.eventId, guestId);
  }
}

/** Counts `amount` in a fixed window, or refuses. The count is committed with the change, so a refused request costs nothing. */
export async function consumeRateLimit(
  draft: EventDraft,
  name: RateLimitName,
  {guestId, amount = 1}: {guestId?: string; amount?: number} = {},
): Promise<void> {
  if (amount === 0) {
    return;
  }
  const {
    windowMs,
    maxCount,
    reason = 'rate_limited',
  }: RateLimit = RATE_LIMITS[name];
  const path = getUsagePath(draft, name, guestId);
  const usage = await draft.get(path);
  const storedWindow = usage?.[name];
  const window =
    storedWindow && storedWindow.expiresAt > draft.now
      ? storedWindow
      : {expiresAt: draft.now + windowMs, count: 0};

  const count = window.count + amount;
  if (
    count >
    (typeof maxCount === 'number'
      ? maxCount
      : maxCount(await getPlanLimits(draft)))
  ) {
    throw new RefusalError(reason, {retryAt: window.expiresAt});
  }
  const fields = {[name]: {...window, count}};
  if (usage === null) {
    draft.set(path, fields);
  } else {
    draft.update(path, fields);
  }
}
