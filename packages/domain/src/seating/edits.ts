import type {FloorPlan} from './geometry';
import {applyLayoutChanges, type LayoutContext} from './layoutChanges';
import type {LayoutChange, SeatAssignment} from './schemas';
import {applySeatAssignment, unseatParties} from './seatChanges';

/** An operation that the app applies to its own copy of the plan before the server answers. */
export type SeatingEdit =
  | {name: 'changeLayout'; input: {changes: LayoutChange[]}}
  | {name: 'assignSeat'; input: SeatAssignment}
  | {name: 'unseatGuests'; input: {guestIds: string[]}};

/** Throws the `RefusalError` that the server would. */
export function applyEdit(
  plan: FloorPlan,
  edit: SeatingEdit,
  context: LayoutContext,
): FloorPlan {
  switch (edit.name) {
    case 'changeLayout':
      return applyLayoutChanges(plan, edit.input.changes, context);
    case 'assignSeat':
      return {
        ...plan,
        tables: applySeatAssignment(plan.tables, edit.input, context.guests),
      };
    case 'unseatGuests':
      return {...plan, tables: unseatParties(plan.tables, edit.input.guestIds)};
  }
}

/** Skips an edit that another phone's change has made invalid; the server's refusal reports it. */
export function applyValidEdits(
  plan: FloorPlan,
  edits: readonly SeatingEdit[],
  context: LayoutContext,
): FloorPlan {
  return edits.reduce((current, edit) => {
    try {
      return applyEdit(current, edit, context);
    } catch {
      return current;
    }
  }, plan);
}
