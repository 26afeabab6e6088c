import type {Point} from '@foyer/domain/seating';
import {
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {convertToPlanPoint} from '../canvas/camera';
import type {CameraControls} from '../canvas/useCamera';
import {LONG_PRESS_DURATION_MS} from './DragSource';
import {findItemAt, findOccupantAt, type Scene} from './dropTargets';
import type {DragController, DragSubject} from './useDragController';

/** Below this scale items are smaller than a finger, so a swipe pans and only a long press drags. */
export const MIN_DIRECT_TOUCH_SCALE = 0.5;
const MAX_TAP_DISTANCE = 8;

function findDragSubject(
  scene: Scene,
  point: Point,
  scale: number,
): DragSubject | null {
  'worklet';
  const item = findItemAt(scene, point, scale);
  if (!item) {
    return null;
  }
  const guestId = findOccupantAt(item, point);
  if (guestId) {
    return {
      guestId,
      partySize: item.seats.filter(id => id === guestId).length,
      isSeated: true,
      isFromPlan: true,
    };
  }
  const {footprint} = item;
  return {
    itemId: item.id,
    newShape: null,
    footprint,
    pointerOffset: {x: point.x - footprint.x, y: point.y - footprint.y},
  };
}

type Options = {
  isEditable: boolean;
  onTap: (planPoint: Point, scale: number) => void;
};

/** One finger drags what it touched or pans the floor; two fingers pan and pinch. */
export function useCanvasGesture(
  cameraControls: CameraControls,
  controller: DragController,
  {isEditable, onTap}: Options,
) {
  const {camera, panBy, pinchGesture} = cameraControls;
  const {scene, subject, startDrag, moveDrag, endDrag} = controller;
  const touchStart = useSharedValue({x: 0, y: 0, time: 0});
  const handleTap = useLatestCallback(onTap);

  const panGesture = usePanGesture({
    testID: 'plan-pan',
    averageTouches: true,
    minDistance: MAX_TAP_DISTANCE,
    onBegin: ({x, y}) => {
      'worklet';
      touchStart.set({x, y, time: Date.now()});
      // A drag from the drawer never ends if another phone's change removes its row.
      if (subject.get()) {
        endDrag(true);
      }
    },
    onActivate: event => {
      'worklet';
      const {scale} = camera.get();
      const isLongPress =
        Date.now() - touchStart.get().time >= LONG_PRESS_DURATION_MS;
      if (
        isEditable &&
        event.numberOfPointers === 1 &&
        (scale >= MIN_DIRECT_TOUCH_SCALE || isLongPress)
      ) {
        const touched = findDragSubject(
          scene.get(),
          convertToPlanPoint(touchStart.get(), camera.get()),
          scale,
        );
        if (touched) {
          startDrag(touched, {x: event.x, y: event.y});
        }
      }
    },
    onUpdate: event => {
      'worklet';
      if (!subject.get()) {
        panBy(event.changeX, event.changeY);
      } else if (event.numberOfPointers > 1) {
        endDrag(true);
      } else {
        moveDrag({x: event.x, y: event.y});
      }
    },
    onDeactivate: event => {
      'worklet';
      endDrag(event.canceled);
    },
  });

  const tapGesture = useTapGesture({
    testID: 'plan-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      scheduleOnRN(
        handleTap,
        convertToPlanPoint(event, camera.get()),
        camera.get().scale,
      );
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(panGesture, pinchGesture),
    tapGesture,
  );
}
