import {collections, paths} from '@foyer/domain/model';
import {uploadFile} from '../../../dev/uploadFile';
import {
  addGuest,
  decodeQrImage,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend();
const {createRegistration, requestGuestPage, sendHostMessage} =
  createPageFixtures(backend);
const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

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

it('lists each person’s answer on its own line', async () => {
  const {host, event, guest} = await createSeatedWedding(backend);
  await host.call('setReply', {
    eventId: event.id,
    guestId: guest.id,
    replyStatus: 'coming',
  });

  expect((await requestGuestPage(guest)).html).toContain(
    '<dd>Ana Ribeiro: Fish</dd><dd>Rui Ribeiro: Risotto</dd>',
  );
});

it('counts unread messages beside the ticket', async () => {
  const {host, guest} = await createRegistration();
  await sendHostMessage(host, guest, 'Hello');

  expect((await requestGuestPage(guest)).html).toContain(
    'aria-label="1 unread"',
  );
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
