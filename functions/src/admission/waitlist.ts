import {findExceededLimit, trimCompanionNames} from '@foyer/domain/admission';
import {
  collections,
  MAX_CAPACITY,
  paths,
  type Party,
  type WaitlistEntry,
} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {usagePaths} from '../rateLimits';
import {confirmAttendance, notifyHost} from './confirmations';
import {releaseCredentials} from './credentials';
import {assertCanAdmit, insertGuest, readOccupancy} from './guestRecords';

export type Registration = Party &
  Pick<WaitlistEntry, 'id' | 'userId' | 'accessToken'>;

const ADMITTED_MESSAGE =
  'A place opened up, so you’re off the waitlist and on the guest list.';

export function addToWaitlist(
  draft: EventDraft,
  registration: Registration,
): void {
  const entry: WaitlistEntry = {
    ...registration,
    eventId: draft.eventId,
    companionNames: trimCompanionNames(registration),
    sequenceNumber: draft.counters.revision,
    createdAt: draft.now,
  };
  draft.set(paths.waitlistEntry(draft.eventId, entry.id), entry);
  draft.updateCounters({waitlistCount: draft.counters.waitlistCount + 1});
  queueGuestNotification(draft, entry, {type: 'waitlist'});
}

export async function admitRegistration(
  draft: EventDraft,
  registration: Registration,
  confirmationBody?: string,
): Promise<void> {
  insertGuest(draft, {
    ...registration,
    categoryId: null,
    source: 'self',
    replyStatus: 'coming',
  });
  await confirmAttendance(draft, registration.id, confirmationBody);
}

function deleteEntry(draft: EventDraft, entry: WaitlistEntry): void {
  draft.delete(paths.waitlistEntry(draft.eventId, entry.id));
  draft.updateCounters({waitlistCount: draft.counters.waitlistCount - 1});
}

async function admitEntry(
  draft: EventDraft,
  entry: WaitlistEntry,
): Promise<void> {
  deleteEntry(draft, entry);
  const {sequenceNumber: _sequenceNumber, ...registration} = entry;
  await admitRegistration(draft, registration, ADMITTED_MESSAGE);
}

/** Admits waiting parties in order of arrival. A party that does not fit keeps its position and blocks nobody. */
export async function admitFromWaitlist(draft: EventDraft): Promise<void> {
  if (
    draft.counters.waitlistCount === 0 ||
    findExceededLimit(await readOccupancy(draft), 1) !== null
  ) {
    return;
  }
  const entries = await draft.list(collections.waitlist(draft.eventId));
  for (const entry of entries.sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  )) {
    if (
      findExceededLimit(await readOccupancy(draft), entry.partySize) === null
    ) {
      await admitEntry(draft, entry);
      notifyHost(draft, 'registration', entry, 'came off the waitlist');
    }
  }
}

export async function removeWaitlistEntry(
  draft: EventDraft,
  entry: WaitlistEntry,
): Promise<void> {
  deleteEntry(draft, entry);
  draft.delete(usagePaths.guest(draft.eventId, entry.id));
  await releaseCredentials(draft, entry);
}

export function leaveWaitlist(
  {eventId, guestId}: ParsedInput<'leaveWaitlist'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, async draft => {
    const entry = await draft.get(paths.waitlistEntry(eventId, guestId));
    if (entry !== null) {
      await removeWaitlistEntry(draft, entry);
    } else if (await draft.get(paths.guest(eventId, guestId))) {
      throw new RefusalError('already_admitted');
    }
    return null;
  });
}

export function admitWaitingParty(
  {eventId, guestId, raiseCapacity}: ParsedInput<'admitWaitingParty'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, async draft => {
    if (await draft.get(paths.guest(eventId, guestId))) {
      return null;
    }
    const entry = await draft.get(paths.waitlistEntry(eventId, guestId));
    if (entry === null) {
      throw new RefusalError('waitlist_entry_not_found');
    }
    const {capacity} = draft.event;
    const requiredCapacity = draft.counters.headcount + entry.partySize;
    if (raiseCapacity && capacity !== null && capacity < requiredCapacity) {
      draft.updateEvent({capacity: Math.min(requiredCapacity, MAX_CAPACITY)});
    }
    await assertCanAdmit(draft, entry.partySize);
    await admitEntry(draft, entry);
    return null;
  });
}
