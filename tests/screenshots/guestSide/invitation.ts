import {addGuest, createGuestUser, registerGuest} from '../../support';
import {MEAL_QUESTION} from '../../support/weddingFixtures';
import type {Scenes} from '../runner/scene';
import {createEvent, SEMINAR, WEDDING} from './fixtures';

export const invitationScenes: Scenes = {
  async invitation(context) {
    const {backend, openApp, waitForText, press, capture, setOffline} = context;
    const {host, event} = await createEvent(backend, {
      ...WEDDING,
      questions: [MEAL_QUESTION],
    });
    const guest = await addGuest(host, event, {partySize: 2});
    const link = `foyer://g/${guest.accessToken}`;
    await host.call('sendInvitations', {eventId: event.id});
    await openApp({link});
    await waitForText('Keep this event');
    await capture('signed-out');
    await openApp({link, user: await createGuestUser(backend)});
    await waitForText('Add to my events');
    await capture('link');
    await setOffline();
    await press('Add to my events');
    await capture('link-offline');
    await setOffline(false);
    await press('Add to my events');
    await waitForText('I’m coming');
    await capture();
    await press('I’m coming');
    await capture('reply');
    await press('Send reply');
    await capture('reply-invalid');
    await press('Back');
    await press('I can’t make it');
    await press('Decline');
    await waitForText('I can come after all');
    await capture('declined');
  },

  async invitationWithTicket({backend, openApp, press, waitForText, capture}) {
    const {host, event} = await createEvent(backend, {
      ...WEDDING,
      seatingMode: 'open',
    });
    const user = await createGuestUser(backend);
    await addGuest(host, event, {email: user.email});
    await openApp({user});
    await press('Amara & Jonas');
    await waitForText('I’m coming');
    await capture();
  },

  async waitlist({backend, openApp, waitForText, capture}) {
    const {host, event} = await createEvent(backend, {
      ...SEMINAR,
      capacity: 1,
      waitlistEnabled: true,
      seatingMode: 'open',
    });
    const user = await createGuestUser(backend);
    await addGuest(host, event);
    await registerGuest(backend, event, {joinWaitlist: true});
    const entry = await registerGuest(user, event, {joinWaitlist: true});
    await openApp({
      user,
      route: 'GuestEvent',
      params: {eventId: event.id, guestId: entry.id},
    });
    await waitForText('Number 2 in line');
    await capture();
  },
};
