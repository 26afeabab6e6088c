import {
  REPLY_LABELS,
  SOURCE_LABELS,
  type ExportField,
} from '@foyer/domain/export';
import {
  formatSeatNumbers,
  type Guest,
  type SeatLocation,
} from '@foyer/domain/model';
import type {CellValue} from './writeWorkbook';

type Lookups = {
  categoryNamesById: ReadonlyMap<string | null, string>;
  seatsByGuestId: ReadonlyMap<string, SeatLocation>;
  notesByGuestId: ReadonlyMap<string, string>;
};

function convertToDate(time: number | null): Date | null {
  return time === null ? null : new Date(time);
}

export const FIELD_GETTERS: Record<
  ExportField,
  (guest: Guest, lookups: Lookups) => CellValue
> = {
  name: guest => guest.name,
  email: guest => guest.email,
  phone: guest => guest.phone,
  category: (guest, {categoryNamesById}) =>
    categoryNamesById.get(guest.categoryId) ?? null,
  partySize: guest => guest.partySize,
  companionNames: guest => guest.companionNames.filter(Boolean).join('; '),
  replyStatus: guest => REPLY_LABELS[guest.replyStatus],
  table: (guest, {seatsByGuestId}) =>
    seatsByGuestId.get(guest.id)?.tableLabel ?? null,
  seats: (guest, {seatsByGuestId}) =>
    formatSeatNumbers(seatsByGuestId.get(guest.id)?.seatIndexes ?? []),
  ticketIssuedAt: guest => convertToDate(guest.ticketIssuedAt),
  checkedInAt: guest => convertToDate(guest.checkedInAt),
  arrivedCount: guest => guest.arrivedCount,
  checkedInBy: guest => guest.checkedInBy,
  note: (guest, {notesByGuestId}) => notesByGuestId.get(guest.id) ?? null,
  source: guest => SOURCE_LABELS[guest.source],
  createdAt: guest => convertToDate(guest.createdAt),
};
