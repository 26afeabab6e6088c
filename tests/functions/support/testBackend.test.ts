import {collections} from '@foyer/domain/model';
import {
  addTicketedGuest,
  createHost,
  createPublishedEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend({instanceCount: 2});

let host;
let event;
beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
});

it('runs the outbox trigger, which sends over SMTP', async () => {
  const guest = await registerGuest(backend, event);

  expect(await readEmails(backend, guest.email)).toHaveLength(1);
});

it('rejects a refused operation with its reason', async () => {
  await expect(
    backend.call('publishEvent', {eventId: event.id}),
  ).rejects.toMatchObject({reason: 'unauthenticated'});
});

it('commits a request whose response it drops', async () => {
  backend.dropNextResponse('registerGuest');

  await expect(registerGuest(backend, event)).rejects.toThrow('fetch failed');

  expect(
    await backend.readCollection(collections.guests(event.id)),
  ).toHaveLength(1);
});

it('creates a guest who holds a ticket', async () => {
  const guest = await addTicketedGuest(host, event);

  expect(guest.seat).toMatchObject({tableLabel: 'Table 1', seatIndexes: [0]});
});
