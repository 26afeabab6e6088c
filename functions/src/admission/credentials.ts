import {paths, type Guest} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges';
import {deriveId} from '../identifiers';

/** What identifies a guest or a waitlist entry to the server. */
type Credentials = Pick<Guest, 'id' | 'email' | 'accessToken' | 'userId'>;

export function getEmailClaimPath(eventId: string, email: string) {
  return paths.emailClaim(eventId, deriveId(email));
}

export async function assertEmailUnclaimed(
  draft: EventDraft,
  email: string | null,
): Promise<void> {
  if (
    email !== null &&
    (await draft.get(getEmailClaimPath(draft.eventId, email))) !== null
  ) {
    throw new RefusalError('duplicate_email');
  }
}

export async function addToAccount(
  draft: EventDraft,
  userId: string,
  guestId: string,
): Promise<void> {
  const path = paths.guestAccount(draft.eventId, userId);
  const account = await draft.get(path);
  draft.set(path, {
    userId,
    eventId: draft.eventId,
    guestIds: [...new Set([...(account?.guestIds ?? []), guestId])],
  });
}

async function removeFromAccount(
  draft: EventDraft,
  userId: string,
  guestId: string,
): Promise<void> {
  const path = paths.guestAccount(draft.eventId, userId);
  const guestIds = ((await draft.get(path))?.guestIds ?? []).filter(
    linkedId => linkedId !== guestId,
  );
  if (guestIds.length === 0) {
    draft.delete(path);
  } else {
    draft.update(path, {guestIds});
  }
}

/** The caller has checked that the email is unclaimed. */
export async function claimCredentials(
  draft: EventDraft,
  {id: guestId, email, accessToken, userId}: Credentials,
): Promise<void> {
  const {eventId} = draft;
  draft.set(paths.accessToken(accessToken), {eventId, guestId});
  if (email !== null) {
    draft.set(getEmailClaimPath(eventId, email), {eventId, email, guestId});
  }
  if (userId !== null) {
    await addToAccount(draft, userId, guestId);
  }
}

export async function releaseCredentials(
  draft: EventDraft,
  {id, email, accessToken, userId}: Credentials,
): Promise<void> {
  draft.delete(paths.accessToken(accessToken));
  if (email !== null) {
    draft.delete(getEmailClaimPath(draft.eventId, email));
  }
  if (userId !== null) {
    await removeFromAccount(draft, userId, id);
  }
}

/** Returns the guest or the waitlist entry with this ID. */
export async function findRegistrant(draft: EventDraft, guestId: string) {
  return (
    (await draft.get(paths.guest(draft.eventId, guestId))) ??
    (await draft.get(paths.waitlistEntry(draft.eventId, guestId)))
  );
}
