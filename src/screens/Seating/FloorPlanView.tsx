import {formatSeatLocation, type SeatLocation} from '@foyer/domain/model';
import {
  getFootprint,
  getFootprintBounds,
  getPlanBounds,
  type FloorPlan,
} from '@foyer/domain/seating';
import Scan from 'lucide-react-native/icons/scan';
import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {createThemedStyles, IconButton, useTheme} from '../../components';
import {fitCamera} from './canvas/camera';
import {MIN_SEAT_TEXT_SCALE} from './canvas/PlanDrawing';
import {PlanViewport} from './canvas/PlanViewport';
import {
  getNumberedSeatAppearance,
  type GetSeatAppearances,
} from './canvas/seatAppearance';
import {useCamera} from './canvas/useCamera';

const PLAN_MARGIN = 24;
/** Shows the highlighted table with its neighbours, at a scale that has seat numbers. */
const TABLE_MARGIN = 170;

type Props = FloorPlan & {highlightedSeat: SeatLocation | null};

/** A read-only plan with pan and pinch that fills its parent. It shows neither names nor which seats are taken. */
export function FloorPlanView({tables, landmarks, highlightedSeat}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const plan = useMemo(() => ({tables, landmarks}), [tables, landmarks]);
  const getBounds = () => getPlanBounds(plan, PLAN_MARGIN);
  const highlightedTable = tables.find(
    ({id}) => id === highlightedSeat?.tableId,
  );
  const cameraControls = useCamera(size =>
    highlightedTable && fitCamera(getBounds(), size).scale < MIN_SEAT_TEXT_SCALE
      ? getFootprintBounds([getFootprint(highlightedTable)], TABLE_MARGIN)
      : getBounds(),
  );
  const {panBy, pinchGesture, showBounds} = cameraControls;
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      panBy(event.changeX, event.changeY);
    },
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  const getSeatAppearances = useCallback<GetSeatAppearances>(
    table =>
      table.seats.map((_, seatIndex) => {
        const appearance = getNumberedSeatAppearance(theme, seatIndex);
        const {brand, brandText, onBrand} = theme.colours;
        const isHighlighted =
          table.id === highlightedSeat?.tableId &&
          highlightedSeat.seatIndexes.includes(seatIndex);
        return isHighlighted
          ? {
              ...appearance,
              fill: brand,
              stroke: brandText,
              textColour: onBrand,
              isEmphasized: true,
            }
          : appearance;
      }),
    [theme, highlightedSeat],
  );

  return (
    <View style={styles.container}>
      <PlanViewport
        plan={plan}
        getSeatAppearances={getSeatAppearances}
        highlightedTableId={highlightedSeat?.tableId}
        cameraControls={cameraControls}
        gesture={gesture}
        label={
          highlightedSeat
            ? `Floor plan showing ${formatSeatLocation(highlightedSeat)}`
            : 'Floor plan'
        }
      />
      <View style={styles.fitButton}>
        <IconButton
          icon={Scan}
          label="Show the whole plan"
          onPress={() => showBounds(getBounds())}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  container: {flex: 1},
  fitButton: {position: 'absolute', right: spacing.md, bottom: spacing.md},
}));
