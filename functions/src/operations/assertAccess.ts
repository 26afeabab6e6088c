import {paths} from '@foyer/domain/model';
import type {Access} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {readDocument} from '../documents';
import {requireCaller, type OperationContext} from './context';

export type AccessTarget = {eventId?: string; guestId?: string};

/** `linkedIds` can also name waitlist entries. */
async function hasAdmittedGuest(
  {firestore}: OperationContext,
  eventId: string,
  linkedIds: readonly string[],
): Promise<boolean> {
  const guests = await Promise.all(
    linkedIds.map(guestId =>
      readDocument(firestore, paths.guest(eventId, guestId)),
    ),
  );
  return guests.some(guest => guest !== null);
}

export async function assertAccess(
  context: OperationContext,
  access: Access,
  {eventId, guestId}: AccessTarget,
): Promise<void> {
  if (access === 'public') {
    return;
  }
  const {userId} = requireCaller(context);
  if (access === 'signedIn') {
    return;
  }
  if (eventId === undefined) {
    throw new Error(`input.eventId is required for access=${access}`);
  }

  const event = await readDocument(context.firestore, paths.event(eventId));
  if (event === null) {
    throw new RefusalError('event_not_found');
  }
  if (access !== 'guest' && event.hostId === userId) {
    return;
  }
  if (access !== 'host') {
    const account = await readDocument(
      context.firestore,
      paths.guestAccount(eventId, userId),
    );
    const linkedIds = account?.guestIds ?? [];
    if (
      access === 'member'
        ? await hasAdmittedGuest(context, eventId, linkedIds)
        : linkedIds.some(linkedId => linkedId === guestId)
    ) {
      return;
    }
  }
  throw new RefusalError('permission_denied');
}
