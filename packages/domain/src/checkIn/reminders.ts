import type {Guest} from '../model';

/** A guest receives at most one arrival reminder within this interval. */
export const REMINDER_INTERVAL_MINUTES = 15;

/** A reminder needs an email address or an account that receives notifications. */
export function canReceiveReminder(
  guest: Pick<Guest, 'email' | 'userId'>,
): boolean {
  return guest.email !== null || guest.userId !== null;
}
