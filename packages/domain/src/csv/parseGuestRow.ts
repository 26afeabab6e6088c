import {categoryNameSchema} from '../categories';
import {
  emailSchema,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PARTY_SIZE,
  nameSchema,
  phoneSchema,
} from '../model';
import {parseCount, parseYesNo} from './cellValues';
import {
  readRowValues,
  type MappedColumn,
  type RowValues,
} from './readRowValues';
import type {CsvRow, ImportRow, SkippedRow} from './types';

const MAX_QUOTED_LENGTH = 40;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;

function quoteValue(value: string): string {
  return `“${value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}

function normalizeSpacing(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ');
}

function findValidEmail(emails: string[]): string | null {
  return (
    emails.map(email => emailSchema.safeParse(email).data).find(Boolean) ?? null
  );
}

function findValidPhone(phones: string[]): string | null {
  return (
    phones.find(
      phone =>
        !SCIENTIFIC_NOTATION_PATTERN.test(phone) &&
        phoneSchema.safeParse(phone).success,
    ) ?? null
  );
}

/** Several party size columns, such as adults and children, add up. NaN if one is not a number. */
function getPartySize({
  partySizes,
  companionNames,
  unnamedCompanionCount,
  attendanceAnswers,
}: RowValues): number {
  const listedSize = 1 + companionNames.length + unnamedCompanionCount;
  if (partySizes.length === 0) {
    return listedSize;
  }
  const statedSize = partySizes.reduce(
    (sum, value) => sum + (parseCount(value) ?? NaN),
    0,
  );
  // Invitation sites count 0 people for a guest who has yet to reply.
  return statedSize === 0 && attendanceAnswers.length === 0
    ? 0
    : Math.max(statedSize, listedSize);
}

function findNameProblem({
  name,
  companionNames,
}: RowValues): string | undefined {
  if (!name) {
    return 'Needs a name';
  }
  if (
    ![name, ...companionNames].every(
      value => nameSchema.safeParse(value).success,
    )
  ) {
    return `A name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  // A stray pair of quotation marks joins several rows, with their contact details, into one cell.
  if (name.includes('\n') && /[@\d]/.test(name)) {
    return 'Several rows have run together. Check the quotation marks';
  }
  return name.includes('\ufffd')
    ? 'The name has a damaged character. Retype it in your file'
    : undefined;
}

/** With one column per part of the day, a guest who attends any part is coming. */
function findAttendanceProblem({
  attendanceAnswers,
}: RowValues): string | undefined {
  const refusal = attendanceAnswers.find(
    answer => parseYesNo(answer) === false,
  );
  const isComing = attendanceAnswers.some(parseYesNo);
  return refusal && !isComing
    ? `Not coming: marked ${quoteValue(refusal)}`
    : undefined;
}

function findContactProblem(
  {emails: [email], phones: [phone]}: RowValues,
  guest: ImportRow,
): string | undefined {
  if (email && !guest.email) {
    return `${quoteValue(email)} is not a complete email`;
  }
  if (phone && !guest.phone) {
    return SCIENTIFIC_NOTATION_PATTERN.test(phone)
      ? `A spreadsheet shortened the phone number to ${quoteValue(phone)}. Format the column as text`
      : `${quoteValue(phone)} is not a complete phone number`;
  }
  return undefined;
}

function findPartyProblem(
  {partySizes}: RowValues,
  {partySize, category}: ImportRow,
): string | undefined {
  if (!(partySize >= 1 && partySize <= MAX_PARTY_SIZE)) {
    const value = Number.isNaN(partySize)
      ? partySizes.join(' + ')
      : String(partySize);
    return `Party size must be a number from 1 to ${MAX_PARTY_SIZE}, not ${quoteValue(value)}`;
  }
  if (category !== null && !categoryNameSchema.safeParse(category).success) {
    return `The category is longer than ${MAX_CATEGORY_NAME_LENGTH} characters`;
  }
  return undefined;
}

export function parseGuestRow(
  {rowNumber, cells}: CsvRow,
  columns: readonly MappedColumn[],
  columnCount: number,
): ImportRow | SkippedRow {
  const values = readRowValues(cells, columns);
  const guest: ImportRow = {
    rowNumber,
    household: values.household,
    name: normalizeSpacing(values.name),
    email: findValidEmail(values.emails),
    phone: findValidPhone(values.phones),
    category: values.category && normalizeSpacing(values.category),
    partySize: getPartySize(values),
    companionNames: values.companionNames.map(normalizeSpacing),
  };
  const reason = cells.slice(columnCount).some(Boolean)
    ? 'Has more values than there are columns. Put quotation marks around text with a comma'
    : (findNameProblem(values) ??
      findAttendanceProblem(values) ??
      findContactProblem(values, guest) ??
      findPartyProblem(values, guest));
  return reason === undefined
    ? guest
    : {rowNumber, name: guest.name.slice(0, MAX_NAME_LENGTH), reason};
}
