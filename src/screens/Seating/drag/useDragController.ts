import type {TableShape} from '@foyer/domain/model';
import {snapToGrid, type Footprint, type Point} from '@foyer/domain/seating';
import {useEffect, useMemo, useState} from 'react';
import {useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import {useDevice} from '../../../services';
import {durationsMs} from '../../../theme';
import {convertToPlanPoint} from '../canvas/camera';
import type {CameraControls} from '../canvas/useCamera';
import {
  findSeatTarget,
  hasCollision,
  isSameTarget,
  type DraggedParty,
  type Scene,
  type SeatTarget,
} from './dropTargets';

/** An existing table or landmark or, with `newShape`, a table from the palette. */
export type DraggedItem = {
  itemId: string;
  newShape: TableShape | null;
  footprint: Footprint;
  pointerOffset: Point;
};
/** Only a party that was picked up from the plan is unseated by a drop on the drawer. */
export type DragSubject = (DraggedParty & {isFromPlan: boolean}) | DraggedItem;
export type DragController = ReturnType<typeof useDragController>['controller'];

type DropHandlers = {
  onDropOnSeat: (guestId: string, target: SeatTarget) => void;
  onDropOnDrawer: (guestId: string) => void;
  onDropItem: (item: DraggedItem, position: Point) => void;
};

/** Tracks a drag in shared values. React hears of its start and its end only. Pointers are in viewport coordinates. */
export function useDragController(
  planScene: Scene,
  {camera, viewport, viewportOrigin}: CameraControls,
  handlers: DropHandlers,
) {
  const {haptics} = useDevice();
  const [activeSubject, setActiveSubject] = useState<DragSubject | null>(null);
  const scene = useSharedValue(planScene);
  const subject = useSharedValue<DragSubject | null>(null);
  const pointer = useSharedValue<Point>({x: 0, y: 0});
  const seatTarget = useSharedValue<SeatTarget | null>(null);
  const itemPosition = useSharedValue<Point>({x: 0, y: 0});
  const isColliding = useSharedValue(false);
  useEffect(() => scene.set(planScene), [scene, planScene]);

  const handleStart = useLatestCallback((startedSubject: DragSubject) => {
    haptics.trigger('selection');
    setActiveSubject(startedSubject);
  });
  const handlePartyEnd = useLatestCallback(
    (party: DraggedParty, target: SeatTarget | 'drawer' | null) => {
      setActiveSubject(null);
      if (target === 'drawer') {
        handlers.onDropOnDrawer(party.guestId);
      } else if (target) {
        handlers.onDropOnSeat(party.guestId, target);
      }
    },
  );
  const handleItemEnd = useLatestCallback(
    (item: DraggedItem, position: Point | null) => {
      setActiveSubject(null);
      if (position) {
        handlers.onDropItem(item, position);
      }
    },
  );

  const controller = useMemo(() => {
    const moveDrag = (point: Point) => {
      'worklet';
      const current = subject.get();
      const planPoint = convertToPlanPoint(point, camera.get());
      pointer.set(point);
      if (current && 'itemId' in current) {
        const position = {
          x: snapToGrid(planPoint.x - current.pointerOffset.x),
          y: snapToGrid(planPoint.y - current.pointerOffset.y),
        };
        itemPosition.set(position);
        isColliding.set(
          hasCollision(scene.get(), current.itemId, {
            ...current.footprint,
            ...position,
          }),
        );
      } else if (current) {
        const isOverPlan = point.y <= viewport.get().height;
        const target = isOverPlan
          ? findSeatTarget(scene.get(), current, planPoint, camera.get().scale)
          : null;
        if (!isSameTarget(target, seatTarget.get())) {
          seatTarget.set(target);
        }
      }
    };

    const startDrag = (startedSubject: DragSubject, point: Point) => {
      'worklet';
      subject.set(startedSubject);
      moveDrag(point);
      scheduleOnRN(handleStart, startedSubject);
    };

    const endItemDrag = (item: DraggedItem, isAccepted: boolean) => {
      'worklet';
      if (isAccepted || item.newShape) {
        scheduleOnRN(
          handleItemEnd,
          item,
          isAccepted ? itemPosition.get() : null,
        );
        return;
      }
      const origin = {x: item.footprint.x, y: item.footprint.y};
      itemPosition.set(
        withSpring(origin, {duration: durationsMs.medium}, isFinished => {
          if (isFinished && !subject.get()) {
            scheduleOnRN(handleItemEnd, item, null);
          }
        }),
      );
    };

    const endDrag = (isCancelled: boolean) => {
      'worklet';
      const current = subject.get();
      subject.set(null);
      const isOverDrawer = pointer.get().y > viewport.get().height;
      if (current && 'itemId' in current) {
        endItemDrag(
          current,
          !isCancelled && !isOverDrawer && !isColliding.get(),
        );
      } else if (current) {
        const target =
          isOverDrawer && current.isFromPlan ? 'drawer' : seatTarget.get();
        scheduleOnRN(handlePartyEnd, current, isCancelled ? null : target);
      }

      seatTarget.set(null);
    };

    return {
      scene,
      subject,
      pointer,
      seatTarget,
      itemPosition,
      isColliding,
      viewport,
      viewportOrigin,
      startDrag,
      moveDrag,
      endDrag,
    };
  }, [
    camera,
    viewport,
    viewportOrigin,
    scene,
    subject,
    pointer,
    seatTarget,
    itemPosition,
    isColliding,
    handleStart,
    handlePartyEnd,
    handleItemEnd,
  ]);

  return {controller, activeSubject};
}
