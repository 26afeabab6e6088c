import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import type {DragController, DragSubject} from './useDragController';

export const LONG_PRESS_DURATION_MS = 250;
/** Shorter than a scroll view's own threshold, so that the drag wins. */
const ACTIVATION_DISTANCE = 4;

type Props = {
  controller: DragController;
  subject: DragSubject;
  /** For a source inside a scrolling list, which an immediate drag would block. */
  needsLongPress?: boolean;
  isEnabled?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  /** A button among the children calls `runUnlessDragged`, since the release of a drag can also press it. */
  children: (runUnlessDragged: (action: () => void) => void) => ReactNode;
};

/** Starts a drag from outside the viewport. */
export function DragSource({
  controller,
  subject,
  needsLongPress,
  isEnabled = true,
  testID,
  style,
  children,
}: Props) {
  const {viewportOrigin, startDrag, moveDrag, endDrag} = controller;
  // A pan's translation omits its activation distance, so only absolute coordinates are exact.
  const getViewportPoint = ({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number;
    absoluteY: number;
  }) => {
    'worklet';
    return {
      x: absoluteX - viewportOrigin.get().x,
      y: absoluteY - viewportOrigin.get().y,
    };
  };
  const hasDragged = useSharedValue(false);
  function runUnlessDragged(action: () => void) {
    if (!hasDragged.get()) {
      action();
    }
    hasDragged.set(false);
  }
  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    maxPointers: 1,
    // On iOS, 0 would activate on touch-down instead of disabling the long press.
    activateAfterLongPress: needsLongPress ? LONG_PRESS_DURATION_MS : undefined,
    minDistance: needsLongPress ? undefined : ACTIVATION_DISTANCE,
    onBegin: () => {
      'worklet';
      hasDragged.set(false);
    },
    onActivate: event => {
      'worklet';
      hasDragged.set(true);
      startDrag(subject, getViewportPoint(event));
    },
    onUpdate: event => {
      'worklet';
      moveDrag(getViewportPoint(event));
    },
    onDeactivate: event => {
      'worklet';
      endDrag(event.canceled);
    },
  });
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={needsLongPress ? 'pan-y' : 'none'}>
      <View testID={testID} collapsable={false} style={style}>
        {children(runUnlessDragged)}
      </View>
    </GestureDetector>
  );
}
