import {
  isEmailLike,
  isPhoneLike,
  isPlaceholder,
  parseCount,
  parseYesNo,
} from './cellValues';
import type {ColumnMapping, CsvField} from './types';

export interface MappedColumn {
  index: number;
  field: CsvField;
  /** The header is a plural such as "Tags", so a cell may list several values. */
  isList: boolean;
}

/** A row's values as the file gives them, before validation. */
export interface RowValues {
  name: string;
  emails: string[];
  phones: string[];
  category: string | null;
  household: string | null;
  partySizes: string[];
  companionNames: string[];
  unnamedCompanionCount: number;
  attendanceAnswers: string[];
}

// A mobile number beats a landline, and an attendee's own details beat those of the order.
const PREFERRED_HEADER_PATTERN =
  /mobil|cell|handy|portable|m[oó]vil|celular|^attendee/i;
const LIST_HEADER_PATTERN =
  /^(tags|labels|groups|categories|kategorien|group membership)\b/i;
const GOOGLE_VALUE_SEPARATOR = ':::';
const CJK_PATTERN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;
const UNNAMED_COMPANION_PATTERN = /^(guest|and guest|plus.?one|\+ ?1)$/i;

/** Lists the imported columns in order of preference: file order, with the preferred contact details first. */
export function listMappedColumns(
  headers: readonly string[],
  mapping: ColumnMapping,
): MappedColumn[] {
  const columns = headers.flatMap((header, index) => {
    const field = mapping[index];
    return field
      ? [{index, field, isList: LIST_HEADER_PATTERN.test(header)}]
      : [];
  });
  const isPreferred = ({index, field}: MappedColumn) =>
    (field === 'phone' || field === 'email') &&
    PREFERRED_HEADER_PATTERN.test(headers[index]!);
  return [
    ...columns.filter(isPreferred),
    ...columns.filter(column => !isPreferred(column)),
  ];
}

function joinNameParts(firstName = '', middleName = '', lastName = ''): string {
  if (CJK_PATTERN.test(firstName) && CJK_PATTERN.test(lastName)) {
    return `${lastName}${middleName}${firstName}`;
  }
  return [firstName, middleName, lastName].filter(Boolean).join(' ');
}

function splitValues(cell: string, separator: RegExp | string): string[] {
  return cell
    .split(separator)
    .map(value => value.trim())
    .filter(Boolean);
}

/** Reads the first address of "a@x ::: b@x", "Ana <a@x>" or "mailto:a@x". */
function extractEmail(cell: string): string {
  const address = /<([^<>]+)>/.exec(cell)?.[1] ?? cell;
  const hasSeveralAddresses = address.indexOf('@') !== address.lastIndexOf('@');
  const [first = address] = hasSeveralAddresses
    ? splitValues(address, /:::|[;,/\n]| (?:or|and|&) /)
    : [];
  return first.replace(/^mailto:/i, '');
}

/** Removes the `'` or `="…"` that keeps a spreadsheet from reading the phone as a number. */
function extractPhone(cell: string): string {
  const [first = cell] = splitValues(cell, /:::|\n/);
  return first.replace(/^'|^="(.*)"$/, '$1');
}

function extractCategory(cell: string, isList: boolean): string | undefined {
  const labels = isList
    ? splitValues(cell.replace(/"/g, ''), /:::|[;,]/)
    : splitValues(cell, GOOGLE_VALUE_SEPARATOR);
  // Google Contacts marks its own labels, such as "* myContacts", with an asterisk.
  return labels.find(
    label => !label.startsWith('* ') && !/^Imported (on )?\d/.test(label),
  );
}

/** A companion column holds names, a number, or yes or no. */
function readCompanions(
  cells: readonly string[],
  columns: readonly MappedColumn[],
) {
  const names: string[] = [];
  let statedCount = 0;
  let placeholderCount = 0;
  let isLastNameExpected = false;
  for (const {index, field} of columns) {
    const cell = cells[index] ?? '';
    if (
      field === 'companionLastName' &&
      isLastNameExpected &&
      !isPlaceholder(cell)
    ) {
      names.push(`${names.pop()} ${cell}`);
      isLastNameExpected = false;
    } else if (field === 'companion') {
      const count =
        isPlaceholder(cell) || /^maybe$/i.test(cell)
          ? 0
          : (parseCount(cell) ?? parseYesNo(cell));
      isLastNameExpected = false;
      if (count !== null) {
        statedCount = Math.max(statedCount, Number(count));
      } else if (UNNAMED_COMPANION_PATTERN.test(cell)) {
        placeholderCount += 1;
      } else {
        const cellNames = splitValues(cell, /[,;&\n]| and /);
        names.push(...cellNames.slice(0, 100));
        isLastNameExpected = cellNames.length > 0;
      }
    }
  }
  return {
    companionNames: names,
    unnamedCompanionCount: Math.max(
      placeholderCount,
      statedCount - names.length,
    ),
  };
}

/** A column such as "Email or phone" holds both. */
function resolveContactField(field: CsvField, value: string): CsvField {
  if (field === 'email' && isPhoneLike(value)) {
    return 'phone';
  }
  return field === 'phone' && isEmailLike(value) ? 'email' : field;
}

export function readRowValues(
  cells: readonly string[],
  columns: readonly MappedColumn[],
): RowValues {
  const values: Partial<Record<CsvField, string[]>> = {};
  for (const {index, field, isList} of columns) {
    const cell = cells[index];
    const value =
      cell && field === 'category' ? extractCategory(cell, isList) : cell;
    if (value && !isPlaceholder(value)) {
      (values[resolveContactField(field, value)] ??= []).push(value);
    }
  }
  const {companionNames, unnamedCompanionCount} = readCompanions(
    cells,
    columns,
  );
  return {
    name:
      values.name?.[0] ??
      joinNameParts(
        values.firstName?.[0],
        values.middleName?.[0],
        values.lastName?.join(' '),
      ),
    emails: values.email?.map(extractEmail) ?? [],
    phones: values.phone?.map(extractPhone) ?? [],
    category: values.category?.[0] ?? null,
    household: values.household?.[0] ?? null,
    partySizes: values.partySize ?? [],
    attendanceAnswers: values.attendance ?? [],
    companionNames,
    unnamedCompanionCount,
  };
}
