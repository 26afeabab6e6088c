import type {Event, GuestSource, Question, ReplyStatus} from '../model';

export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** In column order. */
export const EXPORT_FIELDS = [
  'name',
  'email',
  'phone',
  'category',
  'partySize',
  'companionNames',
  'replyStatus',
  'table',
  'seats',
  'ticketIssuedAt',
  'checkedInAt',
  'arrivedCount',
  'checkedInBy',
  'note',
  'source',
  'createdAt',
] as const;
export type ExportField = (typeof EXPORT_FIELDS)[number];

export const EXPORT_FIELD_LABELS: Record<ExportField, string> = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  category: 'Category',
  partySize: 'Party size',
  companionNames: 'Companions',
  replyStatus: 'Reply',
  table: 'Table',
  seats: 'Seats',
  ticketIssuedAt: 'Ticket issued',
  checkedInAt: 'Checked in',
  arrivedCount: 'People arrived',
  checkedInBy: 'Checked in by',
  note: 'Private note',
  source: 'Source',
  createdAt: 'Added',
};

export function getExportFields(
  event: Pick<Event, 'seatingMode'>,
): ExportField[] {
  return EXPORT_FIELDS.filter(
    field =>
      event.seatingMode === 'assigned' ||
      (field !== 'table' && field !== 'seats'),
  );
}

export function getQuestionColumnLabel({label, isArchived}: Question): string {
  return isArchived ? `${label} (no longer asked)` : label;
}

export const REPLY_LABELS: Record<ReplyStatus, string> = {
  coming: 'Coming',
  notComing: 'Not coming',
  noReply: 'No reply',
};

export const SOURCE_LABELS: Record<GuestSource, string> = {
  self: 'Self-registered',
  manual: 'Added by hand',
  csv: 'Imported',
  walkIn: 'Walk-in',
};
