import {collections} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  addGuest,
  endEvent,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {createEventAndUser, PARTY_MEAL_QUESTION} from './support';

const backend = setUpTestBackend();

function openRegistration({user, event}) {
  return renderApp(backend, {
    user,
    route: 'Registration',
    params: {slug: event.slug},
  });
}

function readGuests({event}) {
  return backend.readCollection(collections.guests(event.id));
}

it('registers a party with its companion and answer under the account', async () => {
  const context = await createEventAndUser(backend, {
    questions: [PARTY_MEAL_QUESTION],
  });
  await openRegistration(context);

  await press('Increase party size');
  fireEvent.changeText(screen.getByLabelText(/Name of guest 2/), 'Rui');
  fireEvent.press(screen.getByText('Beef'));
  await press('Register');
  await screen.findByText('You’re registered');
  await press('View your registration');

  expect(await screen.findByText('Ana Ribeiro, Rui')).toBeOnTheScreen();
  expect(await readGuests(context)).toMatchObject([
    {
      userId: context.user.userId,
      partySize: 2,
      companionNames: ['Rui'],
      answers: {meal: ['beef']},
    },
  ]);
});

it('leads to the ticket after registering for open seating', async () => {
  await openRegistration(
    await createEventAndUser(backend, {seatingMode: 'open'}),
  );

  await press('Register');
  await press('View your ticket');

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

it('asks for a missing required answer', async () => {
  const context = await createEventAndUser(backend, {
    questions: [PARTY_MEAL_QUESTION],
  });
  await openRegistration(context);

  await press('Register');

  expect(await screen.findByText('Choose an option')).toBeOnTheScreen();
  expect(await readGuests(context)).toEqual([]);
});

it('keeps the input after an offline attempt', async () => {
  const app = await openRegistration(await createEventAndUser(backend));
  fireEvent.changeText(
    await screen.findByLabelText('Phone (optional)'),
    '07700900123',
  );
  await app.setNetwork('offline');

  await press('Register');

  expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue(
    '07700900123',
  );
});

it('confirms a retry after a lost response, and registers once', async () => {
  const context = await createEventAndUser(backend);
  await openRegistration(context);
  backend.dropNextResponse('registerGuest');
  await press('Register');
  await screen.findByRole('alert');

  await press('Register');

  expect(await screen.findByText('You’re registered')).toBeOnTheScreen();
  expect(await readGuests(context)).toHaveLength(1);
});

it('offers the waitlist when the last place goes while the form is open', async () => {
  const context = await createEventAndUser(backend, {
    capacity: 1,
    waitlistEnabled: true,
  });
  await openRegistration(context);
  await screen.findByText('1 place left');
  await addGuest(context.host, context.event);

  await press('Register');
  await press('Join the waitlist');

  expect(await screen.findByText('You’re on the waitlist')).toBeOnTheScreen();
});

it('leads an account that is already registered to its registration', async () => {
  const context = await createEventAndUser(backend);
  await registerGuest(context.user, context.event);
  await openRegistration(context);

  await press('View your registration');

  expect(await screen.findByText('Message host')).toBeOnTheScreen();
});

it.each([
  [
    'full',
    {capacity: 1},
    ({host, event}) => addGuest(host, event),
    'Event is full',
  ],
  [
    'closed',
    {registrationOpen: false},
    () => undefined,
    'Registration is closed',
  ],
  [
    'ended',
    {},
    ({host, event}) => endEvent(host, event),
    'This event has ended.',
  ],
  ['draft', {publishedAt: null}, () => undefined, 'Not open yet'],
])(
  'shows a notice and no form for a %s event',
  async (_state, eventFields, prepareEvent, expectedText) => {
    const context = await createEventAndUser(backend, eventFields);
    await prepareEvent(context);

    await openRegistration(context);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Register')).toBeNull();
  },
);

it('loads a link that was opened offline once the network returns', async () => {
  const {user, event} = await createEventAndUser(backend);
  const app = await renderApp(backend, {user});
  await app.setNetwork('offline');
  await app.navigate('Registration', {slug: event.slug});
  await screen.findByText('You’re offline');

  await app.setNetwork('online');

  expect(
    await screen.findByRole('button', {name: 'Register'}),
  ).toBeOnTheScreen();
});
