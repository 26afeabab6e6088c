import type {FloorPlan} from './geometry';
import type {LayoutChange} from './schemas';

function pickFields<Fields extends object>(
  source: Fields,
  template: Fields,
): Fields {
  const keys = Object.keys(template) as (keyof Fields)[];
  // Only the boolean `isOneSided` can be absent from a stored item.
  return Object.fromEntries(
    keys.map(key => [key, source[key] ?? false]),
  ) as Fields;
}

function invertLayoutChange(
  plan: FloorPlan,
  change: LayoutChange,
): LayoutChange | undefined {
  const {id} = change;
  const table = plan.tables.find(item => item.id === id);
  const landmark = plan.landmarks.find(item => item.id === id);
  switch (change.type) {
    case 'addTable':
    case 'addLandmark':
      return {type: 'deleteItem', id};
    case 'updateTable':
      return (
        table && {
          ...change,
          fields: pickFields<typeof change.fields>(table, change.fields),
        }
      );
    case 'updateLandmark':
      return (
        landmark && {
          ...change,
          fields: pickFields<typeof change.fields>(landmark, change.fields),
        }
      );
    case 'deleteItem':
      return table
        ? {type: 'addTable', id, fields: table}
        : landmark && {type: 'addLandmark', id, fields: landmark};
  }
}

/** The changes that undo `changes`, each of which concerns a different item of `plan`. */
export function invertLayoutChanges(
  plan: FloorPlan,
  changes: readonly LayoutChange[],
): LayoutChange[] {
  return changes.flatMap(change => invertLayoutChange(plan, change) ?? []);
}
