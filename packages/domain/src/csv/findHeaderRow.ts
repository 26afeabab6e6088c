import {isEmailLike, isPhoneLike} from './cellValues';
import {classifyHeader} from './classifyHeader';
import {MAX_CSV_COLUMN_COUNT} from './CsvFileError';
import type {CsvRow} from './types';

// A title block may give the organiser's email and phone.
const MAX_TITLE_CONTACT_COUNT = 2;

export interface HeaderCandidate {
  row: CsvRow;
  fieldCount: number;
  filledCellCount: number;
  hasContactDetails: boolean;
}

function buildHeaderCandidate(row: CsvRow): HeaderCandidate {
  const filledCells = row.cells.slice(0, MAX_CSV_COLUMN_COUNT).filter(Boolean);
  const hasContactDetails = filledCells.some(
    cell => isEmailLike(cell) || isPhoneLike(cell),
  );
  const fields = hasContactDetails
    ? []
    : filledCells.flatMap(cell => classifyHeader(cell)?.field ?? []);
  return {
    row,
    fieldCount: new Set(fields).size,
    filledCellCount: filledCells.length,
    hasContactDetails,
  };
}

// One known word is not enough: a guest's row may hold "Mobile" or "Attending".
export function isRecognized(candidate: HeaderCandidate): boolean {
  return candidate.fieldCount >= 2;
}

/** Rows above the header are not imported, so the header cannot be below a guest. */
function listRowsAboveGuests(candidates: HeaderCandidate[]): HeaderCandidate[] {
  const contactRows = candidates.filter(
    candidate => candidate.hasContactDetails,
  );
  const firstHeaderRowNumber =
    candidates.find(isRecognized)?.row.rowNumber ?? Infinity;
  const firstGuest = contactRows.find(
    ({row}, index) =>
      row.rowNumber > firstHeaderRowNumber || index === MAX_TITLE_CONTACT_COUNT,
  );
  return firstGuest
    ? candidates.slice(0, candidates.indexOf(firstGuest))
    : candidates;
}

export function compareHeaderCandidates(
  left: HeaderCandidate,
  right: HeaderCandidate,
): number {
  return (
    right.fieldCount - left.fieldCount ||
    right.filledCellCount - left.filledCellCount
  );
}

/** Picks the header among a file's first non-empty `rows`, which may start with a title. */
export function findHeaderRow(
  rows: readonly CsvRow[],
): HeaderCandidate | undefined {
  const candidates = rows.map(buildHeaderCandidate);

  const [recognized] = listRowsAboveGuests(candidates)
    .filter(isRecognized)
    .sort((left, right) => right.fieldCount - left.fieldCount);
  return (
    recognized ??
    candidates.find(candidate => candidate.filledCellCount >= 2) ??
    candidates.slice(0, 3).find(candidate => candidate.fieldCount === 1) ??
    candidates[0]
  );
}
