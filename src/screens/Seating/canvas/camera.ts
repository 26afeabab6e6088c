import type {Bounds, Point, Size} from '@foyer/domain/seating';

/** Maps the plan to the viewport: `viewportPoint = planPoint * scale + {x, y}`. */
export type Camera = Point & {scale: number};

/** The part of the plan that is drawn, and the scale that it is drawn at. */
export type RenderWindow = Bounds & {scale: number};

const MIN_SCALE = 0.03;
const MAX_SCALE = 2.5;
const MAX_FIT_SCALE = 1.1;
const RENDER_SCALE_STEP = 2 ** (1 / 3);
/** In points. A pan redraws the plan once per tile. */
const RENDER_TILE_SIZE = 160;

export function convertToPlanPoint(point: Point, camera: Camera): Point {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.scale,
    y: (point.y - camera.y) / camera.scale,
  };
}

/** Scales by `factor` about the viewport point `focus`. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor));
  const anchor = convertToPlanPoint(focus, camera);
  return {x: focus.x - anchor.x * scale, y: focus.y - anchor.y * scale, scale};
}

export function fitCamera(bounds: Bounds, viewport: Size): Camera {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(
      MAX_FIT_SCALE,
      viewport.width / bounds.width,
      viewport.height / bounds.height,
    ),
  );
  return {
    x: viewport.width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: viewport.height / 2 - (bounds.y + bounds.height / 2) * scale,
    scale,
  };
}

/**
 * A window that covers the viewport and changes only in steps. Android rasterizes an `Svg` into one
 * bitmap, so its size must follow the viewport and not the plan.
 */
export function getRenderWindow(camera: Camera, viewport: Size): RenderWindow {
  'worklet';
  const scale =
    RENDER_SCALE_STEP **
    Math.ceil(Math.log(camera.scale) / Math.log(RENDER_SCALE_STEP));
  const tileSize = RENDER_TILE_SIZE / scale;
  return {
    x: (Math.round(-camera.x / camera.scale / tileSize) - 1) * tileSize,
    y: (Math.round(-camera.y / camera.scale / tileSize) - 1) * tileSize,
    width: (viewport.width * RENDER_SCALE_STEP) / scale + 2 * tileSize,
    height: (viewport.height * RENDER_SCALE_STEP) / scale + 2 * tileSize,
    scale,
  };
}
