import type {Landmark, SeatingTable} from '../model';
import {RefusalError} from '../refusals';
import {areFootprintsOverlapping} from './footprint';
import {getFootprint, getPlanItems, type FloorPlan} from './geometry';
import {MAX_LANDMARK_COUNT, MAX_TABLE_COUNT} from './limits';
import type {LayoutChange} from './schemas';
import type {GuestLookup} from './seatChanges';
import {getSeatedGuestIds} from './seatSelection';

export type LayoutContext = {eventId: string; guests: GuestLookup};

function updateItem<Item extends {id: string}>(
  items: readonly Item[],
  id: string,
  fields: NoInfer<Partial<Item>>,
): Item[] {
  if (!items.some(item => item.id === id)) {
    throw new RefusalError('plan_item_not_found');
  }
  const isUnchanged = (item: Item) =>
    Object.entries(fields).every(
      ([key, value]) => item[key as keyof Item] === value,
    );
  return items.map(item =>
    item.id !== id || isUnchanged(item) ? item : {...item, ...fields},
  );
}

function resizeSeats(
  table: SeatingTable,
  seatCount: number,
  guests: GuestLookup,
): SeatingTable['seats'] {
  const displacedGuestIds = getSeatedGuestIds(table.seats.slice(seatCount));
  if (displacedGuestIds.length > 0) {
    const guestNames = displacedGuestIds
      .map(guestId => guests.get(guestId)?.name ?? 'a guest')
      .join(', ');
    throw new RefusalError('seats_occupied', {
      tableLabel: table.label,
      guestNames,
    });
  }
  return seatCount === table.seats.length
    ? table.seats
    : Array.from({length: seatCount}, (_, index) => table.seats[index] ?? null);
}

function applyLayoutChange(
  plan: FloorPlan,
  change: LayoutChange,
  {eventId, guests}: LayoutContext,
): FloorPlan {
  const {tables, landmarks} = plan;
  const {id} = change;
  const table = tables.find(item => item.id === id);
  // The client generates the ID, so an addition that already exists is a retry.
  const isExisting =
    table !== undefined || landmarks.some(item => item.id === id);
  switch (change.type) {
    case 'addTable': {
      const seats = Array.from({length: change.fields.seatCount}, () => null);
      return isExisting
        ? plan
        : {
            landmarks,
            tables: [...tables, {...change.fields, id, eventId, seats}],
          };
    }
    case 'addLandmark':
      return isExisting
        ? plan
        : {tables, landmarks: [...landmarks, {...change.fields, id, eventId}]};
    case 'updateTable': {
      const seats =
        table &&
        resizeSeats(table, change.fields.seatCount ?? table.seatCount, guests);
      return {
        landmarks,
        tables: updateItem(tables, id, {...change.fields, seats}),
      };
    }
    case 'updateLandmark':
      return {tables, landmarks: updateItem(landmarks, id, change.fields)};
    case 'deleteItem':
      if (table) {
        resizeSeats(table, 0, guests);
      }
      return {
        tables: tables.filter(item => item.id !== id),
        landmarks: landmarks.filter(item => item.id !== id),
      };
  }
}

function assertValidItems(
  plan: FloorPlan,
  changedItems: (SeatingTable | Landmark)[],
): void {
  if (
    plan.tables.length > MAX_TABLE_COUNT ||
    plan.landmarks.length > MAX_LANDMARK_COUNT
  ) {
    throw new RefusalError('plan_limit_reached', {
      maxTableCount: MAX_TABLE_COUNT,
      maxLandmarkCount: MAX_LANDMARK_COUNT,
    });
  }
  const obstacles = getPlanItems(plan).map(item => ({
    item,
    footprint: getFootprint(item),
  }));
  for (const item of changedItems) {
    const footprint = getFootprint(item);
    const overlapped = obstacles.find(
      other =>
        other.item !== item &&
        areFootprintsOverlapping(footprint, other.footprint),
    );
    if (overlapped) {
      throw new RefusalError('items_overlap', {
        label: item.label,
        otherLabel: overlapped.item.label,
      });
    }
    // A ticket names its table by label alone.
    const label = item.label.toLowerCase();
    if (
      'seats' in item &&
      plan.tables.some(
        other => other !== item && other.label.toLowerCase() === label,
      )
    ) {
      throw new RefusalError('table_label_taken', {label: item.label});
    }
  }
}

/** Applies all of `changes` or refuses. Unchanged items keep their identity, and a repeat changes nothing. */
export function applyLayoutChanges(
  plan: FloorPlan,
  changes: readonly LayoutChange[],
  context: LayoutContext,
): FloorPlan {
  const nextPlan = changes.reduce(
    (current, change) => applyLayoutChange(current, change, context),
    plan,
  );
  const previousItems = new Set(getPlanItems(plan));
  assertValidItems(
    nextPlan,
    getPlanItems(nextPlan).filter(item => !previousItems.has(item)),
  );
  return nextPlan;
}
