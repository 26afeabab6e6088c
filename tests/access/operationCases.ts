import {CATEGORY_COLOURS} from '@foyer/domain/model';
import {buildEventDetails} from '../support';
import {
  EVERYONE,
  GUEST,
  HOST,
  HOST_AND_GUEST,
  MEMBERS,
  SIGNED_IN,
} from './scenario';

const category = {
  name: 'Family',
  colour: CATEGORY_COLOURS[0],
  inChargeName: null,
  inChargePhone: null,
};
const person = {
  name: 'Chen Wei',
  email: 'chen@example.test',
  phone: '+44 7700 900123',
  partySize: 2,
};
const question = {
  id: 'diet',
  label: 'Diet',
  type: 'text',
  choices: [],
  isRequired: false,
  scope: 'party',
};
const table = {
  label: 'Table 9',
  shape: 'round',
  seatCount: 8,
  x: 900,
  y: 900,
  rotation: 0,
  isReserved: false,
};

/**
 * For each operation: who may call it, and well-formed input. A destructive
 * operation names a missing target, which leaves the scenario intact.
 */
export function buildOperationCases(
  {event, eventId, otherEvent, guestId, guestRecord, tableId, fileId},
  role = 'host',
) {
  const {slug} = event;
  const requestId = 'request';
  const details = buildEventDetails();
  const guestIds = [guestId];
  const seat = {guestId, tableId};
  return {
    getRegistrationView: [EVERYONE, {slug}],
    // Registering for the scenario’s own event would make otherHost one of its guests.
    registerGuest: [
      EVERYONE,
      {
        slug: otherEvent.slug,
        requestId,
        ...person,
        email: guestRecord.email,
        companionNames: ['Lin Wei'],
        answers: {diet: ['None']},
      },
    ],
    resendGuestLink: [EVERYONE, {slug, email: guestRecord.email}],

    becomeHost: [SIGNED_IN, {}],
    createEvent: [SIGNED_IN, {requestId, details}],
    createProfile: [SIGNED_IN, {name: 'Chen Wei', role: 'guest'}],
    deleteAccount: [SIGNED_IN, {}],
    getServerTime: [SIGNED_IN, {}],
    linkGuestPage: [SIGNED_IN, {accessToken: guestRecord.accessToken}],
    linkRegistrations: [SIGNED_IN, {}],

    getFileUrl: [MEMBERS, {eventId, fileId}],

    getWaitlistPosition: [GUEST, {eventId, guestId}],

    leaveWaitlist: [HOST_AND_GUEST, {eventId, guestId}],
    markThreadRead: [HOST_AND_GUEST, {eventId, guestId, role}],
    sendMessage: [
      HOST_AND_GUEST,
      {eventId, guestId, role, requestId, body: 'Hello'},
    ],
    setReply: [
      HOST_AND_GUEST,
      {
        eventId,
        guestId,
        replyStatus: 'coming',
        partySize: 1,
        companionNames: [],
        answers: {},
      },
    ],

    addGuest: [
      HOST,
      {
        eventId,
        requestId,
        details: {...person, note: 'Late', categoryId: null},
        walkIn: {guestId: 'walkIn', arrivedAt: 1},
      },
    ],
    addToParties: [
      HOST,
      {eventId, additions: [{guestId, name: 'Lin Wei', partySize: 1}]},
    ],
    admitWaitingParty: [HOST, {eventId, guestId}],
    applySeatingProposal: [
      HOST,
      {
        eventId,
        fingerprint: 'stale',
        placements: [{...seat, seatIndexes: [0]}],
      },
    ],
    assignSeat: [HOST, {eventId, ...seat, seatIndex: 0}],
    changeLayout: [
      HOST,
      {eventId, changes: [{type: 'addTable', id: 'nine', fields: table}]},
    ],
    createCategory: [HOST, {eventId, requestId, details: category}],
    deleteCategory: [HOST, {eventId, categoryId: 'missing'}],
    deleteEvent: [HOST, {eventId, confirmationTitle: 'Another title'}],
    deleteFile: [HOST, {eventId, fileId: 'missing'}],
    deleteGuests: [HOST, {eventId, guestIds: ['missing']}],
    duplicateEvent: [
      HOST,
      {eventId, requestId, title: 'Copy', startAt: event.startAt},
    ],
    exportGuests: [HOST, {eventId, fields: ['name'], questionIds: ['diet']}],
    holdTickets: [HOST, {eventId}],
    importGuests: [
      HOST,
      {
        eventId,
        requestId,
        rows: [{...person, category: 'Friends'}],
        createCategories: true,
      },
    ],
    printSeating: [HOST, {eventId, sections: ['doorList']}],
    proposeSeating: [HOST, {eventId, seed: 1}],
    publishEvent: [HOST, {eventId}],
    removeBanner: [HOST, {eventId}],
    resendTicket: [HOST, {eventId, guestId}],
    sendAnnouncement: [
      HOST,
      {eventId, requestId, audience: {type: 'everyone'}, body: 'Hello'},
    ],
    sendArrivalReminders: [HOST, {eventId, requestId, guestIds}],
    sendInvitations: [HOST, {eventId}],
    sendReplyReminders: [HOST, {eventId}],
    sendTickets: [HOST, {eventId}],
    setGuestCategory: [HOST, {eventId, guestIds, categoryId: null}],
    unseatGuests: [HOST, {eventId, guestIds: ['missing']}],
    updateCategory: [HOST, {eventId, categoryId: 'missing', details: category}],
    updateEvent: [HOST, {eventId, details}],
    updateEventOptions: [
      HOST,
      {eventId, maxPartySize: 10, questions: [question]},
    ],
    updateGuest: [
      HOST,
      {eventId, guestId, details: {name: 'Ana Ribeiro', note: 'Late'}},
    ],
  };
}
