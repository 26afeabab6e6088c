import type {CheckInConflict} from '@foyer/domain/model';

const REFUSAL_MESSAGES: Record<string, string> = {
  event_full: 'The event is full.',
  guest_limit_reached:
    'Your plan’s guest limit is reached. Remove a guest, then add them again.',
  duplicate_email: 'Another guest has this email address.',
  event_ended: 'The event had ended.',
};

/** Undefined unless `conflict` is a walk-in that was refused with a known `reason`. */
export function getWalkInRefusalMessage({
  type,
  reason,
}: CheckInConflict): string | undefined {
  return type === 'refusedWalkIn' ? REFUSAL_MESSAGES[reason ?? ''] : undefined;
}
