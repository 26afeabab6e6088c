import {
  collections,
  paths,
  type Event,
  type Guest,
  type SeatingTable,
} from '@foyer/domain/model';
import type {TableFields} from '@foyer/domain/seating';
import {createRequestId, type TestUser} from './accountFixtures';

const GRID_COLUMN_COUNT = 6;
const GRID_SPACING = 400;

/** Adds a round table of 8, "Table N", at the next position of a grid. */
export async function addTable(
  host: TestUser,
  {id: eventId}: Pick<Event, 'id'>,
  overrides: Partial<TableFields> = {},
): Promise<SeatingTable> {
  const {length: tableCount} = await host.backend.readCollection(
    collections.tables(eventId),
  );
  const id = createRequestId();
  const fields: TableFields = {
    label: `Table ${tableCount + 1}`,
    shape: 'round',
    seatCount: 8,
    x: (tableCount % GRID_COLUMN_COUNT) * GRID_SPACING,
    y: Math.floor(tableCount / GRID_COLUMN_COUNT) * GRID_SPACING,
    rotation: 0,
    isReserved: false,
    ...overrides,
  };
  await host.call('changeLayout', {
    eventId,
    changes: [{type: 'addTable', id, fields}],
  });
  return host.backend.readDocument(paths.table(eventId, id));
}

/** `seatIndex` is zero-based. Returns the guest as stored afterwards, with the ticket. */
export async function seatGuest(
  host: TestUser,
  {id: guestId, eventId}: Pick<Guest, 'id' | 'eventId'>,
  {id: tableId}: Pick<SeatingTable, 'id'>,
  seatIndex = 0,
): Promise<Guest> {
  await host.call('assignSeat', {eventId, guestId, tableId, seatIndex});
  return host.backend.readDocument(paths.guest(eventId, guestId));
}
