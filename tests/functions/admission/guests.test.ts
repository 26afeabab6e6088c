import {collections, paths} from '@foyer/domain/model';
import {
  addGuest,
  addGuests,
  addTable,
  addTicketedGuest,
  createGuestUser,
  createRequestId,
  endEvent,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const listSeats = async eventId =>
  (await backend.readCollection(collections.tables(eventId)))
    .flatMap(({seats}) => seats)
    .filter(Boolean);

describe('addGuest', () => {
  it('needs only a name, stores the note apart and emails nobody', async () => {
    const {host, event, listEmailTypes} = await setUpEvent(backend, {
      seatingMode: 'open',
    });

    const guest = await addGuest(host, event, {
      name: 'Nonna',
      email: '',
      note: 'Wheelchair',
    });

    expect(guest).toMatchObject({
      email: null,
      phone: null,
      source: 'manual',
      replyStatus: 'noReply',
    });
    expect(guest).not.toHaveProperty('note');
    expect(
      await backend.readDocument(paths.guestNote(event.id, guest.id)),
    ).toMatchObject({note: 'Wheelchair'});
    expect(await listEmailTypes()).toEqual([]);
  });

  it('stores a repeated walk-in once, under its request ID', async () => {
    const {callAsHost, listGuests} = await setUpEvent(backend);
    const request = {
      requestId: 'walk-in-1',
      source: 'walkIn',
      details: {name: 'Sam'},
    };

    await callAsHost('addGuest', request);
    await callAsHost('addGuest', request);

    expect(await listGuests()).toMatchObject([
      {id: 'walk-in-1', source: 'walkIn', replyStatus: 'coming'},
    ]);
  });

  it('accepts only a walk-in who arrived in time once the event has ended', async () => {
    const {host, event, callAsHost, listGuestNames} = await setUpEvent(backend);
    const {endAt} = await endEvent(host, event);
    const addWalkIn = (name, arrivedAt) =>
      callAsHost('addGuest', {
        requestId: createRequestId(),
        source: 'walkIn',
        arrivedAt,
        details: {name},
      });

    await addWalkIn('In time', endAt);
    await expect(addWalkIn('Late', Date.now())).rejects.toMatchObject({
      reason: 'event_ended',
    });
    await expect(addGuest(host, event)).rejects.toMatchObject({
      reason: 'event_ended',
    });

    expect(await listGuestNames()).toEqual(['In time']);
  });
});

describe('updateGuest', () => {
  it('gives a corrected email the ticket, and takes link, code and account from the old one', async () => {
    const {host, event, callAsHost, readGuest, listEmailTypes} =
      await setUpEvent(backend);
    const user = await createGuestUser(backend);
    const guest = await seatGuest(
      host,
      await registerGuest(user, event),
      await addTable(host, event),
    );

    await callAsHost('updateGuest', {
      guestId: guest.id,
      details: {email: 'corrected@example.test'},
    });

    const updatedGuest = await readGuest(guest);
    expect(updatedGuest).toMatchObject({
      email: 'corrected@example.test',
      userId: null,
      seat: guest.seat,
      ticketCode: expect.any(String),
    });
    expect(updatedGuest.ticketCode).not.toBe(guest.ticketCode);
    expect(
      await backend.readDocument(
        paths.revokedTicket(event.id, guest.ticketCode),
      ),
    ).not.toBeNull();
    expect(
      await backend.readDocument(paths.accessToken(guest.accessToken)),
    ).toBeNull();
    expect(await listEmailTypes()).toEqual([
      'registration',
      'ticket',
      'ticket',
    ]);
    await expectConsistentEvent(backend, event.id);
  });

  it('keeps a shared ticket valid when a first email is added', async () => {
    const {host, event, callAsHost, readGuest} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event, {email: null});

    await callAsHost('updateGuest', {
      guestId: guest.id,
      details: {email: 'first@example.test'},
    });

    expect(await readGuest(guest)).toMatchObject({
      ticketCode: guest.ticketCode,
      accessToken: guest.accessToken,
    });
    await expectConsistentEvent(backend, event.id);
  });

  it("refuses another guest's email and changes nothing", async () => {
    const {host, event, callAsHost, readGuest} = await setUpEvent(backend);
    const [guest, {email}] = await addGuests(host, event, 2);

    await expect(
      callAsHost('updateGuest', {
        guestId: guest.id,
        details: {name: 'Renamed', email},
      }),
    ).rejects.toMatchObject({reason: 'duplicate_email'});

    expect(await readGuest(guest)).toEqual(guest);
  });

  it('adjusts the seats to the party size, within capacity', async () => {
    const {host, event, callAsHost, readGuest} = await setUpEvent(backend, {
      capacity: 3,
    });
    const guest = await addTicketedGuest(host, event);
    const resizeParty = partySize =>
      callAsHost('updateGuest', {guestId: guest.id, details: {partySize}});

    await resizeParty(3);
    await expect(resizeParty(4)).rejects.toMatchObject({reason: 'event_full'});

    const {seat, ticketCode} = await readGuest(guest);
    expect(seat.seatIndexes).toHaveLength(3);
    expect(ticketCode).toBe(guest.ticketCode);
    await expectConsistentEvent(backend, event.id);
  });
});

describe('deleteGuests', () => {
  it('frees the seat and revokes the ticket', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event, {partySize: 2});

    await callAsHost('deleteGuests', {
      guestIds: [guest.id, guest.id, 'unknown'],
    });

    expect(await listSeats(event.id)).toEqual([]);
    expect(
      await backend.readCollection(collections.revokedTickets(event.id)),
    ).toMatchObject([{id: guest.ticketCode}]);
    await expectConsistentEvent(backend, event.id);
  });

  it('removes the note, the thread and the seating rules', async () => {
    const {host, event, eventId, callAsHost} = await setUpEvent(backend);
    const {id: guestId} = await addGuest(host, event, {note: 'Private'});
    await callAsHost('sendMessage', {
      guestId,
      requestId: createRequestId(),
      body: 'Hello',
      role: 'host',
    });
    await backend.firestore
      .doc(paths.seatingRule(eventId, 'rule'))
      .set({id: 'rule', type: 'apart', guestIds: [guestId, 'other']});

    await callAsHost('deleteGuests', {guestIds: [guestId]});

    const collectionPaths = [
      collections.guestNotes(eventId),
      collections.threads(eventId),
      collections.messages(eventId, guestId),
      collections.seatingRules(eventId),
    ];
    expect(
      await Promise.all(collectionPaths.map(backend.readCollection)),
    ).toEqual([[], [], [], []]);
  });
});

describe('setGuestCategory', () => {
  it('moves several guests to a category', async () => {
    const {host, event, callAsHost, listGuests} = await setUpEvent(backend);
    const [{categoryId}, ...guests] = await addGuests(host, event, [
      {category: 'Family'},
      {},
      {},
    ]);

    await callAsHost('setGuestCategory', {
      guestIds: guests.map(({id}) => id),
      categoryId,
    });

    expect((await listGuests()).map(guest => guest.categoryId)).toEqual([
      categoryId,
      categoryId,
      categoryId,
    ]);
  });

  it('refuses an unknown category', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const {id} = await addGuest(host, event);

    await expect(
      callAsHost('setGuestCategory', {guestIds: [id], categoryId: 'unknown'}),
    ).rejects.toMatchObject({reason: 'category_not_found'});
  });
});
