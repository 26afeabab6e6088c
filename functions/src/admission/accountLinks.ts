import {isGuest, type Registrant} from '@foyer/domain/guestView';
import {paths, type EmailClaim} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {isRefusal, RefusalError} from '@foyer/domain/refusals';
import {readDocument} from '../documents';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {requireCaller, type OperationContext} from '../operations/context';
import {addToAccount, findRegistrant} from './credentials';

async function linkRegistrant(
  draft: EventDraft,
  registrant: Registrant,
  userId: string,
): Promise<void> {
  const getPath = isGuest(registrant) ? paths.guest : paths.waitlistEntry;
  draft.update<Pick<Registrant, 'userId'>>(
    getPath(draft.eventId, registrant.id),
    {userId},
  );
  await addToAccount(draft, userId, registrant.id);
}

/** Resolves whether it made a new link. */
async function linkClaim(
  context: OperationContext,
  {eventId, guestId, email}: EmailClaim,
  userId: string,
): Promise<boolean> {
  async function applyLink(draft: EventDraft): Promise<boolean> {
    const registrant = await findRegistrant(draft, guestId);
    // A draft stays private, although its imported guests already have claims.
    if (
      draft.event.publishedAt === null ||
      registrant?.email !== email ||
      registrant.userId !== null
    ) {
      return false;
    }
    await linkRegistrant(draft, registrant, userId);
    return true;
  }

  try {
    return await commitEventChange(context, eventId, applyLink, {
      prefetch: [paths.guest(eventId, guestId)],
      allowEnded: true,
    });
  } catch (error) {
    if (isRefusal(error, 'event_not_found')) {
      return false;
    }
    throw error;
  }
}

export async function linkRegistrations(
  _input: unknown,
  context: OperationContext,
): Promise<OperationOutput<'linkRegistrations'>> {
  const {userId} = requireCaller(context);
  // The ID token's `email_verified` claim stays stale for up to an hour.
  const {email, emailVerified} = await context.auth.getUser(userId);
  if (!emailVerified || email === undefined) {
    return {linkedCount: 0};
  }
  const claims = await context.firestore
    .collectionGroup('emailClaims')
    .where('email', '==', email.toLowerCase())
    .get();
  const results = await Promise.all(
    claims.docs.map(claim =>
      linkClaim(context, claim.data() as EmailClaim, userId),
    ),
  );
  return {linkedCount: results.filter(Boolean).length};
}

export async function linkGuestPage(
  {accessToken}: ParsedInput<'linkGuestPage'>,
  context: OperationContext,
): Promise<OperationOutput<'linkGuestPage'>> {
  const {userId} = requireCaller(context);
  const record = await readDocument(
    context.firestore,
    paths.accessToken(accessToken),
  );
  if (record === null) {
    throw new RefusalError('link_not_found');
  }
  const {eventId, guestId} = record;

  async function applyLink(draft: EventDraft): Promise<void> {
    const registrant = await findRegistrant(draft, guestId);
    if (registrant?.accessToken !== accessToken) {
      throw new RefusalError('link_not_found');
    }
    if (registrant.userId === null) {
      await linkRegistrant(draft, registrant, userId);
    } else if (registrant.userId !== userId) {
      throw new RefusalError('linked_to_other_account');
    }
  }

  await commitEventChange(context, eventId, applyLink, {allowEnded: true});
  return {eventId, guestId};
}
