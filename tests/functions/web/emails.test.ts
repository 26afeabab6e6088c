import {collections} from '@foyer/domain/model';
import {
  createHost,
  createPublishedEvent,
  createRequestId,
  decodeQrImage,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {createSeatedWedding} from '../../support/weddingFixtures';

const backend = setUpTestBackend();

async function receiveConfirmation(eventOverrides = {}, guestOverrides = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, eventOverrides);
  const guest = await registerGuest(backend, event, guestOverrides);
  const [email] = await readEmails(backend, guest.email);
  return {host, event, guest, email};
}

const getCalendar = email =>
  email.attachments
    .find(({contentType}) => contentType === 'text/calendar')
    .content.toString();

it('links the guest’s page from both parts of a confirmation', async () => {
  const {guest, email} = await receiveConfirmation();
  const url = `${backend.settings.publicBaseUrl}/g/${guest.accessToken}`;

  expect(email).toMatchObject({
    subject: 'You’re registered for Spring Seminar',
    text: expect.stringContaining(url),
    html: expect.stringContaining(`href="${url}"`),
  });
});

it('says 18:00 for a Berlin event whose calendar file says 16:00Z', async () => {
  const {email} = await receiveConfirmation({
    startAt: Date.parse('2099-06-12T16:00Z'),
  });

  expect(email.text).toContain('18:00 – 22:00, Berlin time');
  expect(getCalendar(email)).toContain('DTSTART:20990612T160000Z');
});

it('embeds the ticket as a cid PNG part that decodes to the payload', async () => {
  const {event, guest} = await createSeatedWedding(backend);

  const [email] = await readEmails(backend, guest.email);

  const image = email.attachments.find(
    ({contentType}) => contentType === 'image/png',
  );
  expect(email.html).toContain(`src="cid:${image.cid}"`);
  expect(decodeQrImage(image.content)).toBe(
    `EVT:${event.id}:${guest.ticketCode}`,
  );
  expect(email.text).toContain('Table: 3\nSeats: 3–4');
});

it('mentions no seat for open seating', async () => {
  const {email} = await receiveConfirmation({seatingMode: 'open'});

  expect(email.text).toContain('Admits: 1');
  expect(email.text).not.toMatch(/seat|table/i);
});

it('keeps markup as text', async () => {
  const markup = '<a href="x">Click</a>';
  const {email} = await receiveConfirmation(
    {title: markup, venueName: markup},
    {name: markup},
  );

  expect(email.html.match(/<a /g)).toHaveLength(1);
  expect(email.text).toContain('Hi <a href="x">Click</a>,');
});

it('keeps line breaks from starting a header or a calendar property', async () => {
  const text = 'Gala\r\nX-Extra: 1\rX-Other: 2';
  const {guest, email} = await receiveConfirmation(
    {title: text, hostedBy: text, description: text},
    {name: text},
  );

  expect(
    [...email.parsed.headers.keys()].filter(name => name.startsWith('x-')),
  ).toEqual([]);
  expect(email.parsed.to.value.map(({address}) => address)).toEqual([
    guest.email,
  ]);
  expect(getCalendar(email)).not.toMatch(/[\r\n]X-/);
});

it('quotes the host’s message', async () => {
  const {host, event, guest} = await receiveConfirmation({hostedBy: 'Maya'});
  await host.call('sendMessage', {
    eventId: event.id,
    guestId: guest.id,
    role: 'host',
    requestId: createRequestId(),
    body: 'Parking is free.\nSee you!',
  });

  const [, email] = await readEmails(backend, guest.email);

  expect(email.text).toContain(
    'Maya wrote to you:\n\n> Parking is free.\n> See you!',
  );
});

it('announces a cancelled event after its deletion, and keeps no record', async () => {
  const {host, event, guest} = await receiveConfirmation();
  backend.outbox.pause();
  await host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: event.title,
    notifyGuests: true,
  });

  const [, email] = await readEmails(backend, guest.email);
  backend.outbox.resume();

  expect(email.subject).toBe('Spring Seminar is cancelled');
  expect(
    (await backend.readCollection(collections.notifications())).filter(
      ({eventId}) => eventId === event.id,
    ),
  ).toEqual([]);
});
