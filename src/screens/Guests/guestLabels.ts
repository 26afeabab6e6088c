import {getHeadcount} from '@foyer/domain/admission';
import {REPLY_LABELS} from '@foyer/domain/export';
import {
  formatCount,
  formatSeatLocation,
  type Category,
  type Guest,
  type SeatingMode,
  type SeatLocation,
} from '@foyer/domain/model';
import type {Tone} from '../../theme';

export type GuestStatus = {label: string; tone: Tone};

/** The most useful single fact about a guest, for the chip at the end of a row. */
export function getGuestStatus(
  guest: Guest,
  isSeated: boolean,
  seatingMode: SeatingMode,
): GuestStatus {
  if (guest.checkedInAt !== null) {
    const isPartial = guest.arrivedCount < guest.partySize;
    return {
      label: isPartial
        ? `${guest.arrivedCount} of ${guest.partySize} in`
        : 'Checked in',
      tone: 'success',
    };
  }
  if (guest.replyStatus === 'notComing') {
    return {label: 'Not coming', tone: 'neutral'};
  }
  if (guest.lastEmailStatus === 'failed') {
    return {label: 'Email failed', tone: 'danger'};
  }
  if (guest.ticketCode !== null) {
    const isSent =
      guest.lastEmailStatus === 'sent' &&
      (seatingMode === 'open' || guest.emailedSeat !== null);
    return {label: isSent ? 'Ticket sent' : 'Has ticket', tone: 'info'};
  }
  if (seatingMode === 'open') {
    return {label: 'No ticket', tone: 'brand'};
  }
  return isSeated
    ? {label: 'Ticket held', tone: 'neutral'}
    : {label: 'No seat', tone: 'brand'};
}

/** "Family · Table 2, seat 1", or a contact detail when the guest has neither. */
export function formatGuestSubtitle(
  guest: Guest,
  category: Category | undefined,
  seat: SeatLocation | undefined,
): string | null {
  const summary = [category?.name, seat && formatSeatLocation(seat)]
    .filter(Boolean)
    .join(' · ');
  return summary || (guest.email ?? guest.phone);
}

/** "148 guests · 171 people". As on the dashboard, both exclude guests who are not coming. */
export function formatGuestCounts(guests: readonly Guest[]): string {
  const headcount = guests.reduce((sum, guest) => sum + getHeadcount(guest), 0);
  const guestCount = guests.filter(
    ({replyStatus}) => replyStatus !== 'notComing',
  ).length;
  const guestCountLabel = formatCount(guestCount, 'guest');
  return headcount === guestCount
    ? guestCountLabel
    : `${guestCountLabel} · ${formatCount(headcount, 'person', 'people')}`;
}

export const REPLY_OPTIONS = (['coming', 'notComing', 'noReply'] as const).map(
  value => ({value, label: REPLY_LABELS[value]}),
);
