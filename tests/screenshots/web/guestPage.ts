import {paths} from '@foyer/domain/model';
import {
  addGuest,
  addTable,
  endEvent,
  registerGuest,
  seatGuest,
} from '../../support';
import {getGuestPageUrl} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';
import {
  createEvent,
  LONG_EVENT_TEXT,
  LONG_PARTY,
  SEMINAR,
  sendHostMessage,
  uploadProgramme,
} from '../guestSide/fixtures';
import type {Scenes} from '../runner/scene';
import {captureUrl, DESKTOP_PAGE, FULL_PAGE} from './capturePages';

export const guestPageScenes: Scenes = {
  async guestPage(context) {
    const {backend, page, capture, press} = context;
    const {host, event, guest} = await createSeatedWedding(backend);
    const url = getGuestPageUrl(backend, guest);
    await host.call('setReply', {
      eventId: event.id,
      guestId: guest.id,
      replyStatus: 'coming',
    });
    await uploadProgramme(backend, {host, event});
    await page.goto(url);
    await page.getByLabel('Message to the host').fill('Is parking available?');
    await press('Send message');
    await sendHostMessage(
      {host, event},
      guest.id,
      'Yes, right behind the hall. It’s free after five.',
    );
    await captureUrl(context, 'ticket', url);
    await capture('desktop', DESKTOP_PAGE);
    await press('Change my details');
    await press('Cancel registration');
    await capture('edit', FULL_PAGE);
    await press('Yes, cancel');
    await capture('not-coming', FULL_PAGE);
    await endEvent(host, event);
    await captureUrl(context, 'ended', url);
  },

  async guestPageInvitation(context) {
    const {backend, capture, press} = context;
    const {host, event} = await createSeatedWedding(backend);
    const guest = await addGuest(host, event, {name: 'Chen Wei', partySize: 2});
    const url = getGuestPageUrl(backend, guest);
    await host.call('sendInvitations', {eventId: event.id});
    await captureUrl(context, 'invited', url);
    await capture('desktop', DESKTOP_PAGE);
    await press('I’m coming');
    await capture('invalid', FULL_PAGE);
    await host.call('setReply', {
      eventId: event.id,
      guestId: guest.id,
      replyStatus: 'coming',
    });
    await captureUrl(context, 'awaiting-seat', url);
  },

  async guestPageLong(context) {
    const {backend} = context;
    const {host, event} = await createEvent(backend, {
      ...SEMINAR,
      ...LONG_EVENT_TEXT,
    });
    const guest = await registerGuest(backend, event, LONG_PARTY);
    const table = await addTable(host, event, {label: 'The Bride’s Family'});
    await seatGuest(host, guest, table, 7);
    await captureUrl(context, 'ticket', getGuestPageUrl(backend, guest));
  },

  async guestPageOpenSeating(context) {
    const {backend, capture, press} = context;
    const {event} = await createEvent(backend, {
      ...SEMINAR,
      seatingMode: 'open',
      capacity: 1,
      waitlistEnabled: true,
    });
    const guest = await registerGuest(backend, event);
    await backend.firestore
      .doc(paths.guest(event.id, guest.id))
      .update({checkedInAt: event.startAt});
    await captureUrl(context, 'checked-in', getGuestPageUrl(backend, guest));
    await press('Send message');
    await capture('empty-message', FULL_PAGE);

    const entry = await registerGuest(backend, event, {joinWaitlist: true});
    const entryUrl = getGuestPageUrl(backend, entry);
    await captureUrl(context, 'waitlisted', entryUrl);
    await press('Leave the waitlist');
    await press('Yes, take me off the list');
    await capture('left-waitlist');
    await captureUrl(context, 'unknown', entryUrl);
  },
};
