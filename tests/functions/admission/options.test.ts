import {
  addGuest,
  addTable,
  addTicketedGuest,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {MEAL_QUESTION, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

describe('held tickets', () => {
  it('hides the seat until the tickets are sent', async () => {
    const {host, event, callAsHost, readGuest, listEmailTypes} =
      await setUpEvent(backend);
    await callAsHost('holdTickets');

    const guest = await addTicketedGuest(host, event);
    await addTicketedGuest(host, event, {email: null});
    expect(guest).toMatchObject({ticketCode: null, seat: null});
    expect(await listEmailTypes()).toEqual([]);

    expect(await callAsHost('sendTickets')).toEqual({
      sentCount: 1,
      unreachableCount: 1,
    });
    expect(await readGuest(guest)).toMatchObject({
      ticketCode: expect.any(String),
      seat: {tableLabel: 'Table 1', seatIndexes: [0]},
    });
    expect(await listEmailTypes()).toEqual(['ticket']);
  });

  it('keeps the old seat on a ticket that is moved during the hold', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event);
    await callAsHost('holdTickets');

    const movedGuest = await seatGuest(
      host,
      guest,
      await addTable(host, event),
    );

    expect(movedGuest.seat.tableLabel).toBe('Table 1');
  });
});

describe('sendTickets', () => {
  it('emails only the guests whose seat changed, once', async () => {
    const {host, event, callAsHost, listEmailTypes} = await setUpEvent(backend);
    const movedGuest = await addTicketedGuest(host, event);
    await addTicketedGuest(host, event);
    await seatGuest(host, movedGuest, await addTable(host, event));

    expect(await callAsHost('sendTickets')).toMatchObject({sentCount: 1});
    expect(await callAsHost('sendTickets')).toMatchObject({sentCount: 0});
    expect(await listEmailTypes(movedGuest)).toEqual(['ticket', 'ticket']);
  });
});

describe('resendTicket', () => {
  it('refuses a guest without a ticket or without an email', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const resendTicket = ({id}) => callAsHost('resendTicket', {guestId: id});

    await expect(
      resendTicket(await addGuest(host, event)),
    ).rejects.toMatchObject({reason: 'guest_has_no_ticket'});
    await expect(
      resendTicket(await addTicketedGuest(host, event, {email: null})),
    ).rejects.toMatchObject({reason: 'guest_has_no_email'});
  });
});

describe('seating mode', () => {
  it('tickets everyone and keeps existing codes on a switch to open', async () => {
    const {host, event, callAsHost, readGuest, listEmailTypes} =
      await setUpEvent(backend);
    const seatedGuest = await addTicketedGuest(host, event);
    const registeredGuest = await registerGuest(backend, event);
    const uninvitedGuest = await addGuest(host, event);

    await callAsHost('updateEventOptions', {seatingMode: 'open'});

    expect(await readGuest(seatedGuest)).toMatchObject({
      ticketCode: seatedGuest.ticketCode,
      seat: null,
    });
    expect(await readGuest(uninvitedGuest)).toMatchObject({
      ticketCode: expect.any(String),
    });
    expect(await listEmailTypes(registeredGuest)).toEqual([
      'registration',
      'ticket',
    ]);
    expect(await listEmailTypes(uninvitedGuest)).toEqual([]);
  });

  it('revokes only the tickets of unseated guests on a switch back', async () => {
    const {host, event, callAsHost, readGuest} = await setUpEvent(backend);
    const seatedGuest = await addTicketedGuest(host, event);
    await callAsHost('updateEventOptions', {seatingMode: 'open'});
    const unseatedGuest = await registerGuest(backend, event);

    await callAsHost('updateEventOptions', {seatingMode: 'assigned'});

    expect(await readGuest(seatedGuest)).toMatchObject({
      ticketCode: seatedGuest.ticketCode,
      seat: seatedGuest.seat,
    });
    expect(await readGuest(unseatedGuest)).toMatchObject({ticketCode: null});
  });
});

describe('questions', () => {
  it('keeps the answers to a removed question through a later edit of the guest', async () => {
    const {event, callAsHost, readEvent, readGuest} = await setUpEvent(
      backend,
      {questions: [MEAL_QUESTION]},
    );
    const guest = await registerGuest(backend, event, {
      answers: {meal: ['fish']},
    });

    await callAsHost('updateEventOptions', {questions: []});
    await callAsHost('updateGuest', {
      guestId: guest.id,
      details: {answers: {}},
    });

    expect((await readEvent()).questions).toMatchObject([
      {id: 'meal', isArchived: true},
    ]);
    expect((await readGuest(guest)).answers).toEqual({meal: ['fish']});
  });

  it('refuses an eleventh question', async () => {
    const {callAsHost} = await setUpEvent(backend);
    const questions = Array.from({length: 11}, (_, index) => ({
      ...MEAL_QUESTION,
      id: `question${index}`,
    }));

    await expect(
      callAsHost('updateEventOptions', {questions}),
    ).rejects.toMatchObject({details: {message: 'Ask at most 10 questions'}});
  });
});
