import {
  getRegistrationState,
  type RegistrationResult,
} from '@foyer/domain/admission';
import {isEventEnded} from '@foyer/domain/events';
import {paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {createSecret, deriveId} from '../identifiers';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit, getPlanLimits} from '../rateLimits';
import {notifyHost} from './confirmations';
import {
  claimCredentials,
  findRegistrant,
  getEmailClaimPath,
} from './credentials';
import {resolveSlug} from './resolveSlug';
import {validateAnswers} from './validateAnswers';
import {addToWaitlist, admitRegistration, type Registration} from './waitlist';

type Status = RegistrationResult['status'];

async function applyRegistration(
  draft: EventDraft,
  request: Registration,
  joinWaitlist: boolean,
): Promise<Status> {
  const {event} = draft;
  const state = getRegistrationState(
    event,
    draft.counters,
    await getPlanLimits(draft),
    request.partySize,
  );
  if (state === 'closed') {
    throw new RefusalError('registration_closed');
  }
  if (request.partySize > event.maxPartySize) {
    throw new RefusalError('party_too_large', {
      maxPartySize: event.maxPartySize,
    });
  }
  if (state === 'full' || (state === 'waitlist' && !joinWaitlist)) {
    throw new RefusalError('event_full', {state});
  }

  const registration = {
    ...request,
    answers: validateAnswers(draft, request, {isHost: false}),
  };
  await claimCredentials(draft, registration);
  if (state === 'waitlist') {
    // Keyed by email, because a party that leaves and joins again gets a new ID.
    await consumeRateLimit(draft, 'waitlistJoins', {
      guestId: deriveId(request.email),
    });
    addToWaitlist(draft, registration);
    return 'waitlisted';
  }
  await admitRegistration(draft, registration);
  notifyHost(draft, 'registration', registration, 'registered');
  return 'registered';
}

export async function registerGuest(
  {slug, requestId, joinWaitlist, ...party}: ParsedInput<'registerGuest'>,
  context: OperationContext,
): Promise<RegistrationResult> {
  const eventId = await resolveSlug(context.firestore, slug);
  const email = context.caller?.email ?? party.email;
  const userId = context.caller?.userId ?? null;
  const guestId = deriveId(requestId, party, userId);
  const claimPath = getEmailClaimPath(eventId, email);
  const prefetch =
    userId === null
      ? [claimPath]
      : [claimPath, paths.guestAccount(eventId, userId)];

  async function registerParty(draft: EventDraft): Promise<Status> {
    if (
      draft.event.publishedAt === null ||
      isEventEnded(draft.event, draft.now)
    ) {
      throw new RefusalError('registration_closed');
    }
    const claim = await draft.get(claimPath);
    if (claim === null) {
      return applyRegistration(
        draft,
        {...party, id: guestId, email, userId, accessToken: createSecret()},
        joinWaitlist,
      );
    }
    if (claim.guestId !== guestId) {
      throw new RefusalError('already_registered');
    }
    return (await draft.get(paths.guest(eventId, guestId)))
      ? 'registered'
      : 'waitlisted';
  }

  return {
    eventId,
    guestId,
    status: await commitEventChange(context, eventId, registerParty, {
      prefetch,
      allowEnded: true,
    }),
  };
}

/** The link goes to the registered address only, never to the caller. */
export async function resendGuestLink(
  {slug, email}: ParsedInput<'resendGuestLink'>,
  context: OperationContext,
): Promise<null> {
  const eventId = await resolveSlug(context.firestore, slug);
  const claimPath = getEmailClaimPath(eventId, email);
  return commitEventChange(
    context,
    eventId,
    async draft => {
      const claim = await draft.get(claimPath);
      const registrant = claim && (await findRegistrant(draft, claim.guestId));
      if (registrant && draft.event.publishedAt !== null) {
        await consumeRateLimit(draft, 'guestLinkResends', {
          guestId: registrant.id,
        });
        queueGuestNotification(
          draft,
          {...registrant, userId: null},
          {type: 'guestLink'},
        );
      }
      return null;
    },
    {prefetch: [claimPath]},
  );
}
