import {paths} from '@foyer/domain/model';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getTicketPayload} from '../../door/doorFixtures';
import {startHeadlessPhone} from '../../door/startHeadlessPhone';
import {
  addGuest,
  addGuests,
  addTable,
  addTicketedGuest,
  endEvent,
  readEmails,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {fillFields} from '../../support/interactions';
import {pressLabel, pressText, setUpEvent} from './support';

const backend = setUpTestBackend();

function expectRows(expectedNames) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Inés Muñoz|Adam Novak|Zed Hill)$/)
        .map(text => text.props.children)
        .sort(),
    ).toEqual(expectedNames),
  );
}

async function openList(overrides) {
  const setup = await setUpEvent(backend, overrides);
  const rows = [
    {name: 'Adam Novak', category: 'Family'},
    {name: 'Inés Muñoz', category: 'Family'},
    {name: 'Zed Hill'},
  ];
  const guests = await addGuests(setup.host, setup.event, rows);
  await setup.openScreen('Guests');
  await expectRows(['Adam Novak', 'Inés Muñoz', 'Zed Hill']);
  return {...setup, guests};
}

async function chooseFilter(filterName, optionLabel) {
  await pressLabel(filterName);
  // Until the sheet opens, a row's chip can have the option's text.
  await screen.findByText('Everyone');
  await pressText(optionLabel);
}

async function selectAdamAndZed() {
  fireEvent(screen.getByText('Adam Novak'), 'longPress');
  await pressText('Zed Hill');
}

describe('the guest list', () => {
  it('searches ignoring case, accents and word order', async () => {
    await openList();

    await fillFields({'Search guests': 'MUNOZ ines'});

    await expectRows(['Inés Muñoz']);
  });

  it('renders only the changed row when another phone checks a guest in', async () => {
    const {host, event, guests} = await openList({seatingMode: 'open'});
    const otherPhone = await startHeadlessPhone(host, event.id);
    // Rendering a row again gives its text a new props object.
    const readRowProps = () =>
      guests.map(({name}) => screen.getByText(name).props);
    const previousProps = readRowProps();

    await otherPhone.commands.scanTicket(getTicketPayload(guests[1]));
    await screen.findByText('Checked in');
    await otherPhone.stop();

    expect(
      readRowProps().map((props, index) => props !== previousProps[index]),
    ).toEqual([false, true, false]);
  });

  it('combines the category and seat filters', async () => {
    const {host, event, guests} = await openList();
    await seatGuest(host, guests[0], await addTable(host, event));

    await chooseFilter('Category', 'Family');
    await chooseFilter('Seat', 'No seat');

    await expectRows(['Inés Muñoz']);
  });

  it('filters by check-in', async () => {
    const {event, guests} = await openList();
    await backend.firestore
      .doc(paths.guest(event.id, guests[2].id))
      .update({checkedInAt: Date.now(), arrivedCount: 1});

    await chooseFilter('Check-in', 'Not arrived');

    await expectRows(['Adam Novak', 'Inés Muñoz']);
  });

  it('filters by a reply that the host entered', async () => {
    await openList();
    await pressText('Zed Hill');
    await pressText('Not coming');
    await pressLabel('Close');
    await screen.findByRole('button', {name: 'Not coming'});

    await chooseFilter('Reply', 'Not coming');

    await expectRows(['Zed Hill']);
  });

  it('sets a new category on the selected guests', async () => {
    await openList();
    await selectAdamAndZed();

    await pressText('Set category');
    await pressText('New category');
    await fillFields({Name: 'Choir'});
    await pressText('Create category');

    await waitFor(() => expect(screen.getAllByText('Choir')).toHaveLength(2));
  });

  it('deletes the selected guests after a confirmation', async () => {
    await openList();
    await selectAdamAndZed();

    await pressText('Delete');
    await screen.findByText('Delete 2 guests?');
    await pressText('Delete');

    await expectRows(['Inés Muñoz']);
  });

  it('never mentions seats for open seating', async () => {
    await openList({seatingMode: 'open'});

    await pressText('Zed Hill');
    await pressText('Delete guest');
    await screen.findByText('Delete Zed Hill?');

    expect(
      screen.queryAllByText(/seat/i, {includeHiddenElements: true}),
    ).toEqual([]);
  });

  it('removes its editing controls when the event ends', async () => {
    const {host, event} = await openList();

    await endEvent(host, event);

    await screen.findByText(/read-only/);
    expect(screen.queryByText('Add guest')).toBeNull();
  });
});

describe('the guest sheet', () => {
  it('shares the ticket link of a guest without an email', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event, {
      email: null,
      phone: '07700 900123',
    });
    const app = await openScreen('Guests', {guestId: guest.id});

    await pressText('Share ticket');

    await waitFor(() =>
      expect(app.device.sharedTexts).toEqual([
        expect.stringContaining(`/g/${guest.accessToken}`),
      ]),
    );
  });

  it('resends the ticket', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event);
    await openScreen('Guests', {guestId: guest.id});
    await screen.findByText('Sent');

    await pressText('Resend ticket');

    await waitFor(async () =>
      expect(await readEmails(backend, guest.email)).toHaveLength(2),
    );
  });

  it('shows that the last email failed', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    backend.inbox.rejectedAddresses.add('typo@example.test');
    const guest = await addTicketedGuest(host, event, {
      email: 'typo@example.test',
    });

    await openScreen('Guests', {guestId: guest.id});

    expect(
      await screen.findByText('Failed. Check the address'),
    ).toBeOnTheScreen();
  });

  it('shows companions, answers and the private note', async () => {
    const question = {
      id: 'diet',
      label: 'Diet',
      type: 'text',
      choices: [],
      isRequired: false,
      scope: 'party',
      isArchived: false,
    };
    const {host, event, openScreen} = await setUpEvent(backend, {
      questions: [question],
    });
    const guest = await addGuest(host, event, {
      partySize: 2,
      companionNames: ['Rui'],
      answers: {diet: ['Vegan']},
      note: 'Late',
    });

    await openScreen('Guests', {guestId: guest.id});

    expect(await screen.findByText('Late')).toBeOnTheScreen();
    expect(screen.getByText('Rui')).toBeOnTheScreen();
    expect(screen.getByText('Vegan')).toBeOnTheScreen();
  });
});
