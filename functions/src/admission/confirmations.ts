import {formatPartyName, type Party} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';
import {
  queueGuestNotification,
  queueHostNotification,
} from '../notifications/queueNotification';
import {queueTicket, syncTicket} from '../tickets';
import {requireGuest} from './guestRecords';

/** Issues the ticket of an open event, and sends one confirmation: the ticket if there is one. */
export async function confirmAttendance(
  draft: EventDraft,
  guestId: string,
  body?: string,
): Promise<void> {
  await issueOpenSeatingTicket(draft, guestId);
  const guest = await requireGuest(draft, guestId);
  if (guest.ticketCode === null) {
    queueGuestNotification(draft, guest, {type: 'registration', body});
  } else {
    queueTicket(draft, guest, body);
  }
}

/** With assigned seating a new guest has no seat, so the tables need not be read. */
export async function issueOpenSeatingTicket(
  draft: EventDraft,
  guestId: string,
): Promise<void> {
  if (draft.event.seatingMode === 'open') {
    await syncTicket(draft, guestId, {notify: false});
  }
}

/** `action` completes a sentence that starts with the party's name. */
export function notifyHost(
  draft: EventDraft,
  type: 'registration' | 'cancellation',
  party: Party & {id: string},
  action: string,
): void {
  queueHostNotification(draft, {
    type,
    guestId: party.id,
    title: `${formatPartyName(party)} ${action}`,
    body: draft.event.title,
  });
}
