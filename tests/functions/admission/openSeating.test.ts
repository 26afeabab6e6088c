import {addGuest, addTable, seatGuest, setUpTestBackend} from '../../support';
import {expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

describe('a draft with open seating', () => {
  async function setUpDraft() {
    const context = await setUpEvent(backend, {
      publishedAt: null,
      seatingMode: 'open',
    });
    const comingGuest = await addGuest(context.host, context.event);
    await addGuest(context.host, context.event, {name: 'Omar Haddad'});
    await context.callAsHost('setReply', {
      guestId: comingGuest.id,
      replyStatus: 'coming',
    });
    return {...context, comingGuest};
  }

  it('emails no ticket when the host marks a guest as coming', async () => {
    const {listEmailTypes} = await setUpDraft();

    expect(await listEmailTypes()).toEqual([]);
  });

  it('emails only the tickets of those who are coming when it is published', async () => {
    const {callAsHost, listEmailTypes, comingGuest} = await setUpDraft();

    await callAsHost('publishEvent');

    expect(await listEmailTypes()).toEqual(['ticket']);
    expect(await listEmailTypes(comingGuest)).toEqual(['ticket']);
  });
});

it('lets a party outgrow its table in the hidden plan, and keeps its ticket', async () => {
  const {host, event, eventId, callAsHost, readGuest, readCounters} =
    await setUpEvent(backend);
  const guest = await seatGuest(
    host,
    await addGuest(host, event),
    await addTable(host, event, {seatCount: 1}),
  );
  await callAsHost('updateEventOptions', {seatingMode: 'open'});

  await callAsHost('updateGuest', {guestId: guest.id, details: {partySize: 2}});

  expect(await readGuest(guest)).toMatchObject({
    partySize: 2,
    ticketCode: guest.ticketCode,
  });
  expect((await readCounters()).seatedGuestCount).toBe(0);
  await expectConsistentEvent(backend, eventId);
});
