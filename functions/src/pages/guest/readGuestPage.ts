import {isGuest, type Registrant} from '@foyer/domain/guestView';
import {
  collections,
  idSchema,
  paths,
  type Event,
  type Message,
} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {Firestore} from 'firebase-admin/firestore';
import {readCollection, readDocument} from '../../documents';
import {readRegistrant} from '../../guestView/readRegistrant';
import {readWaitlistPosition} from '../../guestView/readWaitlistPosition';
import {renderTicketSvg} from '../../guestView/ticketImage';

const MESSAGE_PAGE_SIZE = 30;

export type GuestAccess = {event: Event; registrant: Registrant};
export type GuestPageData = Awaited<ReturnType<typeof readGuestPage>>;

/** Refuses with `link_not_found` whatever is missing, so a dead link reveals nothing. */
export async function resolveAccessToken(
  firestore: Firestore,
  accessToken: string,
): Promise<GuestAccess> {
  const record = idSchema.safeParse(accessToken).success
    ? await readDocument(firestore, paths.accessToken(accessToken))
    : null;
  if (record !== null) {
    const [event, registrant] = await Promise.all([
      readDocument(firestore, paths.event(record.eventId)),
      readRegistrant(firestore, record.eventId, record.guestId),
    ]);
    if (event?.deletedAt === null && registrant?.accessToken === accessToken) {
      return {event, registrant};
    }
  }
  throw new RefusalError('link_not_found');
}

async function readMessages(
  firestore: Firestore,
  {event, registrant}: GuestAccess,
  sentBefore: number | null,
) {
  const query = firestore
    .collection(collections.messages(event.id, registrant.id))
    .orderBy('sentAt', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1);
  const {docs} = await (
    sentBefore === null ? query : query.startAfter(sentBefore)
  ).get();
  return {
    messages: docs
      .slice(0, MESSAGE_PAGE_SIZE)
      .map(document => document.data() as Message)
      .reverse(),
    hasEarlierMessages: docs.length > MESSAGE_PAGE_SIZE,
    hasLaterMessages: sentBefore !== null,
  };
}

async function readFloorPlan(firestore: Firestore, eventId: string) {
  const [tables, landmarks] = await Promise.all([
    readCollection(firestore, collections.tables(eventId)),
    readCollection(firestore, collections.landmarks(eventId)),
  ]);
  return {tables, landmarks};
}

/** `sentBefore` selects an earlier page of the thread. */
export async function readGuestPage(
  firestore: Firestore,
  access: GuestAccess,
  sentBefore: number | null,
) {
  const {event, registrant} = access;
  const guest = isGuest(registrant) ? registrant : null;
  const [ticketSvg, floorPlan, files, thread, messagePage, waitlistPosition] =
    await Promise.all([
      guest?.ticketCode ? renderTicketSvg(event.id, guest.ticketCode) : null,
      // A ticket issued before a hold keeps its seat, but the plan is then the host's draft.
      guest?.seat && !event.ticketsHeld
        ? readFloorPlan(firestore, event.id)
        : null,
      guest ? readCollection(firestore, collections.files(event.id)) : [],
      readDocument(firestore, paths.thread(event.id, registrant.id)),
      readMessages(firestore, access, sentBefore),
      isGuest(registrant) ? null : readWaitlistPosition(firestore, registrant),
    ]);
  return {
    ...access,
    ...messagePage,
    guest,
    ticketSvg,
    floorPlan,
    files: files.toSorted(
      (first, second) => first.uploadedAt - second.uploadedAt,
    ),
    thread,
    waitlistPosition,
  };
}
