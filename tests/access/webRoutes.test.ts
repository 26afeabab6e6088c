import {
  addGuest,
  createPublishedEvent,
  createRequestId,
  setUpTestBackend,
} from '../support';
import {readSourceFiles} from '../support/readSourceFiles';
import {getGuestPageUrl, requestPage} from '../support/webPages';
import {
  createScenario,
  EVERYONE,
  HOST_AND_GUEST,
  listAllowedActors,
} from './scenario';

const CASES = [
  ['GET /.well-known/apple-app-site-association', EVERYONE],
  ['GET /.well-known/assetlinks.json', EVERYONE],
  ['GET /banners/:eventId/:bannerId', EVERYONE],
  ['GET /banners/:eventId/:bannerId/preview.jpg', EVERYONE],
  ['GET /covers/:occasionType.svg', EVERYONE],
  ['GET /covers/:occasionType/preview.jpg', EVERYONE],
  ['GET /icon.svg', EVERYONE],
  ['GET /r/:slug', EVERYONE],
  ['POST /r/:slug', EVERYONE],
  ['GET /r/:slug/calendar.ics', EVERYONE],
  ['GET /g/:accessToken', HOST_AND_GUEST],
  ['POST /g/:accessToken', HOST_AND_GUEST],
  ['GET /g/:accessToken/calendar.ics', HOST_AND_GUEST],
  ['GET /g/:accessToken/files/:fileId', HOST_AND_GUEST],
  ['GET /g/:accessToken/ticket.png', HOST_AND_GUEST],
];

const backend = setUpTestBackend({deliversNotifications: false});

let scenario;
beforeAll(async () => {
  scenario = await createScenario(backend);
});

// Pages have no session: the token is the credential. Only those who can read
// the guest document know it; the others try the guest's ID.
async function requestRoute(route, actorName) {
  const {event, eventId, fileId, guestId, guestRecord, actors} = scenario;
  const parameters = {
    ...event,
    eventId,
    fileId,
    bannerId: event.bannerKey.split('/').at(-1),
    accessToken: HOST_AND_GUEST.includes(actorName)
      ? guestRecord.accessToken
      : guestId,
  };
  const form = {
    name: 'Chen Wei',
    email: `${actorName}@example.test`,
    partySize: '1',
    requestId: createRequestId(),
  };
  const messageForm = {
    intent: 'sendMessage',
    body: 'Hello',
    requestId: createRequestId(),
  };
  const [method, template] = route.split(' ');
  const response = await fetch(
    backend.settings.publicBaseUrl +
      template.replace(/:(\w+)/g, (_match, name) => parameters[name]),
    {
      method,
      headers: {Authorization: `Bearer ${actors[actorName].idToken ?? ''}`},
      body:
        method === 'POST'
          ? new URLSearchParams(template.startsWith('/g/') ? messageForm : form)
          : undefined,
    },
  );
  expect([200, 404]).toContain(response.status);
  return response;
}

it('has a case for every route', () => {
  const routes = readSourceFiles('functions/src/pages').flatMap(({text}) =>
    [
      ...text.matchAll(/\.(get|post|put|patch|delete|all)\(\s*'(\/[^']*)'/g),
    ].map(([, method, template]) => `${method.toUpperCase()} ${template}`),
  );

  expect(CASES.map(([route]) => route).sort()).toEqual(routes.sort());
});

it.each(CASES)(
  'serves %s to its actors only',
  async (route, expectedActors) => {
    const allowedActors = await listAllowedActors(
      async actorName => (await requestRoute(route, actorName)).ok,
    );

    expect(allowedActors).toEqual(expectedActors);
  },
);

it('shows nothing of a guest on the public page or on another guest’s page', async () => {
  const {actors, event, guestRecord} = scenario;
  const otherGuest = await addGuest(actors.host, event, {name: 'Lin Wei'});

  const {html} = await requestPage(getGuestPageUrl(backend, otherGuest));
  const publicHtml = await (
    await requestRoute('GET /r/:slug', 'stranger')
  ).text();

  expect(html).toContain('Lin');
  for (const field of ['email', 'accessToken', 'ticketCode']) {
    expect(html + publicHtml).not.toContain(guestRecord[field]);
  }
});

it('does not serve a file through the token of another event’s guest', async () => {
  const {otherHost} = scenario.actors;
  const outsider = await addGuest(
    otherHost,
    await createPublishedEvent(otherHost),
  );

  const {status} = await requestPage(
    `${getGuestPageUrl(backend, outsider)}/files/${scenario.fileId}`,
  );

  expect(status).toBe(404);
});
