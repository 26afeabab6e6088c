import type {Event, Question} from '@foyer/domain/model';
import {uploadFile} from '../../dev/uploadFile';
import {
  addGuest,
  addTable,
  createDraftEvent,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  registerGuest,
  seatGuest,
  updateStoredEvent,
  type TestBackend,
} from '../support';
import type {Scenes} from './runner/scene';

const NEXT_YEAR = new Date().getFullYear() + 1;
const TALL = {height: 1300};
const LONG_TITLE =
  'The Fourteenth International Gathering of the Friends of the Royal Botanical Gardens and Their Families, Summer Edition';

const MEAL_QUESTION: Question = {
  id: 'meal',
  label: 'Main course',
  type: 'choice',
  choices: ['Fish', 'Beef', 'Vegetarian'].map(label => ({
    id: label,
    label,
    isArchived: false,
  })),
  isRequired: true,
  scope: 'person',
  isArchived: false,
};

const WEDDING: Partial<Event> = {
  title: 'Amara & Jonas',
  occasionType: 'wedding',
  startAt: Date.UTC(NEXT_YEAR, 5, 12, 15),
  venueName: 'Orangery Hall',
  venueAddress: 'Spandauer Damm 22, Berlin',
  description:
    'The ceremony begins in the garden, followed by dinner and dancing.',
};

const SEMINAR: Partial<Event> = {
  title: 'Summer Seminar',
  startAt: Date.UTC(NEXT_YEAR, 6, 3, 7, 30),
  venueName: 'City Library',
  hostedBy: 'Maya Okafor',
  capacity: 8,
};

async function createEvent(backend: TestBackend, overrides: Partial<Event>) {
  const host = await createHost(backend);
  return {host, event: await createPublishedEvent(host, overrides)};
}

async function createRegistration(
  backend: TestBackend,
  overrides: Partial<Event>,
  details = {},
) {
  const {host, event} = await createEvent(backend, overrides);
  const user = await createGuestUser(backend);
  const guest = await registerGuest(user, event, {
    partySize: 2,
    companionNames: ['Rui Ribeiro'],
    ...details,
  });
  return {
    host,
    event,
    user,
    guest,
    params: {eventId: event.id, guestId: guest.id},
  };
}

export const scenes: Scenes = {
  async home({
    backend,
    openApp,
    waitForText,
    press,
    capture,
    page,
    setOffline,
  }) {
    const user = await createGuestUser(backend);
    await openApp({user});
    await waitForText('No events yet');
    await capture('empty');
    await press('Join an event');
    await page.getByLabel('Registration link').fill('https://example.test');
    await press('Open link');
    await capture('join');
    await page.reload();

    const {host, event} = await createEvent(backend, WEDDING);
    await seatGuest(
      host,
      await registerGuest(user, event, {partySize: 2}),
      await addTable(host, event),
      2,
    );
    await registerGuest(
      user,
      await createPublishedEvent(host, {...SEMINAR, title: LONG_TITLE}),
    );
    const pastEvent = await createPublishedEvent(host, {
      title: 'Leo turns 40',
      occasionType: 'birthday',
    });
    await registerGuest(user, pastEvent);
    await endEvent(host, pastEvent);
    await waitForText('Past');
    await capture('filled');
    await setOffline();
    await capture('offline');
  },

  async scanner({
    backend,
    openApp,
    waitForText,
    capture,
    showQrCode,
    blockCamera,
  }) {
    await openApp({user: await createGuestUser(backend), route: 'LinkScanner'});
    await waitForText('Point the camera');
    await capture();
    await showQrCode('https://example.test');
    await waitForText('isn’t a Foyer');
    await capture('foreign-code');
    await blockCamera();
    await openApp({route: 'LinkScanner'});
    await waitForText('Open settings');
    await capture('blocked');
  },

  async unverified({backend, openApp, waitForText, capture}) {
    await openApp({
      user: await createGuestUser(backend, {isEmailVerified: false}),
    });
    await waitForText('No events yet');
    await capture();
  },

  async register({backend, openApp, waitForText, press, capture, page}) {
    const {event} = await createEvent(backend, SEMINAR);
    await registerGuest(backend, event, {email: 'taken@example.test'});
    await openApp({link: `foyer://r/${event.slug}`});
    await waitForText('places left');
    await capture('form');
    await press('Register');
    await capture('invalid');
    await page.getByLabel('Name', {exact: true}).last().fill('Ana Ribeiro');
    await page
      .getByLabel('Email', {exact: true})
      .last()
      .fill('taken@example.test');
    await press('Register');
    await waitForText('Already registered.');
    await capture('duplicate');
    await page
      .getByLabel('Email', {exact: true})
      .last()
      .fill('ana@example.test');
    await press('Register');
    await waitForText('You’re registered');
    await capture('done');
  },

  async registerStates({
    backend,
    openApp,
    navigate,
    waitForText,
    capture,
    holdServer,
    failServer,
  }) {
    const {host, event} = await createEvent(backend, {
      ...WEDDING,
      title: LONG_TITLE,
      capacity: 1,
      waitlistEnabled: true,
      questions: [MEAL_QUESTION],
    });
    await addGuest(host, event);
    await openApp({
      user: await createGuestUser(backend),
      route: 'Registration',
      params: {slug: event.slug},
    });
    await waitForText('Join the waitlist');
    await capture('waitlist', TALL);
    await navigate('Registration', {
      slug: (await createPublishedEvent(host, {registrationOpen: false})).slug,
    });
    await waitForText('Registration is closed');
    await capture('closed');
    await navigate('Registration', {slug: (await createDraftEvent(host)).slug});
    await waitForText('Not open yet');
    await capture('draft');
    await navigate('Registration', {slug: 'unknown000'});
    await waitForText('find this event');
    await capture('unknown');
    await holdServer();
    await navigate('Registration', {slug: 'loading000'});
    await capture('loading');
    await failServer();
    await navigate('Registration', {slug: 'failing000'});
    await waitForText('Try again');
    await capture('error');
  },

  async ticket({backend, openApp, waitForText, press, capture}) {
    const {host, event, user, guest, params} = await createRegistration(
      backend,
      {...WEDDING, questions: [MEAL_QUESTION]},
      {answers: {meal: ['Fish', 'Beef']}},
    );
    await openApp({user, route: 'GuestEvent', params});
    await waitForText('Message host');
    await capture('awaiting');
    const tables = [];
    for (const [x, y] of [
      [0, 0],
      [260, 0],
      [0, 260],
      [260, 260],
      [0, 520],
      [260, 520],
    ]) {
      tables.push(await addTable(host, event, {x, y}));
    }
    await seatGuest(host, guest, tables[2], 2);
    await uploadFile(backend.settings, host.idToken, {
      eventId: event.id,
      name: 'Order of the day.pdf',
      bytes: Buffer.from('%PDF-1.4\n%%EOF'),
    });
    await waitForText('Order of the day');
    await capture('ready');
    await host.call('sendMessage', {
      ...params,
      role: 'host',
      requestId: createRequestId(),
      body: 'See you there!',
    });
    await capture('whole', TALL);
    await press('Cancel registration');
    await capture('cancel');
    await press('Keep my place');
    await press('Find my seat');
    await waitForText('Marked in orange');
    await capture('seat');
  },

  async ticketStates({backend, openApp, waitForText, capture}) {
    const {host, event, user, guest, params} = await createRegistration(
      backend,
      {...WEDDING, title: LONG_TITLE},
      {name: 'Maria-Magdalena van der Berg-Castellanos 王小明', partySize: 6},
    );
    await seatGuest(
      host,
      guest,
      await addTable(host, event, {label: 'The Bride’s Family'}),
      7,
    );
    await openApp({user, route: 'GuestEvent', params});
    await waitForText('Your ticket');
    await capture('long');
    await host.call('updateEventOptions', {
      eventId: event.id,
      seatingMode: 'open',
    });
    await updateStoredEvent(host, event, {title: 'Amara & Jonas'});
    await backend.firestore
      .doc(`events/${event.id}/guests/${guest.id}`)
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
  },

  async invitation({backend, openApp, waitForText, press, capture}) {
    const {host, event} = await createEvent(backend, {
      ...WEDDING,
      questions: [MEAL_QUESTION],
    });
    const guest = await addGuest(host, event, {partySize: 2});
    await host.call('sendInvitations', {eventId: event.id});
    await openApp({link: `foyer://g/${guest.accessToken}`});
    await waitForText('Sign in to see');
    await capture('signed-out');
    await openApp({
      link: `foyer://g/${guest.accessToken}`,
      user: await createGuestUser(backend),
    });
    await waitForText('Add to my events');
    await capture('link');
    await press('Add to my events');
    await waitForText('I’m coming');
    await capture();
    await press('I can’t make it');
    await press('Decline');
    await waitForText('I can come after all');
    await capture('declined');
    await press('I can come after all');
    await capture('reply');
  },

  async waitlist({backend, openApp, waitForText, capture}) {
    const {host, event} = await createEvent(backend, {
      ...SEMINAR,
      capacity: 1,
      waitlistEnabled: true,
      seatingMode: 'open',
    });
    const user = await createGuestUser(backend);
    await addGuest(host, event);
    await registerGuest(backend, event, {joinWaitlist: true});
    const entry = await registerGuest(user, event, {joinWaitlist: true});
    await openApp({
      user,
      route: 'GuestEvent',
      params: {eventId: event.id, guestId: entry.id},
    });
    await waitForText('Number 2 in line');
    await capture();
  },
};
