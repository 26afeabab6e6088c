import {paths} from '@foyer/domain/model';
import {
  addGuest,
  addTable,
  createRequestId,
  readEmails,
  registerGuest,
  seatGuest,
} from '../../support';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';
import {
  createEvent,
  LONG_EVENT_TEXT,
  LONG_PARTY,
  SEMINAR,
  sendHostMessage,
} from '../guestSide/fixtures';
import type {SceneContext, Scenes} from '../runner/scene';
import {DESKTOP_PAGE, FULL_PAGE} from './capturePages';

async function captureLastEmail(
  {backend, page, capture}: SceneContext,
  stateName: string,
  {email}: {email: string | null},
) {
  const {html, attachments} = (await readEmails(backend, email)).at(-1);
  await page.setContent(
    html.replace(
      /cid:[^"]+/,
      () =>
        `data:image/png;base64,${attachments[0].content.toString('base64')}`,
    ),
  );
  await capture(stateName, FULL_PAGE);
}

export const emailScenes: Scenes = {
  async email(context) {
    const {backend, capture} = context;
    const {host, event, tables} = await createSeatedWedding(backend, {
      questions: [],
    });
    const guest = await addGuest(host, event, {name: 'Chen Wei', partySize: 2});
    const eventId = event.id;
    const steps = {
      invitation: () => host.call('sendInvitations', {eventId}),
      'reply-reminder': () => host.call('sendReplyReminders', {eventId}),
      registration: () =>
        requestPage(getGuestPageUrl(backend, guest), {intent: 'confirm'}),
      link: () =>
        host.call('resendGuestLink', {slug: event.slug, email: guest.email}),
      ticket: () => seatGuest(host, guest, tables[0]),
      async moved() {
        await seatGuest(host, guest, tables[1], 2);
        await host.call('sendTickets', {eventId});
      },
      reminder: () =>
        host.call('sendArrivalReminders', {
          eventId,
          requestId: createRequestId(),
          guestIds: [guest.id],
        }),
      message: () =>
        sendHostMessage(
          {host, event},
          guest.id,
          'Parking is behind the hall.\nSee you there!',
        ),
      changed: () =>
        host.call('updateEvent', {
          eventId,
          details: {...event, venueName: 'Garden Pavilion'},
          notifyGuests: true,
        }),
      cancelled: () =>
        host.call('deleteEvent', {
          eventId,
          confirmationTitle: event.title,
          notifyGuests: true,
        }),
    };
    for (const [stateName, runStep] of Object.entries(steps)) {
      await runStep();
      await captureLastEmail(context, stateName, guest);
      if (stateName === 'ticket') {
        await capture('desktop', DESKTOP_PAGE);
      }
    }
  },

  async emailLong(context) {
    const {backend} = context;
    const {host, event} = await createEvent(backend, {
      ...SEMINAR,
      ...LONG_EVENT_TEXT,
      capacity: 1,
      waitlistEnabled: true,
    });
    const entry = await registerGuest(backend, event, {
      ...LONG_PARTY,
      joinWaitlist: true,
    });
    await captureLastEmail(context, 'waitlist', entry);
    await host.call('admitWaitingParty', {
      eventId: event.id,
      guestId: entry.id,
      raiseCapacity: true,
    });
    await captureLastEmail(context, 'admitted', entry);
    const table = await addTable(host, event, {label: 'The Bride’s Family'});
    await seatGuest(host, entry, table, 7);
    await captureLastEmail(context, 'ticket', entry);
  },

  async emailToHost(context) {
    const {backend} = context;
    const {host, guest} = await createSeatedWedding(backend);
    await backend.firestore
      .doc(paths.user(host.userId))
      .update({pushEnabled: false});
    await requestPage(getGuestPageUrl(backend, guest), {
      intent: 'sendMessage',
      body: 'Is parking available?',
    });
    await captureLastEmail(context, 'message', host);
  },
};
