import {collections} from '@foyer/domain/model';
import {
  addGuests,
  addTable,
  buildEventDetails,
  createRequestId,
  registerGuest,
} from '../../support';
import {setUpEvent} from '../admission/helpers';

const GUEST_COUNT = 5;

export async function setUpGuests(backend, fields = {}) {
  const context = await setUpEvent(backend, fields);
  const guests = await addGuests(
    context.host,
    context.event,
    Array(GUEST_COUNT).fill({category: 'Family'}),
  );
  const guestIds = guests.map(({id}) => id);
  return {
    ...context,
    guests,
    guestIds,
    /** One number per original guest. */
    countEmails: type =>
      Promise.all(
        guests.map(
          async guest =>
            (await context.listEmailTypes(guest)).filter(each => each === type)
              .length,
        ),
      ),
  };
}

async function proposeSeating({host, event, callAsHost}) {
  await addTable(host, event);
  return callAsHost('proposeSeating');
}

async function setUpSeatedGuests(backend, fields) {
  const context = await setUpGuests(backend, fields);
  await context.callAsHost(
    'applySeatingProposal',
    await proposeSeating(context),
  );
  return context;
}

/** A case whose job sends each guest one email of `type`. */
function buildEmailCase(context, type, request) {
  return {
    ...context,
    request,
    readResult: () => context.countEmails(type),
    expectedResult: [1, 1, 1, 1, 1],
  };
}

/** By job name. Each stores five guests, and returns the request that starts the job and its expected result. */
export const JOB_CASES = {
  announcement: async backend =>
    buildEmailCase(await setUpGuests(backend), 'message', [
      'sendAnnouncement',
      {requestId: createRequestId(), audience: {type: 'everyone'}, body: 'Hi'},
    ]),
  async arrivalReminders(backend) {
    const context = await setUpGuests(backend, {seatingMode: 'open'});
    const input = {requestId: createRequestId(), guestIds: context.guestIds};
    return buildEmailCase(context, 'reminder', ['sendArrivalReminders', input]);
  },
  async categoryRemoval(backend) {
    const context = await setUpGuests(backend);
    return {
      ...context,
      request: ['deleteCategory', {categoryId: context.guests[0].categoryId}],
      readResult: async () =>
        (await context.listGuests()).map(({categoryId}) => categoryId),
      expectedResult: [null, null, null, null, null],
    };
  },
  draftTickets: async backend =>
    buildEmailCase(
      await setUpSeatedGuests(backend, {publishedAt: null}),
      'ticket',
      ['publishEvent', {}],
    ),
  eventCancelled: async backend =>
    buildEmailCase(await setUpGuests(backend), 'eventCancelled', [
      'deleteEvent',
      {confirmationTitle: 'Spring Seminar', notifyGuests: true},
    ]),
  eventChanged: async backend =>
    buildEmailCase(await setUpGuests(backend), 'eventChanged', [
      'updateEvent',
      {details: buildEventDetails({venueName: 'Annex'}), notifyGuests: true},
    ]),
  async guestDeletion(backend) {
    const context = await setUpSeatedGuests(backend);
    return {
      ...context,
      request: ['deleteGuests', {guestIds: context.guestIds}],
      readResult: async () => ({
        ...(await context.readCounters()),
        revokedTickets: await backend.readCollection(
          collections.revokedTickets(context.eventId),
        ),
      }),
      expectedResult: {
        guestCount: 0,
        headcount: 0,
        seatedGuestCount: 0,
        revokedTickets: [{}, {}, {}, {}, {}],
      },
    };
  },
  invitations: async backend =>
    buildEmailCase(await setUpGuests(backend), 'invitation', [
      'sendInvitations',
      {},
    ]),
  async replyReminders(backend) {
    const context = await setUpGuests(backend);
    await context.callAsHost('sendInvitations');
    return buildEmailCase(context, 'replyReminder', ['sendReplyReminders', {}]);
  },
  async seatingMode(backend) {
    const context = await setUpGuests(backend);
    await Promise.all(
      context.guestIds.map(guestId =>
        context.callAsHost('setReply', {guestId, replyStatus: 'coming'}),
      ),
    );
    return buildEmailCase(context, 'ticket', [
      'updateEventOptions',
      {seatingMode: 'open'},
    ]);
  },
  ticketDelivery: async backend =>
    buildEmailCase(
      await setUpSeatedGuests(backend, {ticketsHeld: true}),
      'ticket',
      ['sendTickets', {}],
    ),
  async ticketSync(backend) {
    const context = await setUpGuests(backend);
    return buildEmailCase(context, 'ticket', [
      'applySeatingProposal',
      await proposeSeating(context),
    ]);
  },
  async waitlistAdmission(backend) {
    const context = await setUpEvent(backend, {
      capacity: 1,
      waitlistEnabled: true,
    });
    await registerGuest(backend, context.event);
    await Promise.all(
      Array.from({length: GUEST_COUNT}, () =>
        registerGuest(backend, context.event, {joinWaitlist: true}),
      ),
    );
    return {
      ...context,
      request: ['updateEvent', {details: buildEventDetails({capacity: 6})}],
      readResult: async () => ({
        ...(await context.readCounters()),
        emailCount: (await context.listEmailTypes()).length,
      }),
      // One confirmation for each of six guests, and five waitlist emails.
      expectedResult: {headcount: 6, waitlistCount: 0, emailCount: 11},
    };
  },
};
