import {
  areFootprintsOverlapping,
  clearSeats,
  getDistance,
  getDistanceToFootprint,
  getFootprint,
  getPlanBounds,
  getSeatPositions,
  hasCircularSeats,
  SEAT_RADIUS,
  selectPartySeats,
  type Bounds,
  type FloorPlan,
  type Footprint,
  type Point,
  type Seats,
} from '@foyer/domain/seating';

/** In points: how far outside an item a finger still hits it, at any zoom. */
const TOUCH_TOLERANCE = 12;
const SEAT_HIT_RADIUS = SEAT_RADIUS + 3;

/** A table or, with no seats, a landmark. */
export type SceneItem = {
  id: string;
  footprint: Footprint;
  seats: Seats;
  seatPositions: Point[];
  isCircular: boolean;
};

/** The precomputed geometry that the UI thread hit-tests during a drag. */
export type Scene = {items: SceneItem[]; bounds: Bounds};

export type DraggedParty = {
  guestId: string;
  partySize: number;
  isSeated: boolean;
};

export type SeatTarget = {
  tableId: string;
  seatIndex: number;
  swapGuestId: string | null;
  /** The seats that the party would take; null when it does not fit. */
  seatIndexes: number[] | null;
  highlightedPoints: Point[];
};

export function buildScene(plan: FloorPlan): Scene {
  const tables = plan.tables.map(table => ({
    id: table.id,
    footprint: getFootprint(table),
    seats: table.seats,
    seatPositions: getSeatPositions(table),
    isCircular: hasCircularSeats(table),
  }));
  const landmarks = plan.landmarks.map(landmark => ({
    id: landmark.id,
    footprint: getFootprint(landmark),
    seats: [],
    seatPositions: [],
    isCircular: false,
  }));
  return {items: [...tables, ...landmarks], bounds: getPlanBounds(plan)};
}

export function findItemAt(
  scene: Scene,
  point: Point,
  scale: number,
): SceneItem | null {
  'worklet';
  let nearestItem: SceneItem | null = null;
  let nearestDistance = TOUCH_TOLERANCE / scale;
  for (const item of scene.items) {
    const {x, y, width, height} = item.footprint;
    const maxDistance = (width + height) / 2 + nearestDistance;
    const isNearby =
      Math.abs(point.x - x) < maxDistance &&
      Math.abs(point.y - y) < maxDistance;
    const distance = isNearby
      ? getDistanceToFootprint(point, item.footprint)
      : Infinity;
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

/** The guest on the seat directly under `point`. */
export function findOccupantAt(item: SceneItem, point: Point): string | null {
  'worklet';
  return (
    item.seats[
      item.seatPositions.findIndex(
        position => getDistance(position, point) <= SEAT_HIT_RADIUS,
      )
    ] ?? null
  );
}

/** The index of the nearest free seat or, at a full table, of the nearest seat. */
function findNearestSeatIndex(
  item: SceneItem,
  seats: Seats,
  point: Point,
): number {
  'worklet';
  const isFull = !seats.includes(null);
  const distances = item.seatPositions.map((position, index) =>
    isFull || seats[index] === null ? getDistance(position, point) : Infinity,
  );
  return distances.indexOf(Math.min(...distances));
}

/** Where `party` would sit if dropped at `point`. Only a seated party swaps; any other drop takes the nearest free seat. */
export function findSeatTarget(
  scene: Scene,
  party: DraggedParty,
  point: Point,
  scale: number,
): SeatTarget | null {
  'worklet';
  const item = findItemAt(scene, point, scale);
  if (!item || item.seats.length === 0) {
    return null;
  }
  const occupantId = findOccupantAt(item, point);
  const swapGuestId =
    party.isSeated && occupantId !== party.guestId ? occupantId : null;
  const seats = clearSeats(item.seats, [party.guestId, swapGuestId]);
  const seatIndex = findNearestSeatIndex(item, seats, point);
  if (item.seats[seatIndex] === party.guestId) {
    return null;
  }
  const seatIndexes = selectPartySeats(
    seats,
    item.isCircular,
    seatIndex,
    party.partySize,
  );
  const highlightedPoints = item.seatPositions.filter((_, index) =>
    (seatIndexes ?? [seatIndex]).includes(index),
  );
  return {
    tableId: item.id,
    seatIndex,
    swapGuestId,
    seatIndexes,
    highlightedPoints,
  };
}

export function isSameTarget(
  first: SeatTarget | null,
  second: SeatTarget | null,
): boolean {
  'worklet';
  return JSON.stringify(first) === JSON.stringify(second);
}

export function hasCollision(
  scene: Scene,
  itemId: string,
  footprint: Footprint,
): boolean {
  'worklet';
  return scene.items.some(
    item =>
      item.id !== itemId && areFootprintsOverlapping(footprint, item.footprint),
  );
}
