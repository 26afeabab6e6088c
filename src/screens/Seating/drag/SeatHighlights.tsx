import {SEAT_RADIUS} from '@foyer/domain/seating';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createThemedStyles, useTheme} from '../../../components';
import type {CameraControls} from '../canvas/useCamera';
import type {DragController} from './useDragController';

const RING_RADIUS = SEAT_RADIUS + 3;
/** A ring never appears smaller than it does at this zoom. */
const MIN_RING_SCALE = 0.4;

type Props = Pick<DragController, 'seatTarget'> &
  Pick<CameraControls, 'camera'>;

function SeatRing({seatTarget, camera, index}: Props & {index: number}) {
  const {brandText, dangerText} = useTheme().colours;
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => {
    const target = seatTarget.get();
    const point = target?.highlightedPoints[index];
    return {
      opacity: point ? 1 : 0,
      borderColor: target?.seatIndexes ? brandText : dangerText,
      transform: [
        {translateX: point?.x ?? 0},
        {translateY: point?.y ?? 0},
        {scale: Math.max(1, MIN_RING_SCALE / camera.get().scale)},
      ],
    };
  });
  return (
    <Animated.View testID="seat-highlight" style={[styles.ring, ringStyle]} />
  );
}

/** Rings over the seats that a dragged party would take. */
export function SeatHighlights({
  partySize,
  ...ringProps
}: Props & {partySize: number}) {
  return Array.from({length: partySize}, (_, index) => (
    <SeatRing key={index} index={index} {...ringProps} />
  ));
}

const useStyles = createThemedStyles(({radii}) => ({
  ring: {
    position: 'absolute',
    left: -RING_RADIUS,
    top: -RING_RADIUS,
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderWidth: 3,
    borderRadius: radii.full,
  },
}));
