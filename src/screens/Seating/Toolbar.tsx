import {TABLE_SHAPES, type TableShape} from '@foyer/domain/model';
import {getFootprint, type FloorPlan} from '@foyer/domain/seating';
import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Menu from 'lucide-react-native/icons/menu';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Scan from 'lucide-react-native/icons/scan';
import {View} from 'react-native';
import {
  createThemedStyles,
  Icon,
  IconButton,
  Text,
  Touchable,
  useIsCompact,
  useTheme,
} from '../../components';
import {DragSource} from './drag/DragSource';
import type {DragController} from './drag/useDragController';
import {buildTableFields, SHAPE_NAMES} from './editing/newItems';

export const TOOLBAR_HEIGHT = 56;

const SHAPE_ICONS = {round: Circle, long: RectangleHorizontal, row: Ellipsis};

type Props = {
  plan: FloorPlan;
  controller: DragController;
  hasPalette: boolean;
  onAddTable: (shape: TableShape) => void;
  onFit: () => void;
  onOpenMenu: () => void;
};

/** Floats over the bottom of the plan. A shape of the palette can be dragged onto the plan or tapped. */
export function Toolbar({
  plan,
  controller,
  hasPalette,
  onAddTable,
  onFit,
  onOpenMenu,
}: Props) {
  const {sizes} = useTheme();
  const styles = useStyles();
  const hasIcons = !useIsCompact();
  return (
    <View style={styles.toolbar}>
      <IconButton icon={Scan} label="Show the whole plan" onPress={onFit} />
      {hasPalette && (
        <View style={styles.palette}>
          {TABLE_SHAPES.map(shape => (
            <DragSource
              key={shape}
              testID={`palette-${shape}`}
              controller={controller}
              subject={{
                itemId: '',
                newShape: shape,
                footprint: getFootprint(buildTableFields(plan, shape)),
                pointerOffset: {x: 0, y: 0},
              }}>
              {runUnlessDragged => (
                <Touchable
                  aria-label={`Add a ${SHAPE_NAMES[shape].singular}`}
                  onPress={() => runUnlessDragged(() => onAddTable(shape))}
                  style={styles.shape}>
                  {hasIcons && (
                    <Icon icon={SHAPE_ICONS[shape]} size={sizes.iconSmall} />
                  )}
                  <Text variant="label" maxFontSizeMultiplier={1.15}>
                    {SHAPE_NAMES[shape].short}
                  </Text>
                </Touchable>
              )}
            </DragSource>
          ))}
        </View>
      )}
      <IconButton
        icon={Menu}
        label="More seating actions"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    toolbar: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      bottom: spacing.md,
      flexDirection: 'row',
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    palette: {
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colours.surfaceRaised,
      boxShadow: shadows.floating,
    },
    shape: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
  }),
);
