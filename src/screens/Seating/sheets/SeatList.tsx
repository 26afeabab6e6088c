import type {SeatingTable} from '@foyer/domain/model';
import {getSeatedGuestIds} from '@foyer/domain/seating';
import {useState} from 'react';
import {Button, Stack} from '../../../components';
import {getCompanionNumber} from '../labels';
import type {Designer} from '../useDesigner';
import {GuestPickerSheet} from './GuestPickerSheet';
import {SeatRow} from './SeatRow';

/** Who sits at `table`. A row does what a tap on that seat of the plan does. */
export function SeatList({
  table,
  designer,
}: {
  table: SeatingTable;
  designer: Designer;
}) {
  const {seating, selectedGuest, isEditable, setOpenSheet} = designer;
  const [pickedSeatIndex, setPickedSeatIndex] = useState<number | null>(null);
  const seatedGuestIds = getSeatedGuestIds(table.seats);

  function getSeatAction(
    seatIndex: number,
    occupantId: string | null,
  ): (() => void) | undefined {
    if (selectedGuest) {
      const isAvailable =
        occupantId === null ||
        (occupantId !== selectedGuest.id &&
          seating.seatsByGuestId.has(selectedGuest.id));
      const seatSelectedGuest = () => {
        setOpenSheet(null);
        designer.seatGuest(selectedGuest.id, {
          tableId: table.id,
          seatIndex,
          swapGuestId: occupantId,
        });
      };
      return isAvailable ? seatSelectedGuest : undefined;
    }
    if (occupantId) {
      return () => {
        setOpenSheet(null);
        designer.selectGuest(occupantId);
      };
    }
    return seating.unseatedGuests.length > 0
      ? () => setPickedSeatIndex(seatIndex)
      : undefined;
  }

  return (
    <Stack gap="none">
      {table.seats.map((guestId, seatIndex) => {
        const guest = seating.guestsById.get(guestId ?? '');
        return (
          <SeatRow
            key={seatIndex}
            seatNumber={seatIndex + 1}
            guest={guest}
            companionNumber={getCompanionNumber(table, seatIndex)}
            colour={guest ? seating.getGuestColour(guest) : null}
            onPress={isEditable ? getSeatAction(seatIndex, guestId) : undefined}
          />
        );
      })}
      {isEditable && !selectedGuest && seatedGuestIds.length > 0 && (
        <Button
          label="Unseat everyone here"
          variant="dangerText"
          onPress={() => designer.unseatGuests(seatedGuestIds)}
        />
      )}
      {pickedSeatIndex !== null && (
        <GuestPickerSheet
          title={`${table.label}, seat ${pickedSeatIndex + 1}`}
          guests={seating.unseatedGuests}
          getGuestColour={seating.getGuestColour}
          onSelect={guest =>
            designer.seatGuest(guest.id, {
              tableId: table.id,
              seatIndex: pickedSeatIndex,
              swapGuestId: null,
            })
          }
          onClose={() => setPickedSeatIndex(null)}
        />
      )}
    </Stack>
  );
}
