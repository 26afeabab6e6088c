import {paths} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {findGreenCard, findRedCard, scanCode} from '../screens/door/doorScreen';
import {setUpEvent} from '../screens/guests/support';
import {readLastEmail} from '../screens/options/readLastEmail';
import {createGuestUser, setUpTestBackend, waitUntil} from '../support';
import {press} from '../support/interactions';
import {renderApp} from '../support/renderApp';
import {getRegistrationUrl, requestPage} from '../support/webPages';

const backend = setUpTestBackend();

it('Seminar: open seating, fill up, waitlist, a cancellation, check in', async () => {
  const {event, openScreen} = await setUpEvent(backend, {capacity: 2});
  const registerOnWeb = async fields =>
    (await requestPage(getRegistrationUrl(backend, event), fields)).text;
  const optionsApp = await openScreen('EventOptions');
  await press('Open seating', 'radio');
  fireEvent(screen.getByLabelText('Waitlist'), 'valueChange', true);
  await waitUntil(async () => {
    const {seatingMode, waitlistEnabled} = await backend.readDocument(
      paths.event(event.id),
    );
    return seatingMode === 'open' && waitlistEnabled;
  });
  await optionsApp.quit();

  const ana = await createGuestUser(backend);
  const guestApp = await renderApp(backend, {
    user: ana,
    route: 'Registration',
    params: {slug: event.slug},
  });
  await press('Register');
  await press(/View your/);
  await screen.findByText('Admits');
  expect(screen.queryByText(/seat/i)).toBeNull();
  const anaEmail = await readLastEmail(backend, ana.email);

  await registerOnWeb({name: 'Chen Wei', email: 'chen@example.test'});
  const kofi = {name: 'Kofi Boateng', email: 'kofi@example.test'};
  expect(await registerOnWeb(kofi)).toContain('Event is full');
  await registerOnWeb({...kofi, joinWaitlist: 'true'});
  await registerOnWeb({
    name: 'Noor Patel',
    email: 'noor@example.test',
    joinWaitlist: 'true',
  });
  const {guestPageUrl} = await readLastEmail(backend, kofi.email);
  expect((await requestPage(guestPageUrl)).text).toContain('On the waitlist');

  await press('Cancel registration');
  await press('Yes, cancel');
  await screen.findByText('Not coming');
  await guestApp.quit();

  const hostApp = await openScreen('Waitlist');
  expect(await screen.findByText('Noor Patel')).toBeOnTheScreen();
  expect(screen.getByText('1 party · 1 person')).toBeOnTheScreen();

  await hostApp.navigate('Scanner', {eventId: event.id});
  await screen.findByText('Up to date');
  await scanCode(hostApp, anaEmail.ticketPayload);
  expect((await findRedCard()).getByText('Ticket revoked')).toBeOnTheScreen();
  await scanCode(
    hostApp,
    (await readLastEmail(backend, 'kofi@example.test')).ticketPayload,
  );
  const card = await findGreenCard();
  expect(card.getByText('Kofi Boateng')).toBeOnTheScreen();
  expect(card.queryByText(/seat|table/i)).toBeNull();
  expect(await screen.findByText('1 of 2 checked in')).toBeOnTheScreen();
}, 120_000);
