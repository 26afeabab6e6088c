import {screen} from '@testing-library/react-native';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  registerGuest,
} from '../../support';
import {renderApp} from '../../support/renderApp';
import {MEAL_QUESTION} from '../../support/weddingFixtures';

export const PARTY_MEAL_QUESTION = {...MEAL_QUESTION, scope: 'party'};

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
