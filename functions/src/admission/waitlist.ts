import {
  findExceededLimit,
  selectAdmissibleEntries,
  trimCompanionNames,
} from '@foyer/domain/admission';
import {
  collections,
  paths,
  type Party,
  type WaitlistEntry,
} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {startJob, type Job} from '../jobs';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {usagePaths} from '../rateLimits';
import {confirmAttendance, notifyHost} from './confirmations';
import {releaseCredentials} from './credentials';
import {
  assertCanAdmit,
  insertGuest,
  raiseCapacityFor,
  readOccupancy,
} from './guestRecords';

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

export const waitlistAdmissionJob: Job = {
  name: 'waitlistAdmission',
  // An admission also writes the guest and notifies the host.
  chunkSize: 500,
  async applyChunk(draft, guestIds) {
    const entries = await draft.getAll(
      guestIds.map(guestId => paths.waitlistEntry(draft.eventId, guestId)),
    );
    for (const entry of entries.filter(candidate => candidate !== null)) {
      const occupancy = await readOccupancy(draft);
      if (findExceededLimit(occupancy, entry.partySize) === null) {
        await admitEntry(draft, entry);
        notifyHost(draft, 'registration', entry, 'came off the waitlist');
      }
    }
  },
};

/** `resumeJob` admits the parties beyond the first chunk. */
export async function admitFromWaitlist(draft: EventDraft): Promise<void> {
  if (draft.counters.waitlistCount === 0) {
    return;
  }
  const occupancy = await readOccupancy(draft);
  if (findExceededLimit(occupancy, 1) !== null) {
    return;
  }
  const entries = await draft.list(collections.waitlist(draft.eventId));
  await startJob(draft, waitlistAdmissionJob, {
    guestIds: selectAdmissibleEntries(entries, occupancy).map(({id}) => id),
    input: null,
  });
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
    if (raiseCapacity) {
      raiseCapacityFor(draft, entry.partySize);
    }
    await assertCanAdmit(draft, entry.partySize);
    await admitEntry(draft, entry);
    return null;
  });
}
