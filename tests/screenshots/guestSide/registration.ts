import {
  addGuest,
  createDraftEvent,
  createGuestUser,
  createPublishedEvent,
  endEvent,
  registerGuest,
} from '../../support';
import {MEAL_QUESTION} from '../../support/weddingFixtures';
import type {Scenes} from '../runner/scene';
import {
  createEvent,
  LONG_EVENT_TEXT,
  SEMINAR,
  TALL_VIEWPORT,
  WEDDING,
} from './fixtures';

export const registrationScenes: Scenes = {
  async register({backend, openApp, waitForText, press, capture, page}) {
    const fillField = (label: string, text: string) =>
      page.getByLabel(label, {exact: true}).last().fill(text);
    const {event} = await createEvent(backend, SEMINAR);
    await registerGuest(backend, event, {email: 'taken@example.test'});
    await openApp({link: `foyer://r/${event.slug}`});
    await waitForText('places left');
    await capture('form');
    await press('Register');
    await capture('invalid');
    await fillField('Name', 'Ana Ribeiro');
    await fillField('Email', 'taken@example.test');
    await press('Register');
    await waitForText('Already registered.');
    await capture('duplicate');
    await fillField('Email', 'ana@example.test');
    await press('Register');
    await waitForText('You’re registered');
    await capture('done');
  },

  async registerWaitlist({backend, openApp, waitForText, press, capture}) {
    const {host, event} = await createEvent(backend, {
      ...WEDDING,
      ...LONG_EVENT_TEXT,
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
    await capture('long', TALL_VIEWPORT);
    await press('Fish');
    await press('Join the waitlist');
    await waitForText('You’re on the waitlist');
    await capture('done');
  },

  async registerStates(context) {
    const {backend, navigate, waitForText, capture} = context;
    async function captureState(
      stateName: string,
      {slug}: {slug: string},
      expectedText: string,
    ) {
      await navigate('Registration', {slug});
      await waitForText(expectedText);
      await capture(stateName);
    }
    const user = await createGuestUser(backend);
    const {host, event} = await createEvent(backend, {...WEDDING, capacity: 1});
    const closedEvent = await createPublishedEvent(host, {
      ...SEMINAR,
      registrationOpen: false,
    });
    await addGuest(host, event);
    await context.openApp({user});
    await waitForText('No events yet');
    await captureState('full', event, 'Event is full');
    await captureState('closed', closedEvent, 'Registration is closed');
    await endEvent(host, event);
    await captureState('ended', event, 'This event has ended');
    await captureState('draft', await createDraftEvent(host), 'Not open yet');
    const joinedEvent = await createPublishedEvent(host, SEMINAR);
    await registerGuest(user, joinedEvent);
    await captureState('registered', joinedEvent, 'View your registration');
    await captureState('unknown', {slug: 'unknown000'}, 'find this event');
    await context.holdServer();
    await navigate('Registration', {slug: 'loading000'});
    await capture('loading');
    await context.failServer();
    await captureState('error', {slug: 'failing000'}, 'Try again');
    await context.setOffline();
    await captureState('offline', {slug: 'offline000'}, 'back online');
  },
};
