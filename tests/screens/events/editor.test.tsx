import {collections, paths} from '@foyer/domain/model';
import {screen, waitFor} from '@testing-library/react-native';
import {createPngBytes} from '../../functions/files/fileFixtures';
import {
  addGuest,
  createHost,
  createPublishedEvent,
  endEvent,
  readEmails,
  setUpTestBackend,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();
const JUNE_EVENING = {
  startAt: Date.parse('2037-06-12T16:00Z'),
  timeZone: 'Europe/Berlin',
};

let host;
beforeEach(async () => {
  host = await createHost(backend);
});

const openEditor = event =>
  renderApp(backend, {
    user: host,
    route: 'EventEditor',
    params: {eventId: event?.id},
  });

async function readHostEvents() {
  return (await backend.readCollection(collections.events())).filter(
    ({hostId}) => hostId === host.userId,
  );
}

async function saveChanges(event) {
  await press('Save changes');
  await screen.findByText('Changes saved');
  return backend.readDocument(paths.event(event.id));
}

async function pickBanner(app, content) {
  app.device.queuePickedFile({
    name: 'banner.png',
    mimeType: 'image/png',
    content: content ?? (await createPngBytes()),
  });
  await press('Add banner');
}

describe('a new event', () => {
  it('is saved as a draft with every field', async () => {
    await openEditor();

    await press('Wedding', 'radio');
    await fillFields({
      Title: 'Amara & Jonas',
      'Venue (optional)': 'Orangery Hall',
      'Address (optional)': 'Gartenstraße 12',
      'Hosted by (optional)': 'The Okafors',
      'Description (optional)': 'Black tie',
    });
    await press('Save draft');
    await screen.findByText('This is a draft');

    expect(await readHostEvents()).toMatchObject([
      {
        title: 'Amara & Jonas',
        occasionType: 'wedding',
        venueName: 'Orangery Hall',
        venueAddress: 'Gartenstraße 12',
        hostedBy: 'The Okafors',
        description: 'Black tie',
        capacity: null,
        publishedAt: null,
      },
    ]);
  });

  it('names the host unless they change it', async () => {
    await openEditor();

    expect(
      await screen.findByLabelText('Hosted by (optional)'),
    ).toHaveDisplayValue('Maya Okafor');
  });

  it('needs a title and a capacity of at most 10,000', async () => {
    await openEditor();

    await fillFields({'Capacity (optional)': '10001'});
    await press('Publish');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a whole number from 1 to 10,000'),
    ).toBeOnTheScreen();
  });

  it('is created once when the response is lost and the save is repeated', async () => {
    await openEditor();
    backend.dropNextResponse('createEvent');
    await fillFields({Title: 'Spring Seminar'});
    await press('Publish');
    await screen.findByRole('alert');

    await press('Publish');
    await screen.findByText('Registration is open');

    expect(await readHostEvents()).toHaveLength(1);
  });

  it('is refused with the upgrade notice at the plan limit, keeping the input', async () => {
    host = await createHost(backend, {plan: {eventLimit: 1}});
    await createPublishedEvent(host);
    await openEditor();

    await fillFields({Title: 'Second event'});
    await press('Publish');
    await screen.findByRole('button', {name: 'Publish', disabled: false});

    expect(screen.getByText('Upgrade needed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second event');
    expect(await readHostEvents()).toHaveLength(1);
  });
});

describe('the banner', () => {
  it('is retried after a failed upload without a second event', async () => {
    const app = await openEditor();
    await fillFields({Title: 'Spring Seminar'});
    await pickBanner(app);
    backend.fileServer.setAvailable(false);
    await press('Publish');
    await screen.findByText('The event is saved, but its banner isn’t');

    backend.fileServer.setAvailable(true);
    await press('Try again');
    await screen.findByText('Registration is open');

    expect(await readHostEvents()).toMatchObject([
      {bannerKey: expect.stringMatching(/^banners\//)},
    ]);
  });

  it('is refused above 5 MB', async () => {
    await pickBanner(await openEditor(), Buffer.alloc(5 * 1024 * 1024 + 1));

    expect(
      await screen.findByText('Choose a file of 5 MB or less.'),
    ).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const event = await createPublishedEvent(host, {
      bannerKey: 'banners/event/previous',
    });
    await openEditor(event);

    await press('Remove banner');

    expect((await saveChanges(event)).bannerKey).toBeNull();
  });
});

describe('the schedule', () => {
  it('keeps the duration when the start moves', async () => {
    const event = await createPublishedEvent(host, JUNE_EVENING);
    const app = await openEditor(event);

    app.device.queueDateTime(Date.parse('2037-06-19T16:00Z'));
    await press('Start date: Fri 12 Jun 2037');

    expect((await saveChanges(event)).endAt).toBe(
      Date.parse('2037-06-19T20:00Z'),
    );
  });

  it('refuses an end before the start', async () => {
    const app = await openEditor(
      await createPublishedEvent(host, JUNE_EVENING),
    );

    app.device.queueDateTime(Date.parse('2037-06-12T15:00Z'));
    await press('End time: 22:00');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeOnTheScreen();
  });

  it('keeps 18:00 when the time zone changes', async () => {
    const event = await createPublishedEvent(host, JUNE_EVENING);
    await openEditor(event);

    await press('Time zone: Berlin time');
    await fillFields({Search: 'new york'});
    await press(/New York time/);

    expect(await saveChanges(event)).toMatchObject({
      timeZone: 'America/New_York',
      startAt: Date.parse('2037-06-12T22:00Z'),
    });
  });
});

describe('a published event', () => {
  async function changeVenue() {
    const event = await createPublishedEvent(host);
    const guest = await addGuest(host, event);
    await openEditor(event);
    await fillFields({'Venue (optional)': 'Palm House'});
    await screen.findByText('Tell guests');
    return {event, guest};
  }

  it('tells guests about a new venue', async () => {
    const {event, guest} = await changeVenue();

    await saveChanges(event);

    expect((await readEmails(backend, guest.email)).at(-1).text).toContain(
      'Palm House',
    );
  });

  it('changes the venue silently when the host opts out', async () => {
    const {event, guest} = await changeVenue();

    await press('Tell guests', 'checkbox');
    await saveChanges(event);

    expect(await readEmails(backend, guest.email)).toEqual([]);
  });

  it('refuses a capacity below the headcount with that number', async () => {
    const event = await createPublishedEvent(host);
    await addGuest(host, event, {partySize: 4});
    await openEditor(event);

    await fillFields({'Capacity (optional)': '3'});
    await press('Save changes');

    expect(
      await screen.findByText(/4 people are already registered/),
    ).toBeOnTheScreen();
  });
});

it('asks before discarding edits', async () => {
  const app = await openEditor();
  await fillFields({Title: 'Spring Seminar'});

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring Seminar');
  await press('Back');
  await press('Discard');

  await waitFor(() => expect(app.getRouteName()).toBe('HostHome'));
});

it('has no form for an ended event', async () => {
  await openEditor(await endEvent(host, await createPublishedEvent(host)));

  expect(await screen.findByText('This event has ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
