import {screen} from '@testing-library/react-native';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  registerGuest,
} from '../../support';
import {renderApp} from '../../support/renderApp';

export const MEAL_QUESTION = {
  id: 'meal',
  label: 'Main course',
  type: 'choice',
  choices: [
    {id: 'fish', label: 'Fish', isArchived: false},
    {id: 'beef', label: 'Beef', isArchived: false},
  ],
  isRequired: true,
  scope: 'party',
  isArchived: false,
};

export async function createEventAndUser(backend, eventFields = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, eventFields);
  return {host, event, user: await createGuestUser(backend)};
}

/** Registers a new guest account and opens its Guest Event screen. */
export async function openGuestEvent(backend, eventFields = {}, details = {}) {
  const {host, event, user} = await createEventAndUser(backend, eventFields);
  const guest = await registerGuest(user, event, details);
  const params = {eventId: event.id, guestId: guest.id};
  const app = await renderApp(backend, {user, route: 'GuestEvent', params});
  await screen.findByText('Message host');
  return {app, host, event, user, guest, params};
}
