import {
  buildSeatIndex,
  collections,
  formatSeatLocation,
  paths,
} from '@foyer/domain/model';
import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  type TestBackend,
} from '../../support';

const GUEST_ROWS = [
  {name: 'Ana Ribeiro', category: 'Friends'},
  {name: 'Kofi Boateng', category: 'Work'},
  {name: 'Grace Mensah', category: 'Friends', partySize: 3},
];

/** A published event with two round tables of 8 and three unseated guests, the last a party of 3. */
export async function createSeatingEvent(backend: TestBackend) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const eventId = event.id;
  const tables = [
    await addTable(host, event),
    await addTable(host, event, {x: 200}),
  ];
  const [ana, kofi, grace] = await addGuests(host, event, GUEST_ROWS);
  const readTables = () => backend.readCollection(collections.tables(eventId));
  return {
    host,
    event,
    eventId,
    tables,
    ana,
    kofi,
    grace,
    readTables,
    readTable: ({id}) => backend.readDocument(paths.table(eventId, id)),
    readGuest: ({id}) => backend.readDocument(paths.guest(eventId, id)),
    /** "Table 1, seat 3" as stored in the plan, or null. */
    async readSeat({id}) {
      const seat = buildSeatIndex(await readTables()).get(id);
      return seat ? formatSeatLocation(seat) : null;
    },
    saveRule: rule =>
      backend.firestore.doc(paths.seatingRule(eventId, rule.id)).set(rule),
    updateTable: ({id}, fields) =>
      host.call('changeLayout', {
        eventId,
        changes: [{type: 'updateTable', id, fields}],
      }),
  };
}
