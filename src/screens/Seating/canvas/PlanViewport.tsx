import {memo, useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  type useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../../theme';
import {getRenderWindow, type RenderWindow} from './camera';
import type {PlanContent} from './PlanDrawing';
import {PlanSvg} from './PlanSvg';
import type {CameraControls} from './useCamera';

type LayerProps = PlanContent & Pick<CameraControls, 'camera' | 'viewport'>;

/** Positioned in plan coordinates, so a redraw and a camera move never have to happen in the same frame. */
const PlanLayer = memo(function PlanLayerView({
  camera,
  viewport,
  ...content
}: LayerProps) {
  const styles = useStyles();
  const [renderWindow, setRenderWindow] = useState<RenderWindow | null>(null);
  useAnimatedReaction(
    () =>
      viewport.get().width > 0
        ? getRenderWindow(camera.get(), viewport.get())
        : null,
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous)) {
        scheduleOnRN(setRenderWindow, next);
      }
    },
  );
  if (!renderWindow) {
    return null;
  }
  const {x, y, width, height, scale} = renderWindow;
  const transform = [{translateX: x}, {translateY: y}, {scale: 1 / scale}];
  return (
    <View
      style={[
        styles.layer,
        {width: width * scale, height: height * scale, transform},
      ]}>
      <PlanSvg {...content} renderWindow={renderWindow} hasGrid />
    </View>
  );
});

type Props = PlanContent & {
  cameraControls: CameraControls;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  label: ComponentProps<typeof View>['aria-label'];
  /** Views positioned in plan coordinates, above the plan. */
  children?: ReactNode;
};

export function PlanViewport({
  cameraControls,
  gesture,
  label,
  children,
  ...content
}: Props) {
  const styles = useStyles();
  const {camera, viewport, viewportRef, handleLayout} = cameraControls;
  const cameraStyle = useAnimatedStyle(() => {
    const {x, y, scale} = camera.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <View
      ref={viewportRef}
      testID="plan-viewport"
      onLayout={handleLayout}
      collapsable={false}
      style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <Animated.View
            testID="plan-camera"
            style={[StyleSheet.absoluteFill, styles.layer, cameraStyle]}>
            <PlanLayer {...content} camera={camera} viewport={viewport} />
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) => ({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colours.canvas},
  layer: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
}));
