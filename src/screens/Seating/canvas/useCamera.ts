import type {Bounds, Point, Size} from '@foyer/domain/seating';
import {useMemo, useRef} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import {usePinchGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {durationsMs} from '../../../theme';
import {convertToPlanPoint, fitCamera, zoomCamera, type Camera} from './camera';

export type CameraControls = ReturnType<typeof useCamera>;

/** `bottomInset` is the height of controls that float over the viewport; a fitted plan stays above them. */
export function useCamera(getInitialBounds: () => Bounds, bottomInset = 0) {
  const camera = useSharedValue<Camera>({x: 0, y: 0, scale: 1});
  const viewport = useSharedValue<Size>({width: 0, height: 0});
  /** The viewport's top left corner in the root view, for drags that start outside it. */
  const viewportOrigin = useSharedValue<Point>({x: 0, y: 0});
  const viewportRef = useRef<View>(null);
  const visibleSizeRef = useRef<Size | null>(null);

  const handleLayout = useLatestCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      if (layout.height === 0) {
        return;
      }
      const visibleSize = {
        width: layout.width,
        height: layout.height - bottomInset,
      };
      if (visibleSizeRef.current?.width !== layout.width) {
        camera.set(fitCamera(getInitialBounds(), visibleSize));
      }
      visibleSizeRef.current = visibleSize;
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
        camera.set({x: current.x + x, y: current.y + y, scale: current.scale});
      },
      showBounds(bounds: Bounds) {
        if (visibleSizeRef.current) {
          camera.set(
            withTiming(fitCamera(bounds, visibleSizeRef.current), {
              duration: durationsMs.medium,
            }),
          );
        }
      },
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
    [camera, viewport, viewportOrigin, handleLayout],
  );
  return {...controls, pinchGesture};
}
