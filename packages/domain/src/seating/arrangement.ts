import type {TableShape} from '../model';
import {
  areFootprintsOverlapping,
  getDistance,
  getFootprintBounds,
  GRID_SIZE,
  snapToGrid,
  type Footprint,
  type Point,
} from './footprint';
import {
  getFootprint,
  getPlanItems,
  type FloorPlan,
  type TableForm,
} from './geometry';

const AISLE_WIDTH = 24;
/** Width over height of an arranged block; slightly tall, like the phone that shows it. */
const BLOCK_ASPECT_RATIO = 0.8;
const ALPHABET_LENGTH = 26;

function roundUpToGrid(value: number): number {
  return Math.ceil(value / GRID_SIZE) * GRID_SIZE;
}

function getRingOffsets(ringIndex: number): Point[] {
  const steps = Array.from(
    {length: 2 * ringIndex + 1},
    (_, index) => index - ringIndex,
  );
  const origin = {x: 0, y: 0};
  return steps
    .flatMap(step => [
      {x: ringIndex, y: step},
      {x: step, y: ringIndex},
      {x: -ringIndex, y: step},
      {x: step, y: -ringIndex},
    ])
    .sort(
      (first, second) =>
        getDistance(first, origin) - getDistance(second, origin),
    );
}

/** A grid point near the centre of `footprint` at which it is clear of every item of `plan`. */
export function findFreePosition(plan: FloorPlan, footprint: Footprint): Point {
  const obstacles = getPlanItems(plan).map(getFootprint);
  const padded = {
    ...footprint,
    width: footprint.width + AISLE_WIDTH,
    height: footprint.height + AISLE_WIDTH,
  };
  for (let ringIndex = 0; ; ringIndex++) {
    for (const offset of getRingOffsets(ringIndex)) {
      const x = snapToGrid(footprint.x) + offset.x * GRID_SIZE;
      const y = snapToGrid(footprint.y) + offset.y * GRID_SIZE;
      const candidate = {...padded, x, y};
      if (
        !obstacles.some(obstacle =>
          areFootprintsOverlapping(candidate, obstacle),
        )
      ) {
        return {x, y};
      }
    }
  }
}

/** Centres for `tableCount` equal tables, in reading order, as a block centred below `plan`. */
export function arrangeTables(
  plan: FloorPlan,
  form: TableForm,
  tableCount: number,
): Point[] {
  const {width, height} = getFootprint({...form, x: 0, y: 0, rotation: 0});
  const columnPitch = roundUpToGrid(width + AISLE_WIDTH);
  const rowPitch = roundUpToGrid(height + AISLE_WIDTH);
  const idealColumnCount = Math.round(
    Math.sqrt((tableCount * BLOCK_ASPECT_RATIO * rowPitch) / columnPitch),
  );
  const columnCount = Math.max(1, Math.min(tableCount, idealColumnCount));
  const bounds = getFootprintBounds(getPlanItems(plan).map(getFootprint));
  const firstX = snapToGrid(
    bounds.x + (bounds.width - (columnCount - 1) * columnPitch) / 2,
  );
  const firstY = roundUpToGrid(
    bounds.y + bounds.height + AISLE_WIDTH + height / 2,
  );
  return Array.from({length: tableCount}, (_, index) => ({
    x: firstX + (index % columnCount) * columnPitch,
    y: firstY + Math.floor(index / columnCount) * rowPitch,
  }));
}

/** A, B, …, Z, AA, AB, … */
function formatRowLetters(index: number): string {
  const prefix =
    index < ALPHABET_LENGTH
      ? ''
      : formatRowLetters(Math.floor(index / ALPHABET_LENGTH) - 1);
  return (
    prefix + String.fromCharCode('A'.charCodeAt(0) + (index % ALPHABET_LENGTH))
  );
}

/** The first `labelCount` of "Table 1", "Table 2", … (or "Row A", …) that `plan` does not use. */
export function buildTableLabels(
  plan: FloorPlan,
  shape: TableShape,
  labelCount: number,
): string[] {
  const usedLabels = new Set(
    plan.tables.map(table => table.label.toLowerCase()),
  );
  const labels: string[] = [];
  for (let index = 0; labels.length < labelCount; index++) {
    const label =
      shape === 'row' ? `Row ${formatRowLetters(index)}` : `Table ${index + 1}`;
    if (!usedLabels.has(label.toLowerCase())) {
      labels.push(label);
    }
  }
  return labels;
}
