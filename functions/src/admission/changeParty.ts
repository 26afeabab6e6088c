import {
  getHeadcount,
  trimCompanionNames,
  type PartyDetails,
} from '@foyer/domain/admission';
import {paths, type Guest} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';
import {releaseSeats, resizePartySeats} from '../seating/partySeats';
import {syncTicket} from '../tickets';
import {assertCapacityFor, countGuest} from './guestRecords';

type PartyChanges = Partial<PartyDetails & Pick<Guest, 'replyStatus'>>;

/**
 * Applies `changes` with their effect on the counters, seats and ticket. It refuses before it
 * stages a write. The caller validates the answers, and admits waiting parties afterwards.
 */
export async function changeParty(
  draft: EventDraft,
  guest: Guest,
  changes: PartyChanges,
): Promise<void> {
  const {
    partySize = guest.partySize,
    replyStatus = guest.replyStatus,
    companionNames = guest.companionNames,
    answers = guest.answers,
  } = changes;
  const fields = {
    partySize,
    replyStatus,
    answers,
    companionNames: trimCompanionNames({partySize, companionNames}),
  };
  const addedHeadcount = getHeadcount(fields) - getHeadcount(guest);
  assertCapacityFor(draft, addedHeadcount);

  if (addedHeadcount !== 0) {
    await (replyStatus === 'notComing'
      ? releaseSeats(draft, [guest.id])
      : resizePartySeats(draft, {...guest, partySize}));
  }
  draft.update(paths.guest(draft.eventId, guest.id), fields);
  countGuest(draft, guest, -1);
  countGuest(draft, {...guest, ...fields}, 1);
  if (addedHeadcount !== 0) {
    await syncTicket(draft, guest.id, {notify: false});
  }
}
