import type {Bounds, Point, Size} from '@foyer/domain/seating';
import {useMemo, useRef} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import {usePinchGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {durationsMs} from '../../../theme';
import {convertToPlanPoint, fitCamera, zoomCamera, type Camera} from './camera';

/** A smaller change of the viewport's height, such as a bar that closes after a drop, leaves the plan still. */
const MIN_REFIT_HEIGHT_CHANGE = 56;

export type CameraControls = ReturnType<typeof useCamera>;

/**
 * Keeps the last shown bounds in view as the viewport resizes, until the user pans or zooms.
 * `bottomInset` is the height of controls that float over the viewport; fitted bounds stay above them.
 */
export function useCamera(
  getInitialBounds: (visibleSize: Size) => Bounds,
  bottomInset = 0,
) {
  const camera = useSharedValue<Camera>({x: 0, y: 0, scale: 1});
  const viewport = useSharedValue<Size>({width: 0, height: 0});
  /** The viewport's top left corner in the root view, for drags that start outside it. */
  const viewportOrigin = useSharedValue<Point>({x: 0, y: 0});
  const isMovedByUser = useSharedValue(false);
  const viewportRef = useRef<View>(null);
  const visibleSizeRef = useRef<Size | null>(null);
  const lastFitRef = useRef<{bounds: Bounds; size: Size} | null>(null);

  const showBounds = useLatestCallback(
    (bounds: Bounds, isAnimated: boolean = true) => {
      const size = visibleSizeRef.current;
      if (size) {
        const target = fitCamera(bounds, size);
        lastFitRef.current = {bounds, size};
        isMovedByUser.set(false);
        camera.set(
          isAnimated
            ? withTiming(target, {duration: durationsMs.medium})
            : target,
        );
      }
    },
  );

  const handleLayout = useLatestCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      if (layout.height === 0) {
        return;
      }
      const size = {width: layout.width, height: layout.height - bottomInset};
      const lastFit = lastFitRef.current;
      visibleSizeRef.current = size;
      if (lastFit?.size.width !== size.width) {
        showBounds(getInitialBounds(size), false);
      } else if (
        !isMovedByUser.get() &&
        Math.abs(size.height - lastFit.size.height) >= MIN_REFIT_HEIGHT_CHANGE
      ) {
        showBounds(lastFit.bounds);
      }
      viewport.set({width: layout.width, height: layout.height});
      viewportRef.current?.measure((_x, _y, _width, _height, x, y) =>
        viewportOrigin.set({x, y}),
      );
    },
  );

  const pinchGesture = usePinchGesture({
    testID: 'plan-pinch',
    onUpdate: event => {
      'worklet';
      isMovedByUser.set(true);
      camera.set(
        zoomCamera(camera.get(), event.scaleChange, {
          x: event.focalX,
          y: event.focalY,
        }),
      );
    },
  });

  const controls = useMemo(
    () => ({
      camera,
      viewport,
      viewportOrigin,
      viewportRef,
      handleLayout,
      panBy: (x: number, y: number) => {
        'worklet';
        const current = camera.get();
        isMovedByUser.set(true);
        camera.set({x: current.x + x, y: current.y + y, scale: current.scale});
      },
      showBounds,
      getVisibleBounds(): Bounds {
        const {width = 0, height = 0} = visibleSizeRef.current ?? {};
        const current = camera.get();
        return {
          ...convertToPlanPoint({x: 0, y: 0}, current),
          width: width / current.scale,
          height: height / current.scale,
        };
      },
    }),
    [camera, viewport, viewportOrigin, isMovedByUser, handleLayout, showBounds],
  );
  return {...controls, pinchGesture};
}
