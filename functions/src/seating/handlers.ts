import {collections, paths} from '@foyer/domain/model';
import type {seatingOperations} from '@foyer/domain/operations';
import {
  applyLayoutChanges,
  applySeatAssignment,
  unseatParties,
} from '@foyer/domain/seating';
import type {OperationHandlers} from '../operations/context';
import {
  assertAssignedSeating,
  changeTables,
  readGuestLookup,
} from './changeTables';
import {applySeatingProposal, proposeSeating} from './proposals';
import {stageDocuments} from './stagePlan';

export const seatingHandlers: OperationHandlers<typeof seatingOperations> = {
  changeLayout: ({eventId, changes}, context) =>
    changeTables(context, eventId, async (draft, tables) => {
      const changedTables = tables.filter(table =>
        changes.some(({id}) => id === table.id),
      );
      const [landmarks, guests] = await Promise.all([
        draft.list(collections.landmarks(eventId)),
        readGuestLookup(
          draft,
          changedTables.flatMap(table => table.seats),
        ),
      ]);
      const nextPlan = applyLayoutChanges({tables, landmarks}, changes, {
        eventId,
        guests,
      });
      stageDocuments(draft, paths.landmark, landmarks, nextPlan.landmarks);
      return nextPlan.tables;
    }),

  assignSeat: ({eventId, ...assignment}, context) =>
    changeTables(
      context,
      eventId,
      async (draft, tables) => {
        assertAssignedSeating(draft.event);
        const guests = await readGuestLookup(draft, [
          assignment.guestId,
          assignment.swapGuestId,
        ]);
        return applySeatAssignment(tables, assignment, guests);
      },
      {prefetch: [paths.guest(eventId, assignment.guestId)]},
    ),

  unseatGuests: ({eventId, guestIds}, context) =>
    changeTables(context, eventId, async (_draft, tables) =>
      unseatParties(tables, guestIds),
    ),

  proposeSeating,
  applySeatingProposal,
};
