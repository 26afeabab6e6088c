import type {ImportResult} from '@foyer/domain/admission';
import {
  SKIP_REASONS,
  type ImportPreview,
  type ImportRow,
  type SkippedRow,
} from '@foyer/domain/csv';

export type PartyReference = {id: string; name: string};

export type UnimportedRow = Omit<SkippedRow, 'suggestedLead'> & {
  suggestedParty?: PartyReference;
};

export type ImportOutcome = {
  addedCount: number;
  createdCategoryCount: number;
  /** The host agreed to create the file's new categories. */
  createCategories: boolean;
  skippedRows: UnimportedRow[];
};

export const EMPTY_IMPORT_RESULT: ImportResult = {
  addedCount: 0,
  createdCategoryCount: 0,
  guestIds: [],
  skippedRows: [],
};

/** The fields that the server takes. */
export function convertToInputRow({
  name,
  email,
  phone,
  category,
  partySize,
  companionNames,
}: ImportRow) {
  return {name, email, phone, category, partySize, companionNames};
}

/** Merges the rows that the preview skipped with those that the server skipped. */
export function buildImportOutcome(
  {readyRows, skippedRows}: ImportPreview,
  result: ImportResult,
  createCategories: boolean,
): ImportOutcome {
  const guestIdsByRow = new Map(
    readyRows.map((row, index) => [row, result.guestIds[index]]),
  );
  const previewedRows = skippedRows.map(({suggestedLead: lead, ...row}) => {
    const guestId = lead && ('id' in lead ? lead.id : guestIdsByRow.get(lead));
    return lead && guestId
      ? {...row, suggestedParty: {id: guestId, name: lead.name}}
      : row;
  });
  const refusedRows = result.skippedRows.map(({rowIndex, reason}) => {
    const {rowNumber, name} = readyRows[rowIndex]!;
    const isLimit = reason === 'event_full' || reason === 'guest_limit_reached';
    return {
      rowNumber,
      name,
      reason: SKIP_REASONS[reason],
      limit: isLimit ? reason : undefined,
    };
  });
  return {
    addedCount: result.addedCount,
    createdCategoryCount: result.createdCategoryCount,
    createCategories,
    skippedRows: [...previewedRows, ...refusedRows].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
  };
}
