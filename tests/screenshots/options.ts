import {
  addGuests,
  createDraftEvent,
  createHost,
  createPublishedEvent,
  endEvent,
} from '../support';
import {createWedding} from './options/createWedding';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {SceneContext, Scenes} from './runner/scene';

const ROUTES = [
  'EventOptions',
  'Questions',
  'Answers',
  'Invitations',
  'Waitlist',
];

async function openWedding({backend, openApp}: SceneContext, route: string) {
  const wedding = await createWedding(backend);
  await openApp({user: wedding.host, route, params: wedding.params});
  return wedding;
}

async function captureRoutes(
  {navigate, page, capture}: SceneContext,
  params: object,
) {
  for (const route of ROUTES) {
    await navigate(route, params);
    await page.waitForTimeout(1500);
    await capture(route);
  }
}

export const scenes: Scenes = {
  async options(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'EventOptions');
    await waitForText('Send tickets (4)');
    await capture('filled');
    await press('Open seating');
    await capture('switch-mode');
    await press('Cancel');
    await press('Send tickets (4)');
    await capture('send-tickets');
  },

  async questions(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Questions');
    await waitForText('No longer asked');
    await capture('filled');
    await press('Options for Main course');
    await capture('menu');
    await press('Close');
    await press('Preview');
    await press('Increase party size');
    await press('Trout');
    await capture('preview', {height: 1200});
    await context.page.getByRole('tab', {name: 'Questions'}).click();
    await press('Main course');
    await waitForText('Edit question');
    await capture('editor');
    await press('Back');
    await press('Add question');
    await press('Save question');
    await waitForText('Enter a question');
    await capture('editor-invalid');
  },

  async answers(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Answers');
    await waitForText('Braised beef');
    await capture('filled');
    await press('Show all 4');
    await capture('all-texts');
  },

  async invitations(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Invitations');
    await waitForText('Not invited');
    await capture('filled');
    await press('Not coming: 0');
    await capture('nobody-declined');
    await press('Send invitations (1)');
    await capture('confirm');
  },

  async draftInvitations({backend, openApp, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createDraftEvent(host);
    await addGuests(host, event, 3);
    await openApp({
      user: host,
      route: 'Invitations',
      params: {eventId: event.id},
    });
    await waitForText('Publish event');
    await capture();
  },

  async waitlist(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Waitlist');
    await waitForText('Kofi Boateng +1');
    await capture('filled');
    await press('Admit Kofi Boateng');
    await capture('raise-capacity');
  },

  async empty(context) {
    const host = await createHost(context.backend);
    const {id: eventId} = await createPublishedEvent(host);
    await context.openApp({user: host});
    await captureRoutes(context, {eventId});
    await host.call('updateEventOptions', {eventId, waitlistEnabled: true});
    await context.waitForText('Nobody is waiting');
    await context.capture('nobody-waiting');
  },

  async readOnly(context) {
    const {host, event, params} = await openWedding(context, 'EventOptions');
    await endEvent(host, event);
    await context.waitForText('read-only');
    await captureRoutes(context, params);
  },

  async offline(context) {
    const {params} = await openWedding(context, 'EventOptions');
    await context.waitForText('Send tickets (4)');
    await context.setOffline();
    await captureRoutes(context, params);
  },

  async loading(context) {
    const {params} = await openWedding(context, 'Questions');
    await context.waitForText('No longer asked');
    await context.holdServer();
    await context.navigate('Waitlist', params);
    await context.capture();
  },

  async error({backend, openApp, navigate, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openApp({user: host});
    await waitForText(event.title);
    await runWithFailingListeners(backend, async () => {
      await navigate('Invitations', {eventId: event.id});
      await waitForText('This didn’t load');
      await capture();
    });
  },

  async deletedEvent({backend, openApp, waitForText, capture}) {
    const user = await createHost(backend);
    await openApp({user, route: 'Questions', params: {eventId: 'deleted'}});
    await waitForText('no longer exists');
    await capture();
  },
};
