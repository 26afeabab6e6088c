import {renderCoverSvg} from '@foyer/domain/covers';
import type {Event} from '@foyer/domain/model';
import sharp from 'sharp';
import {uploadFile} from '../../../dev/uploadFile';
import {createDraftEvent, endEvent, registerGuest} from '../../support';
import {getRegistrationUrl} from '../../support/webPages';
import {
  createSeatedWedding,
  MEAL_QUESTION,
} from '../../support/weddingFixtures';
import {createEvent, LONG_EVENT_TEXT, SEMINAR} from '../guestSide/fixtures';
import type {SceneContext, Scenes} from '../runner/scene';
import {captureUrl, DESKTOP_PAGE, FULL_PAGE} from './capturePages';

async function createSeminar(
  {backend}: SceneContext,
  overrides: Partial<Event> = {},
) {
  const {host, event} = await createEvent(backend, {
    ...SEMINAR,
    description:
      'A morning of short talks on how cities stay cool, with coffee and time for questions.\n\nDoors open at nine.',
    ...overrides,
  });
  return {host, event, url: getRegistrationUrl(backend, event)};
}

async function submitRegistration(
  {page}: SceneContext,
  url: string,
  {email = 'ana@example.test', partySize = '1'} = {},
) {
  await page.goto(url);
  await page.getByLabel('Name', {exact: true}).fill('Ana Ribeiro');
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByLabel('Party size').selectOption(partySize);
  await page.getByRole('button', {name: /Register|Join/}).click();
}

export const registrationPageScenes: Scenes = {
  async registration(context) {
    const {backend, page, capture, press} = context;
    const {url} = await createSeminar(context);
    await captureUrl(context, 'open', url);
    await capture('desktop', DESKTOP_PAGE);
    await submitRegistration(context, url, {email: 'ana@example'});
    await capture('invalid', FULL_PAGE);
    await submitRegistration(context, url);
    await capture('confirmed', FULL_PAGE);
    await submitRegistration(context, url);
    await capture('duplicate', FULL_PAGE);
    await press('Email me my link again');
    await capture('link-sent', FULL_PAGE);

    const {event} = await createSeatedWedding(backend);
    await page.goto(getRegistrationUrl(backend, event));
    await page.getByLabel('Party size').selectOption('2');
    await capture('questions', FULL_PAGE);
  },

  async registrationCapacity(context) {
    const {backend, capture} = context;
    const waitlist = await createSeminar(context, {
      capacity: 1,
      waitlistEnabled: true,
      occasionType: 'social',
    });
    await submitRegistration(context, waitlist.url, {partySize: '2'});
    await capture('party-too-large', FULL_PAGE);
    await registerGuest(backend, waitlist.event);
    await captureUrl(context, 'waitlist', waitlist.url);
    await submitRegistration(context, waitlist.url);
    await capture('waitlisted', FULL_PAGE);

    const full = await createSeminar(context, {
      capacity: 1,
      occasionType: 'birthday',
      title: 'Theo turns 40',
    });
    await registerGuest(backend, full.event);
    await captureUrl(context, 'full', full.url);
    await context.press('Lost your link or ticket?');
    await capture('lost-link', FULL_PAGE);
  },

  async registrationStates(context) {
    const {backend} = context;
    const closed = await createSeminar(context, {
      ...LONG_EVENT_TEXT,
      registrationOpen: false,
      occasionType: 'meeting',
    });
    await captureUrl(context, 'closed-long', closed.url);

    const {host, event, url} = await createSeminar(context);
    const bytes = await sharp(Buffer.from(renderCoverSvg('brand')))
      .resize(1600, 900)
      .jpeg()
      .toBuffer();
    await uploadFile(backend.settings, host.idToken, {
      eventId: event.id,
      bytes,
    });
    await endEvent(host, event);
    await captureUrl(context, 'ended-banner', url);

    const slugs = {
      draft: (await createDraftEvent(host)).slug,
      unknown: 'unknown234',
      malformed: '%E0',
    };
    for (const [stateName, slug] of Object.entries(slugs)) {
      await captureUrl(context, stateName, getRegistrationUrl(backend, {slug}));
    }
  },

  async companionStep(context) {
    const {url} = await createSeminar(context, {
      questions: ['Starter', 'Main course', 'Dessert'].map((label, index) => ({
        ...MEAL_QUESTION,
        id: `course${index}`,
        label,
        isRequired: false,
      })),
    });
    await captureUrl(context, 'first', url);
    await submitRegistration(context, url, {partySize: '2'});
    await context.capture('second', FULL_PAGE);
  },
};
