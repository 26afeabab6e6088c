import {buildSeatIndex, collections, paths} from '@foyer/domain/model';
import {createHost, createPublishedEvent} from '../../support';

export const MEAL_QUESTION = {
  id: 'meal',
  label: 'Meal',
  type: 'choice',
  choices: [
    {id: 'fish', label: 'Fish', isArchived: false},
    {id: 'beef', label: 'Beef', isArchived: false},
  ],
  isRequired: true,
  scope: 'person',
  isArchived: false,
};

/** A new host's published event, with readers and a caller bound to it. */
export async function setUpEvent(backend, fields = {}, plan = undefined) {
  const host = await createHost(backend, {plan});
  const event = await createPublishedEvent(host, fields);
  const eventId = event.id;
  const listGuests = () => backend.readCollection(collections.guests(eventId));
  return {
    host,
    event,
    eventId,
    callAsHost: (name, input = {}) => host.call(name, {eventId, ...input}),
    readEvent: () => backend.readDocument(paths.event(eventId)),
    readCounters: () => backend.readDocument(paths.counters(eventId)),
    readGuest: ({id}) => backend.readDocument(paths.guest(eventId, id)),
    listGuests,
    listGuestNames: async () =>
      (await listGuests()).map(({name}) => name).sort(),
    /** The sorted types of the queued emails to one guest, or to all. */
    async listEmailTypes(guest = undefined) {
      const snapshot = await backend.firestore
        .collection(collections.notifications())
        .where('eventId', '==', eventId)
        .get();
      return snapshot.docs
        .map(document => document.data())
        .filter(
          ({channel, recipientRole}) =>
            channel === 'email' && recipientRole === 'guest',
        )
        .filter(({guestId}) => guest === undefined || guestId === guest.id)
        .map(({type}) => type)
        .sort();
    },
  };
}

/** Recomputes the counters, email claims, access tokens and account links from the guests. */
export async function expectConsistentEvent(backend, eventId) {
  const [guests, waitlist, tables, claims, accounts, counters, tokens] =
    await Promise.all([
      backend.readCollection(collections.guests(eventId)),
      backend.readCollection(collections.waitlist(eventId)),
      backend.readCollection(collections.tables(eventId)),
      backend.readCollection(`events/${eventId}/emailClaims`),
      backend.readCollection(`events/${eventId}/guestAccounts`),
      backend.readDocument(paths.counters(eventId)),
      backend.firestore
        .collection(collections.accessTokens())
        .where('eventId', '==', eventId)
        .get(),
    ]);
  const registrants = [...guests, ...waitlist];
  const comingGuests = guests.filter(
    ({replyStatus}) => replyStatus !== 'notComing',
  );
  const listPairs = field =>
    registrants
      .filter(each => each[field] !== null)
      .map(each => `${each[field]} ${each.id}`)
      .sort();

  expect(counters).toMatchObject({
    guestCount: guests.length,
    notComingCount: guests.length - comingGuests.length,
    headcount: comingGuests.reduce((sum, {partySize}) => sum + partySize, 0),
    seatedGuestCount: buildSeatIndex(tables).size,
    waitlistCount: waitlist.length,
  });
  expect(
    claims.map(({email, guestId}) => `${email} ${guestId}`).sort(),
  ).toEqual(listPairs('email'));
  expect(
    tokens.docs.map(token => `${token.id} ${token.get('guestId')}`).sort(),
  ).toEqual(listPairs('accessToken'));
  expect(
    accounts
      .flatMap(({userId, guestIds}) => guestIds.map(id => `${userId} ${id}`))
      .sort(),
  ).toEqual(listPairs('userId'));
}

/** Counts settled requests by refusal reason, with `accepted` for the others. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const {status, reason: error} of await Promise.allSettled(requests)) {
    const outcome =
      status === 'fulfilled' ? 'accepted' : (error.reason ?? String(error));
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
