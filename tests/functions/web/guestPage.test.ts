import {collections, paths} from '@foyer/domain/model';
import {uploadFile} from '../../../dev/uploadFile';
import {
  addGuest,
  createHost,
  createPublishedEvent,
  createRequestId,
  decodeQrImage,
  endEvent,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';

const backend = setUpTestBackend();
const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

const requestGuestPage = (guest, fields?) =>
  requestPage(getGuestPageUrl(backend, guest), fields);
const readGuest = ({eventId, id}) =>
  backend.readDocument(paths.guest(eventId, id));

async function createRegistration(overrides = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, overrides);
  return {host, event, guest: await registerGuest(backend, event)};
}

function sendHostMessage(host, guest, body) {
  return host.call('sendMessage', {
    eventId: guest.eventId,
    guestId: guest.id,
    role: 'host',
    requestId: createRequestId(),
    body,
  });
}

describe('the ticket', () => {
  it('says "Awaiting seat" before a seat is assigned', async () => {
    const {guest} = await createRegistration();

    expect((await requestGuestPage(guest)).text).toContain('Awaiting seat');
  });

  it('marks the guest’s own seats and names nobody else', async () => {
    const {host, event, tables, guest} = await createSeatedWedding(backend);
    const neighbour = await seatGuest(
      host,
      await addGuest(host, event, {name: 'Chen Wei'}),
      tables[2],
      0,
    );

    const {html, text} = await requestGuestPage(guest);

    expect(text).toContain('Table 3, seats 3–4');
    expect(html.match(/class="own-seat"/g)).toHaveLength(2);
    expect(html).not.toMatch(new RegExp(`Chen|${neighbour.id}`));
  });

  it('shows nothing of the plan while tickets are held', async () => {
    const {guest} = await createSeatedWedding(backend, {ticketsHeld: true});

    const {text} = await requestGuestPage(guest);

    expect(text).toContain('Awaiting seat');
    expect(text).not.toMatch(/Table|Dance floor/);
  });

  it('mentions no seat for open seating', async () => {
    const {guest} = await createRegistration({seatingMode: 'open'});

    const {html, text} = await requestGuestPage(guest);

    expect(html).toContain('Ticket QR code');
    expect(text).not.toMatch(/seat|table/i);
  });

  it('downloads as an image that decodes to the ticket payload', async () => {
    const {event, guest} = await createRegistration({seatingMode: 'open'});

    const response = await fetch(
      `${getGuestPageUrl(backend, guest)}/ticket.png`,
    );

    expect(decodeQrImage(Buffer.from(await response.arrayBuffer()))).toBe(
      `EVT:${event.id}:${guest.ticketCode}`,
    );
  });
});

describe('the link', () => {
  it.each(['', '/calendar.ics', '/files/unknown'])(
    'is neither cached nor sent as a referrer at "%s"',
    async suffix => {
      const {guest} = await createRegistration();

      const {headers} = await requestPage(
        getGuestPageUrl(backend, guest) + suffix,
      );

      expect(headers.get('cache-control')).toBe('no-store');
      expect(headers.get('referrer-policy')).toBe('no-referrer');
    },
  );

  it.each(['GET', 'HEAD'])('changes nothing on %s', async method => {
    const {host, event, guest} = await createRegistration();
    await sendHostMessage(host, guest, 'Hello');
    const counters = await backend.readDocument(paths.counters(event.id));

    const {status} = await fetch(
      `${getGuestPageUrl(backend, guest)}?intent=decline`,
      {method},
    );

    expect(status).toBe(200);
    expect(await backend.readDocument(paths.counters(event.id))).toEqual(
      counters,
    );
    expect(
      await backend.readDocument(paths.thread(event.id, guest.id)),
    ).toMatchObject({guestUnread: 1});
  });

  it('stops working when the host changes the email', async () => {
    const {host, event, guest} = await createRegistration();
    await host.call('updateGuest', {
      eventId: event.id,
      guestId: guest.id,
      details: {email: 'other@example.test'},
    });

    expect(await requestGuestPage(guest)).toMatchObject({
      status: 404,
      text: expect.stringContaining('This link doesn’t work'),
    });
  });
});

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

describe('downloads', () => {
  async function addFile(host, event) {
    await uploadFile(backend.settings, host.idToken, {
      eventId: event.id,
      name: 'Agenda',
      bytes: PDF_BYTES,
    });
    return (await backend.readCollection(collections.files(event.id)))[0];
  }

  it('serves a file from the same page link a day later', async () => {
    const {host, event, guest} = await createRegistration();
    const file = await addFile(host, event);
    backend.clock.advance(86_400_000);

    expect(
      (await requestPage(`${getGuestPageUrl(backend, guest)}/files/${file.id}`))
        .html,
    ).toBe('%PDF-1.7\n%%EOF\n');
  });

  it('refuses another event’s file', async () => {
    const {host, event} = await createRegistration();
    const file = await addFile(host, event);
    const {guest: otherGuest} = await createRegistration();

    expect(
      (
        await requestPage(
          `${getGuestPageUrl(backend, otherGuest)}/files/${file.id}`,
        )
      ).status,
    ).toBe(404);
  });

  it('gives the calendar file in UTC, without the guest’s link', async () => {
    const {guest} = await createRegistration({
      startAt: Date.parse('2099-06-12T16:00Z'),
      title: 'Tea/cake "2099"',
    });

    const {html: calendar, headers} = await requestPage(
      `${getGuestPageUrl(backend, guest)}/calendar.ics`,
    );

    expect(calendar).toContain('DTSTART:20990612T160000Z');
    expect(calendar.replaceAll('\r\n ', '')).not.toContain(guest.accessToken);
    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="Tea cake 2099.ics"',
    );
  });
});
