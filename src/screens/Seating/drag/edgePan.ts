import type {Bounds, Point, Size} from '@foyer/domain/seating';
import type {Camera} from '../canvas/camera';

const EDGE_SIZE = 44;
const MAX_SPEED_PER_MS = 0.6;

function getAxisVelocity(
  pointer: number,
  length: number,
  contentStart: number,
  contentEnd: number,
): number {
  'worklet';
  if (pointer < EDGE_SIZE && contentStart < EDGE_SIZE / 2) {
    return MAX_SPEED_PER_MS * Math.min(1, 1 - pointer / EDGE_SIZE);
  }
  if (pointer > length - EDGE_SIZE && contentEnd > length - EDGE_SIZE / 2) {
    return -MAX_SPEED_PER_MS * Math.min(1, 1 - (length - pointer) / EDGE_SIZE);
  }
  return 0;
}

/** The camera's velocity in points per millisecond. It is zero towards a side on which `bounds` is already visible. */
export function getEdgePanVelocity(
  pointer: Point,
  viewport: Size,
  camera: Camera,
  bounds: Bounds,
): Point {
  'worklet';
  if (pointer.y > viewport.height) {
    return {x: 0, y: 0};
  }
  const left = camera.x + bounds.x * camera.scale;
  const top = camera.y + bounds.y * camera.scale;
  return {
    x: getAxisVelocity(
      pointer.x,
      viewport.width,
      left,
      left + bounds.width * camera.scale,
    ),
    y: getAxisVelocity(
      pointer.y,
      viewport.height,
      top,
      top + bounds.height * camera.scale,
    ),
  };
}
