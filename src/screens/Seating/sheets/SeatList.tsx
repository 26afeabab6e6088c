import {formatPartyName, type SeatingTable} from '@foyer/domain/model';
import {getSeatedGuestIds} from '@foyer/domain/seating';
import {useState} from 'react';
import {Avatar, Button, ListRow, Stack} from '../../../components';
import type {Designer} from '../useDesigner';
import {GuestPickerSheet} from './GuestPickerSheet';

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
        const personIndex = table.seats
          .slice(0, seatIndex)
          .filter(id => id === guestId).length;
        const companionName =
          guest &&
          personIndex > 0 &&
          (guest.companionNames[personIndex - 1] || `Guest of ${guest.name}`);
        const title = guest ? companionName || formatPartyName(guest) : 'Free';
        return (
          <ListRow
            key={seatIndex}
            variant="plain"
            title={title}
            subtitle={`Seat ${seatIndex + 1}`}
            leading={
              <Avatar
                name={
                  guest
                    ? guest.companionNames[personIndex - 1] || guest.name
                    : '–'
                }
                colour={guest && seating.getGuestColour(guest)}
              />
            }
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
