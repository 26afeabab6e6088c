// Functions marked 'worklet' also run on the app's UI thread during a drag. A worklet captures
// its callees by value, so each is declared after the functions that it calls.

export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
/** An axis-aligned rectangle whose `x` and `y` are its top left corner. */
export type Bounds = Point & Size;
/** A centre and a clockwise rotation in degrees. */
export type Pose = Point & {rotation: number};
/** A rotated rectangle or, with `isRound`, a circle of diameter `width`. */
export type Footprint = Pose & Size & {isRound: boolean};

export const GRID_SIZE = 20;
/** Footprints that only touch do not overlap, whatever the floating-point error. */
const OVERLAP_TOLERANCE = 0.001;

export function snapToGrid(value: number): number {
  'worklet';
  // Adding 0 turns -0 into 0.
  return Math.round(value / GRID_SIZE) * GRID_SIZE + 0;
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

function rotatePoint({x, y}: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Converts `point` from the coordinates of an item at `pose` to plan coordinates. */
export function transformPoint(point: Point, pose: Pose): Point {
  'worklet';
  const rotated = rotatePoint(point, pose.rotation);
  return {x: pose.x + rotated.x, y: pose.y + rotated.y};
}

/** Zero when `point` is inside the footprint. */
export function getDistanceToFootprint(
  point: Point,
  footprint: Footprint,
): number {
  'worklet';
  if (footprint.isRound) {
    return Math.max(0, getDistance(point, footprint) - footprint.width / 2);
  }
  const local = rotatePoint(
    {x: point.x - footprint.x, y: point.y - footprint.y},
    -footprint.rotation,
  );
  return Math.hypot(
    Math.max(0, Math.abs(local.x) - footprint.width / 2),
    Math.max(0, Math.abs(local.y) - footprint.height / 2),
  );
}

/** Half the footprint's extent along the axis at `degrees`. */
function getHalfExtent(footprint: Footprint, degrees: number): number {
  'worklet';
  if (footprint.isRound) {
    return footprint.width / 2;
  }
  const axis = rotatePoint({x: 1, y: 0}, degrees - footprint.rotation);
  return (
    (Math.abs(axis.x) * footprint.width + Math.abs(axis.y) * footprint.height) /
    2
  );
}

export function areFootprintsOverlapping(
  first: Footprint,
  second: Footprint,
): boolean {
  'worklet';
  const maxReach =
    (first.width + first.height + second.width + second.height) / 2;
  if (
    Math.abs(first.x - second.x) > maxReach ||
    Math.abs(first.y - second.y) > maxReach
  ) {
    return false;
  }
  if (first.isRound || second.isRound) {
    const circle = first.isRound ? first : second;
    return (
      getDistanceToFootprint(circle, first.isRound ? second : first) <
      circle.width / 2 - OVERLAP_TOLERANCE
    );
  }
  // Separating axis theorem.
  return [
    first.rotation,
    first.rotation + 90,
    second.rotation,
    second.rotation + 90,
  ].every(degrees => {
    const separation = Math.abs(
      rotatePoint({x: second.x - first.x, y: second.y - first.y}, -degrees).x,
    );
    return (
      separation <
      getHalfExtent(first, degrees) +
        getHalfExtent(second, degrees) -
        OVERLAP_TOLERANCE
    );
  });
}

/** The smallest rectangle around `footprints`, grown by `margin` on each side. */
export function getFootprintBounds(
  footprints: readonly Footprint[],
  margin = 0,
): Bounds {
  const xCoordinates = footprints.flatMap(item => [
    item.x - getHalfExtent(item, 0),
    item.x + getHalfExtent(item, 0),
  ]);
  const yCoordinates = footprints.flatMap(item => [
    item.y - getHalfExtent(item, 90),
    item.y + getHalfExtent(item, 90),
  ]);
  if (footprints.length === 0) {
    return {x: 0, y: 0, width: 2 * margin, height: 2 * margin};
  }
  const x = Math.min(...xCoordinates) - margin;
  const y = Math.min(...yCoordinates) - margin;
  return {
    x,
    y,
    width: Math.max(...xCoordinates) + margin - x,
    height: Math.max(...yCoordinates) + margin - y,
  };
}

export function convertToFootprint({x, y, width, height}: Bounds): Footprint {
  return {
    x: x + width / 2,
    y: y + height / 2,
    width,
    height,
    rotation: 0,
    isRound: false,
  };
}
