import type {TableShape} from '../model';
import {
  areFootprintsOverlapping,
  getFootprintBounds,
  GRID_SIZE,
  snapToGrid,
  transformPoint,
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
/** In degrees. The axes come first, so that a duplicate lines up with its original. */
const SEARCH_ANGLES = [0, 45, 22.5, 67.5].flatMap(offset =>
  [0, 90, 180, 270].map(angle => angle + offset),
);

function roundUpToGrid(value: number): number {
  return Math.ceil(value / GRID_SIZE) * GRID_SIZE;
}

/** A grid point near the centre of `footprint` at which it is clear of every item of `plan`. */
export function findFreePosition(plan: FloorPlan, footprint: Footprint): Point {
  const obstacles = getPlanItems(plan).map(getFootprint);
  const padded = {
    ...footprint,
    width: footprint.width + AISLE_WIDTH,
    height: footprint.height + AISLE_WIDTH,
  };
  for (let distance = 0; ; distance += GRID_SIZE) {
    for (const rotation of SEARCH_ANGLES) {
      const point = transformPoint(
        {x: distance, y: 0},
        {...footprint, rotation},
      );
      const x = snapToGrid(point.x);
      const y = snapToGrid(point.y);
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
