import type {Plan} from '@foyer/domain/model';
import type {RefusalReason} from '@foyer/domain/refusals';
import {DAY_MS, HOUR_MS} from '@foyer/domain/time';

export type RateLimit = {
  /** A `host` limit spans that host's events, so deleting an event does not reset it. */
  scope: 'host' | 'event' | 'guest';
  windowMs: number;
  maxCount: number | ((plan: Pick<Plan, 'guestLimitPerEvent'>) => number);
  /** Defaults to `rate_limited`. */
  reason?: RefusalReason;
};

const DAILY_EMAIL_QUOTA: RateLimit = {
  scope: 'host',
  windowMs: DAY_MS,
  maxCount: plan => 20 * plan.guestLimitPerEvent,
  reason: 'daily_email_limit_reached',
};

/**
 * The public form has no limit per network address, since a venue's guests share one. The plan's
 * guest limit, one registration per email and `transactionalEmails` bound the mail that it causes.
 */
export const RATE_LIMITS = {
  transactionalEmails: DAILY_EMAIL_QUOTA,
  hostInitiatedEmails: DAILY_EMAIL_QUOTA,
  hostEnteredEmails: {
    scope: 'host',
    windowMs: DAY_MS,
    maxCount: plan => 4 * plan.guestLimitPerEvent,
    reason: 'daily_address_limit_reached',
  },
  announcements: {scope: 'event', windowMs: DAY_MS, maxCount: 10},
  arrivalReminders: {scope: 'event', windowMs: DAY_MS, maxCount: 5},
  eventChangeNotices: {scope: 'event', windowMs: DAY_MS, maxCount: 5},
  replyReminders: {
    scope: 'event',
    windowMs: DAY_MS,
    maxCount: 1,
    reason: 'reply_reminder_already_sent',
  },
  guestLinkResends: {scope: 'guest', windowMs: DAY_MS, maxCount: 3},
  ticketResends: {scope: 'guest', windowMs: DAY_MS, maxCount: 5},
  guestReplies: {scope: 'guest', windowMs: DAY_MS, maxCount: 10},
  waitlistJoins: {scope: 'guest', windowMs: DAY_MS, maxCount: 3},
  messagesFromGuest: {scope: 'guest', windowMs: HOUR_MS, maxCount: 60},
  messagesToGuest: {scope: 'guest', windowMs: HOUR_MS, maxCount: 60},
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
