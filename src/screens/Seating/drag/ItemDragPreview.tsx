import type {Landmark, SeatingTable} from '@foyer/domain/model';
import {getFootprint} from '@foyer/domain/seating';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createThemedStyles, useTheme} from '../../../components';
import {ItemPreview} from '../canvas/ItemPreview';
import type {GetSeatAppearances} from '../canvas/seatAppearance';
import type {DragController} from './useDragController';

const OUTLINE_PADDING = 4;

type Props = Pick<DragController, 'itemPosition' | 'isColliding'> & {
  item: SeatingTable | Landmark;
  getSeatAppearances: GetSeatAppearances;
};

/** A dragged table or landmark at its snapped position, outlined in red while it collides. */
export function ItemDragPreview({
  item,
  getSeatAppearances,
  itemPosition,
  isColliding,
}: Props) {
  const {colours, radii} = useTheme();
  const {brandText, brandTint, dangerText, dangerTint} = colours;
  const styles = useStyles();
  const footprint = getFootprint(item);
  const size =
    Math.hypot(footprint.width, footprint.height) + 2 * OUTLINE_PADDING;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: itemPosition.get().x - size / 2},
      {translateY: itemPosition.get().y - size / 2},
    ],
  }));
  const colourStyle = useAnimatedStyle(() => ({
    borderColor: isColliding.get() ? dangerText : brandText,
    backgroundColor: isColliding.get() ? dangerTint : brandTint,
    borderWidth: isColliding.get() ? 4 : 2,
  }));
  const outline = {
    width: footprint.width + 2 * OUTLINE_PADDING,
    height: footprint.height + 2 * OUTLINE_PADDING,
    borderRadius: footprint.isRound ? radii.full : radii.tile,
    transform: [{rotate: `${footprint.rotation}deg`}],
  };
  return (
    <Animated.View
      style={[styles.container, {width: size, height: size}, positionStyle]}>
      <Animated.View
        testID="item-drag-preview"
        style={[styles.outline, outline, colourStyle]}
      />
      <View>
        <ItemPreview item={item} getSeatAppearances={getSeatAppearances} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(() => ({
  container: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {position: 'absolute', opacity: 0.85},
}));
