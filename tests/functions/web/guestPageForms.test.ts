import {collections, paths} from '@foyer/domain/model';
import {endEvent, registerGuest, setUpTestBackend} from '../../support';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend();
const {createRegistration, requestGuestPage, sendHostMessage} =
  createPageFixtures(backend);

const readGuest = ({eventId, id}) =>
  backend.readDocument(paths.guest(eventId, id));

describe('replies', () => {
  it('cancelling frees the seats and capacity and tells the host', async () => {
    const {host, event, tables, guest} = await createSeatedWedding(backend);

    const {text} = await requestGuestPage(guest, {intent: 'decline'});
    await backend.outbox.flush();

    expect(text).toContain('Not coming');
    expect(
      (await backend.readDocument(paths.table(event.id, tables[2].id))).seats,
    ).not.toContain(guest.id);
    expect(await backend.readDocument(paths.counters(event.id))).toMatchObject({
      headcount: 0,
    });
    expect(
      backend.pushSender.messages.filter(({userId}) => userId === host.userId),
    ).toMatchObject([{title: 'Ana Ribeiro +1 can’t come'}]);
  });

  it('an invited guest confirms with a smaller party and answers', async () => {
    const {host, event, guest} = await createSeatedWedding(backend);
    await host.call('sendInvitations', {eventId: event.id});
    expect((await requestGuestPage(guest)).text).toContain('Can you come?');

    await requestGuestPage(guest, {
      intent: 'confirm',
      partySize: '1',
      'answers.meal.0': 'beef',
    });

    expect(await readGuest(guest)).toMatchObject({
      replyStatus: 'coming',
      partySize: 1,
      answers: {meal: ['beef']},
    });
  });

  it('asks a guest for a reply without an emailed invitation', async () => {
    const {guest} = await createSeatedWedding(backend);

    const {text} = await requestGuestPage(guest);

    expect(text).toContain('Can you come?');
    expect(text).toContain('Save ticket');
  });

  it('refuses a larger party', async () => {
    const {guest} = await createRegistration();

    const {status, text} = await requestGuestPage(guest, {
      intent: 'confirm',
      partySize: '3',
    });

    expect(status).toBe(422);
    expect(text).toContain('Choose a party size of at most 1');
  });

  it('refuses a return once the place is taken', async () => {
    const {event, guest} = await createRegistration({capacity: 1});
    await requestGuestPage(guest, {intent: 'decline'});
    await registerGuest(backend, event);

    expect((await requestGuestPage(guest, {intent: 'confirm'})).text).toContain(
      'Event is full',
    );
    expect(await readGuest(guest)).toMatchObject({replyStatus: 'notComing'});
  });

  it('a waiting guest sees their position and can leave', async () => {
    const {event} = await createRegistration({
      capacity: 1,
      waitlistEnabled: true,
    });
    await registerGuest(backend, event, {joinWaitlist: true});
    const entry = await registerGuest(backend, event, {joinWaitlist: true});

    expect((await requestGuestPage(entry)).text).toContain('In line#2');
    expect(
      (await requestGuestPage(entry, {intent: 'leaveWaitlist'})).text,
    ).toContain('You’ve left the waitlist');
    expect(
      await backend.readCollection(collections.waitlist(event.id)),
    ).toHaveLength(1);
  });

  it('a waiting guest’s link shows the ticket after admission', async () => {
    const {event, guest} = await createRegistration({
      capacity: 1,
      waitlistEnabled: true,
      seatingMode: 'open',
    });
    const entry = await registerGuest(backend, event, {joinWaitlist: true});

    await requestGuestPage(guest, {intent: 'decline'});

    expect((await requestGuestPage(entry)).html).toContain('Ticket QR code');
  });
});

describe('messages', () => {
  it('sends a double submit once, as text', async () => {
    const {event, guest} = await createRegistration();
    const fields = {
      intent: 'sendMessage',
      requestId: 'request-1',
      body: '<b>Parking?</b>',
    };

    await requestGuestPage(guest, fields);
    const {html} = await requestGuestPage(guest, fields);

    expect(html).toContain('&lt;b>Parking?&lt;/b>');
    expect(
      await backend.readDocument(paths.thread(event.id, guest.id)),
    ).toMatchObject({hostUnread: 1});
  });

  it('keeps a message that is too long', async () => {
    const {guest} = await createRegistration();

    const {text} = await requestGuestPage(guest, {
      intent: 'sendMessage',
      body: 'x'.repeat(2001),
    });

    expect(text).toContain(`${'x'.repeat(2001)}Use at most 2,000 characters`);
  });

  it('shows no other guest’s thread', async () => {
    const {host, event, guest} = await createRegistration();
    await sendHostMessage(
      host,
      await registerGuest(backend, event),
      'Private note',
    );

    expect((await requestGuestPage(guest)).text).not.toContain('Private note');
  });

  it('pages a long thread', async () => {
    const {host, guest} = await createRegistration();
    await sendHostMessage(host, guest, 'Oldest message');
    await Promise.all(
      Array.from({length: 30}, () =>
        sendHostMessage(host, guest, 'Later message'),
      ),
    );

    const latestPage = await requestGuestPage(guest);
    const earlierPage = await requestPage(
      getGuestPageUrl(backend, guest) + /\?before=\d+/.exec(latestPage.html)[0],
    );

    expect(latestPage.text).not.toContain('Oldest message');
    expect(earlierPage.text).toContain('Oldest message');
  });

  it('refuses a message after the event has ended', async () => {
    const {host, event, guest} = await createRegistration();
    await endEvent(host, event);

    expect(
      (await requestGuestPage(guest, {intent: 'sendMessage', body: 'Hello'}))
        .text,
    ).toContain('This event has ended and can’t be changed.');
  });
});
