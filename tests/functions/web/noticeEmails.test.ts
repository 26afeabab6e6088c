import {eventDetailsSchema} from '@foyer/domain/events';
import {
  addGuest,
  addTable,
  addTicketedGuest,
  createRequestId,
  decodeQrImage,
  readEmails,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {getGuestPageUrl} from '../../support/webPages';
import {setUpEvent} from '../admission/helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const readLastEmail = async ({email}) =>
  (await readEmails(backend, email)).at(-1);
const listSubjects = async ({email}) =>
  (await readEmails(backend, email)).map(({subject}) => subject);
const decodeTicket = ({attachments}) =>
  decodeQrImage(
    attachments.find(({contentType}) => contentType === 'image/png').content,
  );

async function setUpWaitlist(fields = {}) {
  const fixture = await setUpEvent(backend, {
    capacity: 1,
    waitlistEnabled: true,
    ...fields,
  });
  const guest = await registerGuest(backend, fixture.event);
  const entry = await registerGuest(backend, fixture.event, {
    joinWaitlist: true,
  });
  const cancelGuest = () =>
    fixture.callAsHost('setReply', {
      guestId: guest.id,
      replyStatus: 'notComing',
    });
  return {...fixture, guest, entry, cancelGuest};
}

function changeVenue({event, callAsHost}) {
  return callAsHost('updateEvent', {
    details: eventDetailsSchema.parse({...event, venueName: 'Town Hall'}),
    notifyGuests: true,
  });
}

it('puts the ticket in an arrival reminder', async () => {
  const {host, event, callAsHost} = await setUpEvent(backend);
  const guest = await addTicketedGuest(host, event);
  await backend.outbox.flush();
  await callAsHost('sendArrivalReminders', {
    requestId: createRequestId(),
    guestIds: [guest.id],
  });

  const email = await readLastEmail(guest);

  expect(email.subject).toBe('Reminder: Spring Seminar');
  expect(decodeTicket(email)).toBe(`EVT:${event.id}:${guest.ticketCode}`);
});

it('links the guest’s page from a reply reminder', async () => {
  const {host, event, callAsHost} = await setUpEvent(backend);
  const guest = await addGuest(host, event);
  await callAsHost('sendInvitations');
  await backend.outbox.flush();
  await callAsHost('sendReplyReminders');

  expect(await readLastEmail(guest)).toMatchObject({
    subject: 'Can you make it to Spring Seminar?',
    text: expect.stringContaining(
      `Reply to the invitation:\n${getGuestPageUrl(backend, guest)}`,
    ),
  });
});

it('sends a moved guest the new seat with the same code', async () => {
  const {host, event, callAsHost} = await setUpEvent(backend);
  const guest = await addTicketedGuest(host, event);
  await backend.outbox.flush();
  await seatGuest(
    host,
    guest,
    await addTable(host, event, {label: 'Table 9'}),
    4,
  );
  await callAsHost('sendTickets');

  const email = await readLastEmail(guest);

  expect(email.text).toContain('Your seat has changed.');
  expect(email.text).toContain('Table: 9\nSeat: 5');
  expect(decodeTicket(email)).toBe(`EVT:${event.id}:${guest.ticketCode}`);
});

it('puts the new venue in a change notice and its calendar file', async () => {
  const fixture = await setUpWaitlist();
  await backend.outbox.flush();
  await changeVenue(fixture);

  const {subject, text, attachments} = await readLastEmail(fixture.guest);

  expect(subject).toBe('Spring Seminar has changed');
  expect(text).toContain('Where: Town Hall');
  expect(attachments[0].content.toString()).toContain('LOCATION:Town Hall');
});

describe('a waiting party', () => {
  it('gets its link, and no ticket or calendar file', async () => {
    const {entry} = await setUpWaitlist({seatingMode: 'open'});

    expect(await readLastEmail(entry)).toMatchObject({
      subject: 'You’re on the waitlist for Spring Seminar',
      text: expect.stringContaining(getGuestPageUrl(backend, entry)),
      attachments: [],
    });
  });

  it('gets its ticket and the same link on admission', async () => {
    const {event, entry, cancelGuest, readGuest} = await setUpWaitlist({
      seatingMode: 'open',
    });
    await backend.outbox.flush();
    await cancelGuest();

    const email = await readLastEmail(entry);

    expect(email.text).toContain('you’re off the waitlist');
    expect(email.text).toContain(getGuestPageUrl(backend, entry));
    expect(decodeTicket(email)).toBe(
      `EVT:${event.id}:${(await readGuest(entry)).ticketCode}`,
    );
  });

  it('is told of a change', async () => {
    const fixture = await setUpWaitlist();

    await changeVenue(fixture);

    expect(await listSubjects(fixture.entry)).toContain(
      'Spring Seminar has changed',
    );
  });

  it('is told of a cancellation', async () => {
    const {event, entry, callAsHost} = await setUpWaitlist();

    await callAsHost('deleteEvent', {
      confirmationTitle: event.title,
      notifyGuests: true,
    });

    expect(await listSubjects(entry)).toEqual(['Spring Seminar is cancelled']);
  });
});

describe('a delayed email', () => {
  it('does not put an admitted party back on the waitlist', async () => {
    const {entry, cancelGuest} = await setUpWaitlist();

    await cancelGuest();

    expect(await listSubjects(entry)).toEqual([
      'You’re registered for Spring Seminar',
    ]);
  });

  it('does not confirm a cancelled registration', async () => {
    const {guest, cancelGuest} = await setUpWaitlist();

    await cancelGuest();

    expect(await listSubjects(guest)).toEqual([]);
  });

  it('does not ask for a reply that has arrived', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const guest = await addGuest(host, event);
    await callAsHost('sendInvitations');
    await callAsHost('sendReplyReminders');

    await callAsHost('setReply', {guestId: guest.id, replyStatus: 'coming'});

    expect(await listSubjects(guest)).toEqual([
      'You’re invited to Spring Seminar',
    ]);
  });
});
