import {collections, paths} from '@foyer/domain/model';
import {screen, waitFor} from '@testing-library/react-native';
import {
  addGuest,
  addTicketedGuest,
  createDraftEvent,
  createHost,
  createPublishedEvent,
  endEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {getRegistrationUrl} from '../../support/webPages';

const backend = setUpTestBackend();

let host;
beforeEach(async () => {
  host = await createHost(backend);
});

const openDashboard = ({id}) =>
  renderApp(backend, {
    user: host,
    route: 'EventDashboard',
    params: {eventId: id},
  });

it('updates its tiles as guests are added', async () => {
  const event = await createPublishedEvent(host);
  await addTicketedGuest(host, event, {partySize: 2});
  await openDashboard(event);
  await screen.findByLabelText('Guests, 1, 2 people');

  await addGuest(host, event);

  expect(await screen.findByLabelText('Guests, 2, 3 people')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seating, 1, 1 to seat')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Attendance, 0%, of 1'),
  ).toBeOnTheScreen();
});

it('counts the cached guest list after an offline launch', async () => {
  const event = await createPublishedEvent(host);
  await addTicketedGuest(host, event, {partySize: 2});
  await addGuest(host, event);
  const params = {eventId: event.id};
  const app = await renderApp(backend, {user: host, route: 'Scanner', params});
  await screen.findByText('0 of 1 checked in');
  await app.goBack();
  await app.navigate('EventDashboard', params);
  await screen.findByText(/^Ready offline, updated/);

  await app.setNetwork('offline');
  await app.restart();
  await screen.findByText('2 registered');
  await app.navigate('EventDashboard', params);

  expect(await screen.findByLabelText('Guests, 2, 3 people')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seating, 1, 1 to seat')).toBeOnTheScreen();
  expect(screen.getByLabelText('Categories, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Files, Offline')).toBeOnTheScreen();
});

it('shows the places taken and the parties waiting beside the link', async () => {
  const event = await createPublishedEvent(host, {
    capacity: 2,
    waitlistEnabled: true,
  });
  await registerGuest(backend, event);
  await registerGuest(backend, event, {partySize: 2, joinWaitlist: true});

  await openDashboard(event);

  expect(
    await screen.findByText('1 of 2 places taken · 1 waiting'),
  ).toBeOnTheScreen();
});

it('offers open seating while nobody is seated', async () => {
  const event = await createPublishedEvent(host);
  await addGuest(host, event);
  const app = await openDashboard(event);
  await screen.findByLabelText('Seating, 1, to seat');

  await press('No seating plan? Use open seating');

  expect(app.getRouteName()).toBe('EventOptions');
});

it('leads from a screen of a deleted event back to Host Home', async () => {
  const app = await openDashboard({id: 'deleted'});
  await screen.findByText('This event no longer exists.');
  await app.navigate('Files', {eventId: 'deleted'});

  await press('Go back');

  expect(app.getRouteName()).toBe('HostHome');
});

it('opens the screen of each tile', async () => {
  const app = await openDashboard(await createPublishedEvent(host));
  const routeNames = [];

  for (const label of [
    'Guests',
    'Categories',
    'Seating',
    'Check-in',
    'Attendance',
    'Files',
    'Messages',
    'Export',
  ]) {
    await press(new RegExp(`^${label},`));
    routeNames.push(app.getRouteName());
    await app.goBack();
  }

  expect(routeNames).toEqual([
    'Guests',
    'Categories',
    'Seating',
    'Scanner',
    'Attendance',
    'Files',
    'Threads',
    'Export',
  ]);
});

it('mentions no seats for an open-seating event', async () => {
  const event = await createPublishedEvent(host, {seatingMode: 'open'});
  await addGuest(host, event);

  await openDashboard(event);
  await screen.findByLabelText('Tickets, 1, issued');

  expect(screen.queryByText(/seat/i)).toBeNull();
});

it('shows the link only after a draft is published', async () => {
  await openDashboard(await createDraftEvent(host));
  await screen.findByText('This is a draft');
  expect(screen.queryByText('Copy link')).toBeNull();

  await press('Publish event');

  expect(await screen.findByText('Copy link')).toBeOnTheScreen();
});

it('shares the registration link', async () => {
  const event = await createPublishedEvent(host);
  const app = await openDashboard(event);

  await press('Share');

  expect(app.device.sharedTexts).toEqual([
    `Register for Spring Seminar: ${getRegistrationUrl(backend, event)}`,
  ]);
});

it('opens the venue address in maps', async () => {
  const app = await openDashboard(
    await createPublishedEvent(host, {venueAddress: '1 Quay Street'}),
  );

  await press(/1 Quay Street/);

  expect(app.device.mapQueries).toEqual(['1 Quay Street']);
});

it('shows when a live event locks', async () => {
  await openDashboard(
    await createPublishedEvent(host, {
      startAt: Date.parse('2037-06-12T16:00Z'),
      firstCheckInAt: 1,
    }),
  );

  expect(
    await screen.findByText('Becomes read-only on Sat 13 June, 10:00'),
  ).toBeOnTheScreen();
});

it('offers export, duplication and deletion, but no editing, for an ended event', async () => {
  await openDashboard(await endEvent(host, await createPublishedEvent(host)));
  await screen.findByText('Export guest list');
  expect(screen.queryByLabelText('Edit event')).toBeNull();

  await press('More actions');

  expect(
    screen
      .getAllByText(/event$|options$|announcement$/)
      .map(text => text.props.children),
  ).toEqual(['Duplicate event', 'Delete event']);
});

it('duplicates the event as a draft without guests', async () => {
  const event = await createPublishedEvent(host);
  await addGuest(host, event);
  await openDashboard(event);

  await press('More actions');
  await press('Duplicate event');
  await fillFields({Title: 'Autumn Seminar'});
  await press('Create copy');

  expect(await screen.findByText('This is a draft')).toBeOnTheScreen();
  expect(screen.getByText('Autumn Seminar')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Guests, 0, registered'),
  ).toBeOnTheScreen();
});

describe('deletion', () => {
  async function typeDeletionTitle(event, title) {
    const app = await openDashboard(event);
    await press('More actions');
    await press('Delete event');
    await fillFields({'Event title': title});
    return app;
  }

  it('is disabled until the whole title is typed', async () => {
    await typeDeletionTitle(await createPublishedEvent(host), 'Spring');

    expect(screen.getByRole('button', {name: 'Delete event'})).toBeDisabled();
  });

  it('removes the event, tells its guests and returns home', async () => {
    const event = await createPublishedEvent(host);
    const guest = await addGuest(host, event);
    const app = await typeDeletionTitle(event, 'Spring Seminar');

    await press('Delete event');
    await waitFor(() => expect(app.getRouteName()).toBe('HostHome'));

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
    expect(await backend.readDocument(paths.event(event.id))).toBeNull();
    expect(await backend.readCollection(collections.guests(event.id))).toEqual(
      [],
    );
    expect((await readEmails(backend, guest.email)).at(-1).subject).toMatch(
      /cancelled/i,
    );
  });
});
