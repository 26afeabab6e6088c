import {
  applyLayoutChanges,
  applySeatAssignment,
  unseatParties,
  type FloorPlan,
  type GuestLookup,
  type LayoutChange,
  type SeatAssignment,
} from '@foyer/domain/seating';

/** An operation that the app applies to its own copy of the plan before the server answers. */
export type Edit =
  | {name: 'changeLayout'; input: {changes: LayoutChange[]}}
  | {name: 'assignSeat'; input: SeatAssignment}
  | {name: 'unseatGuests'; input: {guestIds: string[]}};

export type EditContext = {eventId: string; guests: GuestLookup};

/** Throws the `RefusalError` that the server would. */
export function applyEdit(
  plan: FloorPlan,
  edit: Edit,
  context: EditContext,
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
  edits: readonly Edit[],
  context: EditContext,
): FloorPlan {
  return edits.reduce((current, edit) => {
    try {
      return applyEdit(current, edit, context);
    } catch {
      return current;
    }
  }, plan);
}
