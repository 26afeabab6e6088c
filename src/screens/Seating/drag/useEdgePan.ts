import {
  MAX_COORDINATE,
  type Bounds,
  type Point,
  type Size,
} from '@foyer/domain/seating';
import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import type {Camera} from '../canvas/camera';
import type {CameraControls} from '../canvas/useCamera';
import type {DragController} from './useDragController';

const EDGE_SIZE = 44;
const MAX_SPEED_PER_MS = 0.6;
/** A drag from the drawer crosses the bottom edge, which must not pan. */
const EDGE_PAN_DELAY_MS = 200;
const UNLIMITED_BOUNDS = {
  x: -MAX_COORDINATE,
  y: -MAX_COORDINATE,
  width: 2 * MAX_COORDINATE,
  height: 2 * MAX_COORDINATE,
};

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
function getEdgePanVelocity(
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

/** Pans the camera while a drag rests near an edge of the viewport. */
export function useEdgePan(
  {camera, viewport, panBy}: CameraControls,
  {scene, subject, pointer, moveDrag}: DragController,
  isDragging: boolean,
): void {
  const edgeDurationMs = useSharedValue(0);
  const panAtEdge = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const current = subject.get();
      const elapsedMs = timeSincePreviousFrame ?? 0;
      const bounds =
        current && 'itemId' in current ? UNLIMITED_BOUNDS : scene.get().bounds;
      const velocity = getEdgePanVelocity(
        pointer.get(),
        viewport.get(),
        camera.get(),
        bounds,
      );
      edgeDurationMs.set(
        current && (velocity.x || velocity.y)
          ? edgeDurationMs.get() + elapsedMs
          : 0,
      );
      if (edgeDurationMs.get() > EDGE_PAN_DELAY_MS) {
        panBy(velocity.x * elapsedMs, velocity.y * elapsedMs);
        moveDrag(pointer.get());
      }
    },
    [
      subject,
      scene,
      pointer,
      viewport,
      camera,
      edgeDurationMs,
      panBy,
      moveDrag,
    ],
  );
  const frameCallback = useFrameCallback(panAtEdge, false);
  useEffect(
    () => frameCallback.setActive(isDragging),
    [frameCallback, isDragging],
  );
}
