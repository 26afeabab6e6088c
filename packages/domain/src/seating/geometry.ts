import type {Landmark, SeatingTable} from '../model';
import {
  getFootprintBounds,
  transformPoint,
  type Bounds,
  type Footprint,
  type Point,
  type Pose,
  type Size,
} from './footprint';

export const SEAT_RADIUS = 14;
const SEAT_PITCH = 35;
/** From a seat's centre to the edge of the table top. */
const SEAT_OFFSET = 19;
const MIN_SEAT_ORBIT_RADIUS = 60;
const LONG_TABLE_DEPTH = 42;
const MIN_LONG_TABLE_WIDTH = 84;
const ROW_LABEL_WIDTH = 56;

export type TableForm = Pick<
  SeatingTable,
  'shape' | 'seatCount' | 'isOneSided'
>;
export type FloorPlan = {
  tables: readonly SeatingTable[];
  landmarks: readonly Landmark[];
};

/** A table about its own centre, unrotated. `top` is the table top, or a row's label plate. */
type LocalGeometry = {size: Size; top: Point & Size; seats: Point[]};

function mapIndexes(
  count: number,
  getPoint: (index: number) => Point,
): Point[] {
  return Array.from({length: count}, (_, index) => getPoint(index));
}

function buildSeatLine(count: number, centre: Point): Point[] {
  return mapIndexes(count, index => ({
    x: centre.x + (index - (count - 1) / 2) * SEAT_PITCH,
    y: centre.y,
  }));
}

function getRoundGeometry(seatCount: number): LocalGeometry {
  const orbitRadius = Math.max(
    MIN_SEAT_ORBIT_RADIUS,
    (seatCount * SEAT_PITCH) / (2 * Math.PI),
  );
  const diameter = 2 * (orbitRadius + SEAT_RADIUS);
  const topDiameter = 2 * (orbitRadius - SEAT_OFFSET);
  return {
    size: {width: diameter, height: diameter},
    top: {x: 0, y: 0, width: topDiameter, height: topDiameter},
    seats: mapIndexes(seatCount, index =>
      transformPoint(
        {x: 0, y: -orbitRadius},
        {x: 0, y: 0, rotation: (360 * index) / seatCount},
      ),
    ),
  };
}

function getLongGeometry(
  seatCount: number,
  isOneSided: boolean,
): LocalGeometry {
  const upperCount = isOneSided ? seatCount : Math.ceil(seatCount / 2);
  const width = Math.max(MIN_LONG_TABLE_WIDTH, upperCount * SEAT_PITCH + 10);
  const seatBandDepth = SEAT_OFFSET + SEAT_RADIUS;
  const topY = isOneSided ? seatBandDepth / 2 : 0;
  const seatDistance = LONG_TABLE_DEPTH / 2 + SEAT_OFFSET;
  return {
    size: {
      width,
      height: LONG_TABLE_DEPTH + seatBandDepth * (isOneSided ? 1 : 2),
    },
    top: {x: 0, y: topY, width, height: LONG_TABLE_DEPTH},
    // Seats are numbered clockwise, so consecutive numbers are neighbours or face each other.
    seats: [
      ...buildSeatLine(upperCount, {x: 0, y: topY - seatDistance}),
      ...buildSeatLine(seatCount - upperCount, {
        x: 0,
        y: topY + seatDistance,
      }).reverse(),
    ],
  };
}

function getRowGeometry(seatCount: number): LocalGeometry {
  const seatsWidth = seatCount * SEAT_PITCH;
  return {
    size: {width: ROW_LABEL_WIDTH + seatsWidth, height: 2 * SEAT_RADIUS},
    top: {
      x: -seatsWidth / 2,
      y: 0,
      width: ROW_LABEL_WIDTH,
      height: 2 * SEAT_RADIUS,
    },
    seats: buildSeatLine(seatCount, {
      x: (ROW_LABEL_WIDTH + SEAT_PITCH - 2 * SEAT_RADIUS) / 2,
      y: 0,
    }),
  };
}

function getLocalGeometry({
  shape,
  seatCount,
  isOneSided = false,
}: TableForm): LocalGeometry {
  switch (shape) {
    case 'round':
      return getRoundGeometry(seatCount);
    case 'long':
      return getLongGeometry(seatCount, isOneSided);
    case 'row':
      return getRowGeometry(seatCount);
  }
}

/** Whether the last seat neighbours the first. */
export function hasCircularSeats({shape, isOneSided}: TableForm): boolean {
  return shape === 'round' || (shape === 'long' && !isOneSided);
}

/** Seat centres in plan coordinates, by seat index. */
export function getSeatPositions(table: TableForm & Pose): Point[] {
  return getLocalGeometry(table).seats.map(seat => transformPoint(seat, table));
}

/** The table top, or a row's label plate, in plan coordinates. The label belongs at its centre. */
export function getTableTop(table: TableForm & Pose): Footprint {
  const {top} = getLocalGeometry(table);
  return {
    ...top,
    ...transformPoint(top, table),
    rotation: table.rotation,
    isRound: table.shape === 'round',
  };
}

/** The floor that a table with its seats, or a landmark, occupies. */
export function getFootprint(item: Pose & (TableForm | Size)): Footprint {
  const {width, height} = 'shape' in item ? getLocalGeometry(item).size : item;
  const isRound = 'shape' in item && item.shape === 'round';
  return {
    x: item.x,
    y: item.y,
    rotation: item.rotation,
    width,
    height,
    isRound,
  };
}

export function getPlanItems(plan: FloorPlan): (SeatingTable | Landmark)[] {
  return [...plan.tables, ...plan.landmarks];
}

export function getPlanBounds(plan: FloorPlan, margin = 0): Bounds {
  return getFootprintBounds(getPlanItems(plan).map(getFootprint), margin);
}
