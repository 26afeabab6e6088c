import {decideImport, type ImportResult} from '@foyer/domain/admission';
import {
  getCategoryKey,
  MAX_CATEGORY_COUNT,
  suggestCategoryColour,
} from '@foyer/domain/categories';
import {collections, paths, type Category} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {deriveId} from '../identifiers';
import type {OperationContext} from '../operations/context';
import {insertHostEnteredGuest} from './addGuest';
import {readOccupancy} from './guestRecords';

type ImportInput = ParsedInput<'importGuests'>;

function deriveCategoryId(requestId: string, name: string): string {
  return deriveId(requestId, getCategoryKey(name));
}

/** Returns the event's categories by key, after creating those of `names` that it lacks. */
async function ensureCategories(
  draft: EventDraft,
  requestId: string,
  names: readonly string[],
): Promise<Map<string, Category>> {
  const storedCategories = await draft.list(
    collections.categories(draft.eventId),
  );
  const categories = new Map(
    storedCategories.map(category => [getCategoryKey(category.name), category]),
  );
  for (const name of names.filter(Boolean)) {
    if (categories.has(getCategoryKey(name))) {
      continue;
    }
    if (categories.size >= MAX_CATEGORY_COUNT) {
      throw new RefusalError('category_limit_reached', {
        maxCategoryCount: MAX_CATEGORY_COUNT,
      });
    }
    const category: Category = {
      id: deriveCategoryId(requestId, name),
      eventId: draft.eventId,
      name,
      colour: suggestCategoryColour([...categories.values()]),
      inChargeName: null,
      inChargePhone: null,
    };
    draft.set(paths.category(draft.eventId, category.id), category);
    categories.set(getCategoryKey(name), category);
  }
  return categories;
}

async function applyImport(
  draft: EventDraft,
  {requestId, rows: inputRows, createCategories}: ImportInput,
): Promise<ImportResult> {
  const rows = inputRows.map((row, rowIndex) => ({
    ...row,
    id: deriveId(requestId, rowIndex, row),
  }));
  const [guests, waitlist, occupancy] = await Promise.all([
    draft.list(collections.guests(draft.eventId)),
    draft.list(collections.waitlist(draft.eventId)),
    readOccupancy(draft),
  ]);
  const decisions = decideImport(rows, [...guests, ...waitlist], occupancy);
  const admittedRows = rows.filter(
    (_row, rowIndex) => decisions[rowIndex]?.status === 'admitted',
  );

  const categoryNames = createCategories
    ? admittedRows.map(({category}) => category ?? '')
    : [];
  const categories = await ensureCategories(draft, requestId, categoryNames);
  for (const {category, ...row} of admittedRows) {
    const categoryId =
      categories.get(getCategoryKey(category ?? ''))?.id ?? null;
    await insertHostEnteredGuest(draft, {
      ...row,
      categoryId,
      answers: {},
      source: 'csv',
    });
  }

  const result: ImportResult = {
    addedCount: 0,
    createdCategoryCount: [...categories.values()].filter(
      ({id, name}) => id === deriveCategoryId(requestId, name),
    ).length,
    guestIds: [],
    skippedRows: [],
  };
  decisions.forEach((decision, rowIndex) => {
    const rowId = rows[rowIndex]?.id ?? null;
    const matchedId =
      'guest' in decision
        ? decision.guest.id
        : 'row' in decision
          ? decision.row.id
          : null;
    // A row that matches its own ID was added by an earlier delivery of this request.
    if (decision.status === 'admitted' || matchedId === rowId) {
      result.addedCount += 1;
      result.guestIds.push(rowId);
    } else {
      result.skippedRows.push({rowIndex, reason: decision.status});
      result.guestIds.push(matchedId);
    }
  });
  return result;
}

/** One commit, so an interrupted import has added every admitted row or none. */
export function importGuests(
  input: ImportInput,
  context: OperationContext,
): Promise<ImportResult> {
  return commitEventChange(context, input.eventId, draft =>
    applyImport(draft, input),
  );
}
