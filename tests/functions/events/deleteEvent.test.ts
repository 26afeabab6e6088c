import {buildGuestPageUrl, buildRegistrationUrl} from '@foyer/domain/links';
import {collections} from '@foyer/domain/model';
import {
  addTicketedGuest,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {
  addFile,
  createPngBytes,
  listStoredKeys,
  sendUpload,
} from '../files/fileFixtures';
import {findDocumentsContaining} from './findDocuments';

const backend = setUpTestBackend();
let host;
let event;
let guest;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host, {title: 'Theo’s party'});
  guest = await addTicketedGuest(host, event);
  await registerGuest(await createGuestUser(backend), event);
  await host.call('sendMessage', {
    eventId: event.id,
    guestId: guest.id,
    role: 'host',
    requestId: createRequestId(),
    body: 'Welcome',
  });
  await addFile(host, event);
  await sendUpload(host, event, await createPngBytes());
  await backend.outbox.flush();
});

const deleteEvent = (overrides = {}) =>
  host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: "theo's party",
    ...overrides,
  });

async function listRemains() {
  return [
    ...(await findDocumentsContaining(backend.firestore, event.id)),
    ...listStoredKeys(backend, event),
  ];
}

it('refuses another title', async () => {
  await expect(deleteEvent({confirmationTitle: 'Theo'})).rejects.toMatchObject({
    reason: 'title_mismatch',
  });
});

it('leaves no document or stored file', async () => {
  await deleteEvent();

  expect(await listRemains()).toEqual([]);
});

it('keeps the messages of other events', async () => {
  const otherEvent = await createPublishedEvent(host);
  const {id: guestId} = await registerGuest(backend, otherEvent);
  await host.call('sendMessage', {
    eventId: otherEvent.id,
    guestId,
    role: 'host',
    requestId: createRequestId(),
    body: 'Welcome',
  });

  await deleteEvent();

  expect(
    await backend.readCollection(collections.messages(otherEvent.id, guestId)),
  ).toHaveLength(1);
});

it('leaves no working link', async () => {
  const {publicBaseUrl} = backend.settings;

  await deleteEvent();

  expect(
    (await fetch(buildRegistrationUrl(publicBaseUrl, event.slug))).status,
  ).toBe(404);
  expect(
    (await fetch(buildGuestPageUrl(publicBaseUrl, guest.accessToken))).status,
  ).toBe(404);
});

it('deletes an ended event', async () => {
  await endEvent(host, event);

  await deleteEvent();

  expect(await listRemains()).toEqual([]);
});

it('emails the guests when the host asks for it', async () => {
  const emailCount = (await readEmails(backend, guest.email)).length;

  await deleteEvent({notifyGuests: true});

  expect(
    (await readEmails(backend, guest.email)).slice(emailCount),
  ).toMatchObject([{subject: expect.stringMatching(/cancelled/i)}]);
});

describe('after a failure halfway', () => {
  beforeEach(async () => {
    backend.fileServer.setAvailable(false);
    await deleteEvent().catch(() => {});
    backend.fileServer.setAvailable(true);
  });

  it('refuses registrations', async () => {
    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: expect.stringMatching(/not_found/),
    });
  });

  it('finishes on the next attempt', async () => {
    expect(await listRemains()).toContain(`events/${event.id}`);

    await deleteEvent();

    expect(await listRemains()).toEqual([]);
  });
});
