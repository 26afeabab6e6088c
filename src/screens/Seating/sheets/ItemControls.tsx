import {
  MAX_SEAT_COUNT,
  type Landmark,
  type SeatingTable,
} from '@foyer/domain/model';
import {
  GRID_SIZE,
  MAX_LANDMARK_SIZE,
  MIN_LANDMARK_SIZE,
} from '@foyer/domain/seating';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import {
  IconButton,
  Row,
  Stack,
  Stepper,
  SwitchRow,
  Text,
} from '../../../components';
import type {LayoutActions} from '../editing/useLayoutActions';

const ROTATIONS = [
  {degrees: -15, icon: RotateCcw, label: 'Rotate 15° left'},
  {degrees: 15, icon: RotateCw, label: 'Rotate 15° right'},
  {degrees: 90, icon: RotateCwSquare, label: 'Rotate a quarter turn'},
];

type UpdateFields = (
  fields: Parameters<LayoutActions['updateItem']>[1],
) => void;

function TableControls({
  table,
  onUpdate,
}: {
  table: SeatingTable;
  onUpdate: UpdateFields;
}) {
  return (
    <>
      <Stepper
        label="Seats"
        value={table.seatCount}
        min={1}
        max={MAX_SEAT_COUNT}
        onChange={seatCount => onUpdate({seatCount})}
      />
      <SwitchRow
        label="Reserved"
        description="“Seat everyone” skips it"
        value={table.isReserved}
        onChange={isReserved => onUpdate({isReserved})}
      />
      {table.shape === 'long' && (
        <SwitchRow
          label="Seats on one side"
          description="For a head table"
          value={!!table.isOneSided}
          onChange={isOneSided => onUpdate({isOneSided})}
        />
      )}
    </>
  );
}

function LandmarkControls({
  landmark,
  onUpdate,
}: {
  landmark: Landmark;
  onUpdate: UpdateFields;
}) {
  return (['width', 'height'] as const).map(dimension => (
    <Stepper
      key={dimension}
      label={dimension === 'width' ? 'Width' : 'Depth'}
      description="In grid squares"
      value={Math.round(landmark[dimension] / GRID_SIZE)}
      min={MIN_LANDMARK_SIZE / GRID_SIZE}
      max={MAX_LANDMARK_SIZE / GRID_SIZE}
      onChange={cellCount => onUpdate({[dimension]: cellCount * GRID_SIZE})}
    />
  ));
}

export function ItemControls({
  item,
  onUpdate,
}: {
  item: SeatingTable | Landmark;
  onUpdate: UpdateFields;
}) {
  return (
    <>
      {'seats' in item ? (
        <TableControls table={item} onUpdate={onUpdate} />
      ) : (
        <LandmarkControls landmark={item} onUpdate={onUpdate} />
      )}
      <Row gap="xs">
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">Rotation</Text>
          <Text variant="small" colour="textSecondary" aria-live="polite">
            {item.rotation}°
          </Text>
        </Stack>
        {ROTATIONS.map(({degrees, icon, label}) => (
          <IconButton
            key={degrees}
            icon={icon}
            label={label}
            onPress={() =>
              onUpdate({rotation: (item.rotation + degrees + 360) % 360})
            }
          />
        ))}
      </Row>
    </>
  );
}
