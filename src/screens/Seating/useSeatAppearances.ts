import {useCallback} from 'react';
import {getInitials, useTheme} from '../../components';
import {getCategoryTone} from '../../theme';
import {
  getNumberedSeatAppearance,
  type GetSeatAppearances,
} from './canvas/seatAppearance';
import {getCompanionNumber} from './labels';
import type {SeatingData} from './useSeatingData';

/** A filled seat has the category colour and the guest's initials; a proposed one has its tint. */
export function useSeatAppearances(
  {guestsById, getGuestColour}: SeatingData,
  proposedGuestIds: ReadonlySet<string>,
  selectedGuestId: string | null,
) {
  const theme = useTheme();
  return useCallback<GetSeatAppearances>(
    table =>
      table.seats.map((guestId, seatIndex) => {
        const guest = guestsById.get(guestId ?? '');
        if (!guest) {
          return getNumberedSeatAppearance(theme, seatIndex);
        }
        const companionNumber = getCompanionNumber(table, seatIndex);
        const text =
          companionNumber === 0
            ? getInitials(guest.name)
            : `+${companionNumber}`;
        if (guest.id === selectedGuestId) {
          const {brand, onBrand, text: stroke} = theme.colours;
          return {
            fill: brand,
            stroke,
            text,
            textColour: onBrand,
            isEmphasized: true,
          };
        }
        const categoryColour = getGuestColour(guest);
        const colour = categoryColour ?? theme.colours.textSecondary;
        if (proposedGuestIds.has(guest.id)) {
          const tone = getCategoryTone(theme, colour);
          return {
            fill: tone.tint,
            stroke: tone.text,
            text,
            textColour: tone.text,
            isEmphasized: true,
          };
        }
        const textColour = categoryColour
          ? theme.colours.onDark
          : theme.colours.surface;
        return {
          fill: colour,
          stroke: colour,
          text,
          textColour,
          isEmphasized: true,
        };
      }),
    [theme, guestsById, getGuestColour, proposedGuestIds, selectedGuestId],
  );
}
