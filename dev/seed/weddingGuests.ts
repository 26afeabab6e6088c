import {randomUUID} from 'node:crypto';
import {CATEGORY_COLOURS} from '@foyer/domain/model';
import type {SeedContext} from './context';
import type {SeededEvent} from './events';
import {buildCompanionNames, buildPerson, selectCyclic} from './people';

const INVITED_GUEST_COUNT = 148;
const REPLY_COUNT = 60;
const PARTY_SIZES = [2, 1, 1, 1, 2, 1, 1, 3, 1, 1, 1];
const CATEGORIES = [
  {name: 'Bride’s family', inChargeName: 'Ngozi Okafor'},
  {name: 'Groom’s family', inChargeName: 'Karin Lindqvist'},
  {name: 'Friends', inChargeName: null},
  {name: 'Colleagues', inChargeName: null},
];
const MEALS = [
  {id: 'beef', label: 'Braised beef'},
  {id: 'fish', label: 'Sea bass'},
  {id: 'risotto', label: 'Mushroom risotto'},
];

async function setUpRegistration({host}: SeedContext, eventId: string) {
  for (const [index, category] of CATEGORIES.entries()) {
    await host.call('createCategory', {
      requestId: randomUUID(),
      eventId,
      details: {
        ...category,
        colour: selectCyclic(CATEGORY_COLOURS, index),
        inChargePhone: category.inChargeName && `+44 7700 90090${index}`,
      },
    });
  }
  await host.call('updateEventOptions', {
    eventId,
    waitlistEnabled: true,
    questions: [
      {
        id: 'meal',
        label: 'Main course',
        type: 'choice',
        choices: MEALS,
        isRequired: false,
        scope: 'person',
      },
      {
        id: 'allergies',
        label: 'Any allergies?',
        type: 'text',
        choices: [],
        isRequired: false,
        scope: 'party',
      },
    ],
  });
}

function buildReply(index: number) {
  if (index % 15 === 14) {
    return {replyStatus: 'notComing'} as const;
  }
  const partySize = selectCyclic(PARTY_SIZES, index);
  return {
    replyStatus: 'coming' as const,
    companionNames: buildCompanionNames(index, partySize),
    answers: {
      meal: Array.from(
        {length: partySize},
        (_, offset) => selectCyclic(MEALS, (index + offset) % 5).id,
      ),
      allergies:
        index % 9 === 0 ? [selectCyclic(['Nuts', 'Gluten'], index)] : [],
    },
  };
}

/** Imports and invites the guests, enters replies, and returns the ID of the demo guest's registration. */
export async function seedWeddingGuests(
  context: SeedContext,
  {eventId, slug}: SeededEvent,
): Promise<string> {
  const {host, guest} = context;
  await setUpRegistration(context, eventId);
  const {guestIds} = await host.call('importGuests', {
    eventId,
    requestId: randomUUID(),
    rows: Array.from({length: INVITED_GUEST_COUNT}, (_, index) => ({
      ...buildPerson(index),
      partySize: selectCyclic(PARTY_SIZES, index),
      category: selectCyclic(
        CATEGORIES,
        selectCyclic([0, 2, 1, 2, 0, 3, 1], index),
      ).name,
    })),
  });
  await host.call('sendInvitations', {eventId});
  for (const [index, guestId] of guestIds.slice(0, REPLY_COUNT).entries()) {
    await host.call('setReply', {
      eventId,
      guestId: `${guestId}`,
      ...buildReply(index),
    });
  }
  await host.call('addGuest', {
    eventId,
    requestId: randomUUID(),
    details: {
      name: 'Margit Lindqvist',
      phone: '+44 7700 900950',
      note: 'Uses a wheelchair. Seat her near the entrance.',
    },
  });
  const {guestId} = await guest.call('registerGuest', {
    slug,
    requestId: randomUUID(),
    name: guest.name,
    email: guest.email,
    partySize: 2,
    companionNames: ['Rui Ribeiro'],
    answers: {meal: ['fish', 'risotto']},
  });
  return guestId;
}
