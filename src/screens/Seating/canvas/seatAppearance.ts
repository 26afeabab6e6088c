import type {SeatingTable} from '@foyer/domain/model';
import type {Theme} from '../../../theme';

export type SeatAppearance = {
  fill: string;
  stroke: string;
  text: string;
  textColour: string;
  isEmphasized: boolean;
};

/** Returns one appearance per seat. It must be memoized, since each new function redraws the plan. */
export type GetSeatAppearances = (table: SeatingTable) => SeatAppearance[];

export function getNumberedSeatAppearance(
  {colours}: Theme,
  seatIndex: number,
): SeatAppearance {
  return {
    fill: colours.surface,
    stroke: colours.inputBorder,
    text: `${seatIndex + 1}`,
    textColour: colours.textSecondary,
    isEmphasized: false,
  };
}
