import type {Guest, ReplyStatus} from '../model';

/** An absent filter matches every guest. */
export type GuestFilters = {
  /** Null matches the guests without a category. */
  categoryId?: string | null;
  isSeated?: boolean;
  isCheckedIn?: boolean;
  replyStatus?: ReplyStatus;
};

/** Guests who are not coming are neither waiting for a seat nor expected at the door. */
export function filterGuests(
  guests: readonly Guest[],
  {categoryId, isSeated, isCheckedIn, replyStatus}: GuestFilters,
  seatsByGuestId: ReadonlyMap<string, unknown>,
): Guest[] {
  const excludesDeclined =
    replyStatus === undefined && (isSeated === false || isCheckedIn === false);
  return guests.filter(
    guest =>
      (categoryId === undefined || guest.categoryId === categoryId) &&
      (isSeated === undefined || seatsByGuestId.has(guest.id) === isSeated) &&
      (isCheckedIn === undefined ||
        (guest.checkedInAt !== null) === isCheckedIn) &&
      (replyStatus === undefined || guest.replyStatus === replyStatus) &&
      !(excludesDeclined && guest.replyStatus === 'notComing'),
  );
}
