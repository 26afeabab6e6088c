import {formatSeatLocation, type SeatLocation} from '@foyer/domain/model';
import {getPlanBounds, type FloorPlan} from '@foyer/domain/seating';
import Scan from 'lucide-react-native/icons/scan';
import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {createThemedStyles, IconButton, useTheme} from '../../components';
import {PlanViewport} from './canvas/PlanViewport';
import {
  getNumberedSeatAppearance,
  type GetSeatAppearances,
} from './canvas/seatAppearance';
import {useCamera} from './canvas/useCamera';

const PLAN_MARGIN = 24;

type Props = FloorPlan & {highlightedSeat: SeatLocation | null};

/** A read-only plan with pan and pinch that fills its parent. It shows neither names nor which seats are taken. */
export function FloorPlanView({tables, landmarks, highlightedSeat}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const plan = useMemo(() => ({tables, landmarks}), [tables, landmarks]);
  const getBounds = () => getPlanBounds(plan, PLAN_MARGIN);
  const cameraControls = useCamera(getBounds);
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
        const {brand, brandText, brandTint, onBrand} = theme.colours;
        if (table.id !== highlightedSeat?.tableId) {
          return appearance;
        }
        return highlightedSeat.seatIndexes.includes(seatIndex)
          ? {
              ...appearance,
              fill: brand,
              stroke: brandText,
              textColour: onBrand,
              isEmphasized: true,
            }
          : {...appearance, fill: brandTint, stroke: brandText};
      }),
    [theme, highlightedSeat],
  );

  return (
    <View style={styles.container}>
      <PlanViewport
        plan={plan}
        getSeatAppearances={getSeatAppearances}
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
