import {collections, paths} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {addGuest, registerGuest, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createEventAndUser, PARTY_MEAL_QUESTION} from './support';

const backend = setUpTestBackend();

async function openInvitation(eventFields = {}, partySize = 1) {
  const {host, event, user} = await createEventAndUser(backend, eventFields);
  const guest = await addGuest(host, event, {email: user.email, partySize});
  await host.call('sendInvitations', {eventId: event.id});
  await renderApp(backend, {user});
  await press(/Spring Seminar/);
  return {
    host,
    event,
    readGuest: () => backend.readDocument(paths.guest(event.id, guest.id)),
  };
}

async function openWaitlistEntry() {
  const {host, event, user} = await createEventAndUser(backend, {
    capacity: 1,
    waitlistEnabled: true,
  });
  const guest = await addGuest(host, event);
  const entry = await registerGuest(user, event, {joinWaitlist: true});
  await renderApp(backend, {
    user,
    route: 'GuestEvent',
    params: {eventId: event.id, guestId: entry.id},
  });
  await screen.findByText('You’re next in line');
  return {host, event, guest};
}

it('confirms a lone guest with one press', async () => {
  const {readGuest} = await openInvitation();

  await press('I’m coming');

  expect(await screen.findByText('Cancel registration')).toBeOnTheScreen();
  expect(await readGuest()).toMatchObject({replyStatus: 'coming'});
});

it('stores a reply with a smaller party and an answer', async () => {
  const {readGuest} = await openInvitation(
    {questions: [PARTY_MEAL_QUESTION]},
    3,
  );

  await press('I’m coming');
  await press('Decrease party size');
  fireEvent.press(screen.getByText('Fish'));
  await press('Send reply');

  expect(await screen.findByText('Party of 2')).toBeOnTheScreen();
  expect(await readGuest()).toMatchObject({
    replyStatus: 'coming',
    partySize: 2,
    answers: {meal: ['fish']},
  });
});

it('tells a guest who declined that the event has since filled up', async () => {
  const {host, event, readGuest} = await openInvitation({capacity: 1});
  await press('I can’t make it');
  await press('Decline');
  await screen.findByText('Not coming');
  await addGuest(host, event);

  await press('I can come after all');

  expect(await screen.findByText('Event is full')).toBeOnTheScreen();
  expect(await readGuest()).toMatchObject({replyStatus: 'notComing'});
});

it('shows the registration once a waiting party is admitted', async () => {
  const {host, event, guest} = await openWaitlistEntry();

  await host.call('deleteGuests', {eventId: event.id, guestIds: [guest.id]});

  expect(await screen.findByText('Cancel registration')).toBeOnTheScreen();
  expect(screen.getByText('Awaiting seat')).toBeOnTheScreen();
});

it('refreshes the waitlist position after a reconnection', async () => {
  const {host, event, user} = await createEventAndUser(backend, {
    capacity: 1,
    waitlistEnabled: true,
  });
  await addGuest(host, event);
  const firstEntry = await registerGuest(backend, event, {joinWaitlist: true});
  await registerGuest(user, event, {joinWaitlist: true});
  const app = await renderApp(backend, {user});
  await press(/Spring Seminar/);
  await screen.findByText('Number 2 in line');
  await app.setNetwork('offline');
  await requestPage(getGuestPageUrl(backend, firstEntry), {
    intent: 'leaveWaitlist',
  });

  await app.setNetwork('online');

  expect(await screen.findByText('You’re next in line')).toBeOnTheScreen();
});

it('returns to an empty home after leaving the waitlist', async () => {
  const {event} = await openWaitlistEntry();

  await press('Leave the waitlist');
  await press('Leave');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(await backend.readCollection(collections.waitlist(event.id))).toEqual(
    [],
  );
});
