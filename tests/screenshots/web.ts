import type {Event, Guest} from '@foyer/domain/model';
import {renderCoverSvg} from '@foyer/domain/covers';
import sharp from 'sharp';
import {uploadFile} from '../../dev/uploadFile';
import {
  addGuest,
  createDraftEvent,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  readEmails,
  registerGuest,
  seatGuest,
} from '../support';
import {getGuestPageUrl, getRegistrationUrl} from '../support/webPages';
import {createSeatedWedding, MEAL_QUESTION} from '../support/weddingFixtures';
import type {SceneContext, Scenes} from './runner/scene';

const PHONE = {fullPage: true};
const DESKTOP = {fullPage: true, width: 1280, height: 800};
const LONG_TITLE =
  'The Twenty-Fifth International Symposium on Sustainable Urban Transport, Donaudampfschifffahrtsgesellschaft and Friends';

async function createSeminar(
  {backend}: SceneContext,
  overrides: Partial<Event> = {},
) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {
    title: 'Summer Seminar',
    startAt: Date.UTC(new Date().getUTCFullYear() + 1, 6, 3, 7, 30),
    venueName: 'City Library',
    hostedBy: 'Maya Okafor',
    description:
      'A morning of short talks on how cities stay cool, with coffee and time for questions.\n\nDoors open at nine.',
    capacity: 8,
    ...overrides,
  });
  return {host, event, url: getRegistrationUrl(backend, event)};
}

async function submitRegistration(
  {page}: SceneContext,
  url: string,
  email: string,
) {
  await page.goto(url);
  await page.getByLabel('Name', {exact: true}).fill('Ana Ribeiro');
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByRole('button', {name: /Register|Join/}).click();
}

async function capturePage(
  {page, capture}: SceneContext,
  stateName: string,
  url: string,
) {
  await page.goto(url);
  await capture(stateName, PHONE);
}

async function captureLastEmail(
  {backend, page, capture}: SceneContext,
  stateName: string,
  {email}: Guest,
) {
  const {html, attachments} = (await readEmails(backend, email)).at(-1);
  await page.setContent(
    html.replace(
      /cid:[^"]+/,
      () =>
        `data:image/png;base64,${attachments[0].content.toString('base64')}`,
    ),
  );
  await capture(stateName, PHONE);
}

export const scenes: Scenes = {
  async registration(context) {
    const {page, capture, press} = context;
    const {url} = await createSeminar(context);
    await capturePage(context, 'open', url);
    await capture('desktop', DESKTOP);
    await submitRegistration(context, url, 'ana@example');
    await capture('invalid', PHONE);
    await submitRegistration(context, url, 'ana@example.test');
    await capture('confirmed', PHONE);
    await submitRegistration(context, url, 'ana@example.test');
    await capture('duplicate', PHONE);
    await press('Email me my link again');
    await capture('link-sent', PHONE);

    const {event} = await createSeatedWedding(context.backend);
    await page.goto(getRegistrationUrl(context.backend, event));
    await page.getByLabel('Party size').selectOption('2');
    await capture('questions', PHONE);
  },

  async registrationStates(context) {
    const {backend, capture} = context;
    const full = await createSeminar(context, {
      capacity: 1,
      occasionType: 'birthday',
      title: 'Theo turns 40',
    });
    await registerGuest(backend, full.event);
    await capturePage(context, 'full', full.url);
    const waitlist = await createSeminar(context, {
      capacity: 1,
      waitlistEnabled: true,
      occasionType: 'social',
    });
    await registerGuest(backend, waitlist.event);
    await capturePage(context, 'waitlist', waitlist.url);
    await submitRegistration(context, waitlist.url, 'ana@example.test');
    await capture('waitlisted', PHONE);
    const closed = await createSeminar(context, {
      registrationOpen: false,
      occasionType: 'meeting',
      title: LONG_TITLE,
    });
    await capturePage(context, 'closed', closed.url);
    const bytes = await sharp(Buffer.from(renderCoverSvg('brand')))
      .resize(1600, 900)
      .jpeg()
      .toBuffer();
    await uploadFile(backend.settings, full.host.idToken, {
      eventId: full.event.id,
      bytes,
    });
    await endEvent(full.host, full.event);
    await capturePage(context, 'ended-banner', full.url);
    await capturePage(
      context,
      'draft',
      getRegistrationUrl(backend, await createDraftEvent(full.host)),
    );
    await capturePage(
      context,
      'unknown',
      getRegistrationUrl(backend, {slug: 'unknown234'}),
    );
  },

  async guestPage(context) {
    const {backend, page, capture, press} = context;
    const {host, event, guest} = await createSeatedWedding(backend);
    await uploadFile(backend.settings, host.idToken, {
      eventId: event.id,
      name: 'Order of the day',
      bytes: Buffer.from('%PDF-1.7\n%%EOF\n'),
    });
    await page.goto(getGuestPageUrl(backend, guest));
    await page.getByLabel('Message to the host').fill('Is parking available?');
    await press('Send message');
    await host.call('sendMessage', {
      eventId: event.id,
      guestId: guest.id,
      role: 'host',
      requestId: createRequestId(),
      body: 'Yes, right behind the hall. It’s free after five.',
    });
    await page.reload();
    await capture('ticket', PHONE);
    await capture('desktop', DESKTOP);
    await press('I can’t come');
    await capture('cancel');
    await press('Cancel my registration');
    await capture('not-coming', PHONE);

    const invitee = await addGuest(host, event, {
      name: 'Chen Wei',
      partySize: 2,
    });
    await capturePage(
      context,
      'awaiting-seat',
      getGuestPageUrl(backend, invitee),
    );
    await host.call('sendInvitations', {eventId: event.id});
    await capturePage(context, 'invited', getGuestPageUrl(backend, invitee));
    await endEvent(host, event);
    await capturePage(context, 'ended', getGuestPageUrl(backend, guest));
  },

  async guestPageOpenSeating(context) {
    const {backend} = context;
    const {event} = await createSeminar(context, {
      seatingMode: 'open',
      capacity: 1,
      waitlistEnabled: true,
      title: LONG_TITLE,
    });
    const guest = await registerGuest(backend, event, {
      name: 'Maria-Magdalena van der Berg Featherstonehaugh',
    });
    await capturePage(context, 'ticket', getGuestPageUrl(backend, guest));
    const entry = await registerGuest(backend, event, {joinWaitlist: true});
    await capturePage(context, 'waitlisted', getGuestPageUrl(backend, entry));
    await capturePage(
      context,
      'unknown',
      getGuestPageUrl(backend, {accessToken: 'unknown'}),
    );
  },

  async email(context) {
    const {backend, capture} = context;
    const {host, event, tables} = await createSeatedWedding(backend, {
      questions: [],
    });
    const guest = await addGuest(host, event, {name: 'Chen Wei', partySize: 2});
    const thread = {eventId: event.id, guestId: guest.id};
    const steps = {
      invitation: () => host.call('sendInvitations', {eventId: event.id}),
      registration: () =>
        fetch(getGuestPageUrl(backend, guest), {
          method: 'POST',
          body: new URLSearchParams({intent: 'confirm'}),
        }),
      ticket: () => seatGuest(host, guest, tables[0]),
      message: () =>
        host.call('sendMessage', {
          ...thread,
          role: 'host',
          requestId: createRequestId(),
          body: 'Parking is behind the hall.\nSee you there!',
        }),
      cancelled: () =>
        host.call('deleteEvent', {
          eventId: event.id,
          confirmationTitle: event.title,
          notifyGuests: true,
        }),
    };
    for (const [stateName, runStep] of Object.entries(steps)) {
      await runStep();
      await captureLastEmail(context, stateName, guest);
      if (stateName === 'ticket') {
        await capture('desktop', DESKTOP);
      }
    }
  },

  async noticeEmail(context) {
    const {backend} = context;
    const {host, event, guest, tables} = await createSeatedWedding(backend, {
      questions: [],
      capacity: 10,
      waitlistEnabled: true,
    });
    const eventId = event.id;
    const invitee = await addGuest(host, event, {name: 'Chen Wei'});
    await host.call('sendInvitations', {eventId});
    await backend.outbox.flush();
    await host.call('sendReplyReminders', {eventId});
    await captureLastEmail(context, 'reply-reminder', invitee);
    await host.call('sendArrivalReminders', {
      eventId,
      requestId: createRequestId(),
      guestIds: [guest.id],
    });
    await captureLastEmail(context, 'reminder', guest);
    await seatGuest(host, guest, tables[0]);
    await host.call('sendTickets', {eventId});
    await captureLastEmail(context, 'moved', guest);
    const entry = await registerGuest(backend, event, {
      name: 'Omar Haddad',
      partySize: 9,
      joinWaitlist: true,
    });
    await captureLastEmail(context, 'waitlist', entry);
    await host.call('admitWaitingParty', {
      eventId,
      guestId: entry.id,
      raiseCapacity: true,
    });
    await captureLastEmail(context, 'admitted', entry);
    await host.call('updateEvent', {
      eventId,
      details: {...event, capacity: null, venueName: 'Garden Pavilion'},
      notifyGuests: true,
    });
    await captureLastEmail(context, 'changed', guest);
  },

  async companionStep(context) {
    const {page, capture, press} = context;
    const {url} = await createSeminar(context, {
      questions: ['Starter', 'Main course', 'Dessert'].map((label, index) => ({
        ...MEAL_QUESTION,
        id: `course${index}`,
        label,
        isRequired: false,
      })),
    });
    await capturePage(context, 'first', url);
    await page.getByLabel('Name', {exact: true}).fill('Ana Ribeiro');
    await page.getByLabel('Email', {exact: true}).fill('ana@example.test');
    await page.getByLabel('Party size').selectOption('2');
    await press('Register');
    await capture('second', PHONE);
    await press('Register');
    await capture('confirmed', PHONE);
  },

  async print({backend, openApp, press, waitForText, capture, setOffline}) {
    const {host, event} = await createSeatedWedding(backend);
    await addGuest(host, event, {name: '王小明'});
    await openApp({user: host, route: 'Seating', params: {eventId: event.id}});
    await press('More seating actions');
    await press('Print');
    await capture('options');
    await setOffline();
    await press('Create PDF');
    await capture('offline');
    await setOffline(false);
    await press('Create PDF');
    await waitForText('Your PDF is ready');
    await capture('transliterated');
  },
};
