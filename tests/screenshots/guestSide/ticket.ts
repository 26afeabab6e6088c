import {paths, type Event} from '@foyer/domain/model';
import {
  addTable,
  createGuestUser,
  endEvent,
  registerGuest,
  seatGuest,
  updateStoredEvent,
} from '../../support';
import {MEAL_QUESTION} from '../../support/weddingFixtures';
import type {SceneContext, Scenes} from '../runner/scene';
import {
  createEvent,
  LONG_EVENT_TEXT,
  LONG_PARTY,
  sendHostMessage,
  TALL_VIEWPORT,
  uploadProgramme,
  WEDDING,
} from './fixtures';

const TABLE_SPACING = 260;

async function openRegistration(
  {backend, openApp, waitForText}: SceneContext,
  overrides: Partial<Event>,
  details: Parameters<typeof registerGuest>[2],
) {
  const {host, event} = await createEvent(backend, {...WEDDING, ...overrides});
  const user = await createGuestUser(backend);
  const guest = await registerGuest(user, event, details);
  const params = {eventId: event.id, guestId: guest.id};
  await openApp({user, route: 'GuestEvent', params});
  await waitForText('Message host');
  return {host, event, guest, params};
}

export const ticketScenes: Scenes = {
  async ticket(context) {
    const {backend, waitForText, press, capture} = context;
    const {host, event, guest} = await openRegistration(
      context,
      {questions: [MEAL_QUESTION]},
      {
        partySize: 2,
        companionNames: ['Rui Ribeiro'],
        answers: {meal: ['fish', 'beef']},
      },
    );
    await capture('awaiting');
    const tables = [];
    for (let index = 0; index < 6; index += 1) {
      tables.push(
        await addTable(host, event, {
          x: (index % 2) * TABLE_SPACING,
          y: Math.floor(index / 2) * TABLE_SPACING,
        }),
      );
    }
    await seatGuest(host, guest, tables[2], 2);
    await uploadProgramme(backend, {host, event});
    await waitForText('Order of the day');
    await capture('ready');
    await sendHostMessage({host, event}, guest.id, 'See you there!');
    await capture('whole', TALL_VIEWPORT);
    await press('Edit your details');
    await waitForText('To bring more people');
    await capture('details');
    await press('Back');
    await press('Cancel registration');
    await capture('cancel');
    await press('Keep my place');
    await press('Find my seat');
    await waitForText('Marked in orange');
    await capture('seat');
    await updateStoredEvent(host, event, {ticketsHeld: true});
    await waitForText('The plan is changing');
    await capture('seat-held');
  },

  async ticketOffline(context) {
    const {waitForText, press, capture} = context;
    const {host, event, guest} = await openRegistration(context, {}, {});
    await seatGuest(host, guest, await addTable(host, event));
    await waitForText('Find my seat');
    await context.setOffline();
    await capture();
    await press('Find my seat');
    await waitForText('back online');
    await capture('seat');
  },

  async ticketStates(context) {
    const {backend, waitForText, capture} = context;
    const {host, event, guest, params} = await openRegistration(
      context,
      LONG_EVENT_TEXT,
      LONG_PARTY,
    );
    const table = await addTable(host, event, {label: 'The Bride’s Family'});
    await seatGuest(host, guest, table, 7);
    await waitForText('Works without signal');
    await capture('long');
    await host.call('updateEventOptions', {
      eventId: event.id,
      seatingMode: 'open',
    });
    await updateStoredEvent(host, event, WEDDING);
    await backend.firestore
      .doc(paths.guest(event.id, guest.id))
      .update({checkedInAt: event.startAt});
    await waitForText('Checked in at');
    await capture('checked-in');
    await endEvent(host, event);
    await waitForText('This event has ended');
    await capture('ended');
    await host.call('deleteEvent', {
      eventId: event.id,
      confirmationTitle: 'Amara & Jonas',
    });
    await waitForText('No longer on the list');
    await capture('deleted');
    await context.holdServer();
    await context.navigate('GuestEvent', {...params, eventId: 'loading'});
    await capture('loading');
  },
};
