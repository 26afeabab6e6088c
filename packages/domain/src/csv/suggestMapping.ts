import {
  isEmailLike,
  isPhoneLike,
  isPlaceholder,
  parseCount,
} from './cellValues';
import {
  classifyHeader,
  EXACT_RANK,
  KEYWORD_RANK,
  normalizeHeader,
  WEAK_RANK,
  type HeaderMatch,
} from './classifyHeader';
import type {ColumnMapping, CsvField, CsvTable} from './types';

const SAMPLE_COUNT = 30;
const INFERRED_RANK = 9;
const SINGLE_COLUMN_FIELDS: readonly CsvField[] = [
  'firstName',
  'middleName',
  'lastName',
  'category',
  'partySize',
  'household',
];
const FALLBACK_COLUMN_FIELDS: readonly CsvField[] = ['name', 'email', 'phone'];

interface Column {
  index: number;
  words: string;
  samples: string[];
  match: HeaderMatch | null;
}

/** Returns the first values of a column, without empty cells and placeholders. */
export function getSampleValues(
  table: CsvTable,
  columnIndex: number,
): string[] {
  const samples: string[] = [];
  for (const {cells} of table.rows) {
    const value = cells[columnIndex];
    if (
      value &&
      !isPlaceholder(value) &&
      samples.push(value) === SAMPLE_COUNT
    ) {
      break;
    }
  }
  return samples;
}

function isMajority(
  samples: string[],
  predicate: (value: string) => boolean,
): boolean {
  return samples.filter(predicate).length > samples.length / 2;
}

function isCount(value: string): boolean {
  return parseCount(value) !== null;
}

/** Checks an uncertain header against the column's values. */
function matchColumn(
  header: string,
  samples: string[],
  isMeetupExport: boolean,
): HeaderMatch | null {
  const match = classifyHeader(header);
  if (!match) {
    const words = normalizeHeader(header);
    if (
      isMajority(samples, isEmailLike) &&
      !/partner|spouse|emergency|assistant|manager|organi|host/.test(words)
    ) {
      return {field: 'email', rank: INFERRED_RANK};
    }
    const isPhoneColumn =
      /^(number|no|nummer|numero|)$/.test(words) &&
      isMajority(samples, isPhoneLike);
    return isPhoneColumn ? {field: 'phone', rank: INFERRED_RANK} : null;
  }
  if (match.rank === EXACT_RANK || samples.length === 0) {
    const isCountedAttendance =
      match.field === 'attendance' &&
      samples.some(value => (parseCount(value) ?? 0) > 1);
    return isCountedAttendance ? {field: 'partySize', rank: WEAK_RANK} : match;
  }
  if (match.field === 'name' && isMajority(samples, isCount)) {
    // Meetup's "Guests" excludes the member; in a host's own sheet it is the whole party.
    const field = isMeetupExport ? 'companion' : 'partySize';
    return normalizeHeader(header) === 'guests'
      ? {field, rank: WEAK_RANK}
      : null;
  }
  if (
    match.field === 'name' &&
    samples.some(value => isEmailLike(value) || isPhoneLike(value))
  ) {
    return {
      field: isMajority(samples, isPhoneLike) ? 'phone' : 'email',
      rank: WEAK_RANK,
    };
  }
  if (normalizeHeader(header) === 'party' && !isMajority(samples, isCount)) {
    return {field: 'household', rank: WEAK_RANK};
  }
  const isContradicted =
    (match.field === 'email' &&
      !samples.some(value => value.includes('@') || isPhoneLike(value))) ||
    (match.field === 'phone' && !samples.some(value => /\d/.test(value))) ||
    (match.field === 'partySize' &&
      match.rank >= WEAK_RANK &&
      !isMajority(samples, isCount));
  return isContradicted ? null : match;
}

function selectColumns(columns: Column[], field: CsvField): Column[] {
  const matching = columns.filter(column => column.match?.field === field);
  const filled = matching.filter(column => column.samples.length > 0);
  const candidates = filled.length > 0 ? filled : matching;
  const bestRank = Math.min(...candidates.map(column => column.match!.rank));
  if (field === 'companion' || field === 'companionLastName') {
    return matching;
  }
  const maxRank = FALLBACK_COLUMN_FIELDS.includes(field)
    ? Math.max(bestRank, KEYWORD_RANK)
    : bestRank;
  const selected = candidates.filter(column => column.match!.rank <= maxRank);
  return SINGLE_COLUMN_FIELDS.includes(field) ? selected.slice(0, 1) : selected;
}

/** "Name" beside "Surname" is a first name; "Nom" beside "Prénom" is a last name. */
function resolveNamePart(table: CsvTable, mapping: (CsvField | null)[]): void {
  const nameIndex = mapping.indexOf('name');
  const firstNameIndex = mapping.indexOf('firstName');
  const lastNameIndex = mapping.indexOf('lastName');
  if (nameIndex === -1 || (firstNameIndex === -1) === (lastNameIndex === -1)) {
    return;
  }
  const partIndex = Math.max(firstNameIndex, lastNameIndex);
  const rows = table.rows
    .slice(0, SAMPLE_COUNT)
    .filter(({cells}) => cells[partIndex]);
  const fullNameCount = rows.filter(({cells}) =>
    cells[nameIndex]?.includes(cells[partIndex]!),
  ).length;
  if (fullNameCount < rows.length / 2) {
    mapping[nameIndex] = firstNameIndex === -1 ? 'firstName' : 'lastName';
  }
}

/** "Adults" and "Children" add up to the party size. */
function addChildCountColumn(
  columns: Column[],
  mapping: (CsvField | null)[],
): void {
  const hasAdultCount = columns.some(
    ({words, index}) =>
      words.endsWith('adults') && mapping[index] === 'partySize',
  );
  const childColumn = columns.find(({words}) =>
    /^(number of )?(children|kids)$/.test(words),
  );
  if (hasAdultCount && childColumn) {
    mapping[childColumn.index] = 'partySize';
  }
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.some(
    field => field === 'name' || field === 'firstName' || field === 'lastName',
  );
}

export function suggestMapping(table: CsvTable): ColumnMapping {
  const isMeetupExport = table.headers.some(header =>
    /^(event host|rsvped on)$/i.test(header),
  );
  const columns = table.headers.map((header, index): Column => {
    const samples = getSampleValues(table, index);
    return {
      index,
      words: normalizeHeader(header),
      samples,
      match: matchColumn(header, samples, isMeetupExport),
    };
  });

  const mapping: (CsvField | null)[] = columns.map(() => null);
  for (const field of new Set(
    columns.flatMap(column => column.match?.field ?? []),
  )) {
    for (const column of selectColumns(columns, field)) {
      mapping[column.index] = field;
    }
  }
  // A guest's own first and last name beat a loosely matched column such as "Name on envelope".
  const namePartRank =
    columns[mapping.indexOf('firstName')]?.match?.rank ?? INFERRED_RANK;
  for (const {index, match} of columns) {
    if (mapping[index] === 'name' && match && match.rank > namePartRank) {
      mapping[index] = null;
    }
  }
  resolveNamePart(table, mapping);
  addChildCountColumn(columns, mapping);

  if (!hasNameColumn(mapping)) {
    const textColumn = columns.find(
      ({match, samples}) =>
        !match && isMajority(samples, value => !/[\d@]/.test(value)),
    );
    if (textColumn) {
      mapping[textColumn.index] = 'name';
    }
  }
  return mapping;
}
