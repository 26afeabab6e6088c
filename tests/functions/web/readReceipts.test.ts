import {paths} from '@foyer/domain/model';
import {setUpTestBackend} from '../../support';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend({deliversNotifications: false});
const {createRegistration, requestGuestPage, sendHostMessage} =
  createPageFixtures(backend);

async function createUnreadThread() {
  const {host, event, guest} = await createRegistration();
  await sendHostMessage(host, guest, 'Doors open at six.');
  return {
    event,
    guest,
    readThread: () => backend.readDocument(paths.thread(event.id, guest.id)),
  };
}

it('offers to mark a message as read, and leaves it unread on loading', async () => {
  const {guest, readThread} = await createUnreadThread();

  expect((await requestGuestPage(guest)).text).toContain('Mark as read');
  expect((await readThread()).guestUnread).toBe(1);
});

it('gives the host a receipt without a reply', async () => {
  const {guest, readThread} = await createUnreadThread();

  await requestGuestPage(guest, {intent: 'markRead'});

  const thread = await readThread();
  expect(thread).toMatchObject({
    guestUnread: 0,
    guestReadAt: thread.lastMessageAt,
  });
  expect((await requestGuestPage(guest)).text).not.toContain('Mark as read');
});

it('commits nothing for a thread that is already read', async () => {
  const {event, guest} = await createUnreadThread();
  await requestGuestPage(guest, {intent: 'markRead'});
  const counters = await backend.readDocument(paths.counters(event.id));

  await requestGuestPage(guest, {intent: 'markRead'});

  expect(await backend.readDocument(paths.counters(event.id))).toEqual(
    counters,
  );
});
