import {
  formatCount,
  MAX_SEAT_COUNT,
  TABLE_SHAPES,
  type TableShape,
} from '@foyer/domain/model';
import {countFreeSeats, MAX_ADDED_TABLE_COUNT} from '@foyer/domain/seating';
import {useState} from 'react';
import {
  Button,
  SegmentedControl,
  Sheet,
  Stepper,
  Text,
} from '../../../components';
import {SHAPE_NAMES} from '../editing/newItems';
import type {SeatingData} from '../useSeatingData';

const DEFAULT_SEAT_COUNT = 8;
const DEFAULT_TABLE_COUNT = 6;
const SHAPE_OPTIONS = TABLE_SHAPES.map(value => ({
  value,
  label: SHAPE_NAMES[value].short,
}));

type Props = {
  seating: SeatingData;
  onAdd: (shape: TableShape, seatCount: number, tableCount: number) => void;
  onClose: () => void;
};

/** Until the host sets a count, it offers enough tables for everyone who lacks a seat. */
export function AddTablesSheet({seating, onAdd, onClose}: Props) {
  const [shape, setShape] = useState<TableShape>('round');
  const [seatCount, setSeatCount] = useState(DEFAULT_SEAT_COUNT);
  const [chosenTableCount, setChosenTableCount] = useState<number | null>(null);
  const unseatedHeadcount = seating.unseatedGuests.reduce(
    (sum, guest) => sum + guest.partySize,
    0,
  );
  const missingSeatCount =
    unseatedHeadcount -
    countFreeSeats(seating.plan.tables.flatMap(table => table.seats));
  const suggestedTableCount =
    missingSeatCount > 0
      ? Math.ceil(missingSeatCount / seatCount)
      : DEFAULT_TABLE_COUNT;
  const tableCount =
    chosenTableCount ?? Math.min(MAX_ADDED_TABLE_COUNT, suggestedTableCount);

  function addTables() {
    onClose();
    onAdd(shape, seatCount, tableCount);
  }

  return (
    <Sheet
      isVisible
      title="Add tables"
      subtitle="They’re arranged for you, and you can move them afterwards."
      onClose={onClose}
      footer={
        <Button
          label={`Add ${formatCount(tableCount, SHAPE_NAMES[shape].singular)} of ${seatCount}`}
          onPress={addTables}
        />
      }>
      <SegmentedControl
        options={SHAPE_OPTIONS}
        value={shape}
        onChange={setShape}
      />
      <Stepper
        label={shape === 'row' ? 'Rows' : 'Tables'}
        value={tableCount}
        min={1}
        max={MAX_ADDED_TABLE_COUNT}
        onChange={setChosenTableCount}
      />
      <Stepper
        label="Seats each"
        value={seatCount}
        min={1}
        max={MAX_SEAT_COUNT}
        onChange={setSeatCount}
      />
      <Text variant="small" colour="textSecondary">
        That adds {formatCount(tableCount * seatCount, 'seat')}.
        {missingSeatCount > 0 &&
          ` You need ${missingSeatCount} to seat everyone.`}
      </Text>
    </Sheet>
  );
}
