import {decideImport, type Occupancy} from '../admission';
import {getCategoryKey} from '../categories';
import type {Category, Party} from '../model';
import {parseGuestRow} from './parseGuestRow';
import {listMappedColumns} from './readRowValues';
import {explainSkippedRows, NO_LIMITS} from './skippedRows';
import type {
  ColumnMapping,
  CsvTable,
  ExistingParty,
  ImportRow,
  SkippedRow,
} from './types';

export interface ImportTarget {
  guests: readonly ExistingParty[];
  waitlist: readonly ExistingParty[];
  categories: readonly Pick<Category, 'name'>[];
  occupancy: Occupancy;
}

export interface ImportPreview {
  readyRows: ImportRow[];
  skippedRows: SkippedRow[];
  newCategoryNames: string[];
}

/** An event without guests or limits. */
export const EMPTY_IMPORT_TARGET: ImportTarget = {
  guests: [],
  waitlist: [],
  categories: [],
  occupancy: NO_LIMITS,
};

function hasContactDetails({
  email,
  phone,
}: Pick<Party, 'email' | 'phone'>): boolean {
  return email !== null || phone !== null;
}

function listNewCategoryNames(
  rows: readonly ImportRow[],
  categories: ImportTarget['categories'],
): string[] {
  const knownKeys = new Set(categories.map(({name}) => getCategoryKey(name)));
  const names: string[] = [];
  for (const name of new Set(rows.flatMap(row => row.category ?? []))) {
    if (!knownKeys.has(getCategoryKey(name))) {
      knownKeys.add(getCategoryKey(name));
      names.push(name);
    }
  }
  return names;
}

/** Puts every row of `table` in exactly one of `readyRows` and `skippedRows`, in file order. */
export function previewImport(
  table: CsvTable,
  mapping: ColumnMapping,
  target: ImportTarget,
): ImportPreview {
  const columns = listMappedColumns(table.headers, mapping);
  const validRows: ImportRow[] = [];
  const invalidRows: SkippedRow[] = [];
  for (const row of table.rows) {
    const parsed = parseGuestRow(row, columns, table.headers.length);
    if ('reason' in parsed) {
      invalidRows.push(parsed);
    } else {
      validRows.push(parsed);
    }
  }

  const contactRows = validRows.filter(hasContactDetails);
  const decisions = decideImport(
    contactRows,
    [...target.guests, ...target.waitlist],
    target.occupancy,
  );
  const decisionsByRow = new Map(
    contactRows.map((row, index) => [row, decisions[index]!]),
  );
  const readyRows = contactRows.filter(
    row => decisionsByRow.get(row)?.status === 'admitted',
  );
  const skippedRows = [
    ...invalidRows,
    ...explainSkippedRows(validRows, decisionsByRow, target.guests),
  ];
  return {
    readyRows,
    skippedRows: skippedRows.sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
    newCategoryNames: listNewCategoryNames(readyRows, target.categories),
  };
}
