import {
  collections,
  paths,
  type Event,
  type GuestAccount,
} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {MINUTE_MS} from '@foyer/domain/time';
import {removeAccountRegistrations} from '../admission/removeAccountRegistrations';
import {deleteDocuments} from '../documents';
import {removeEvent} from '../events/deleteEvent';
import {requireCaller, type OperationContext} from '../operations/context';
import {usagePaths} from '../rateLimits';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

/** Safe to repeat: the Auth user goes last, so the owner can sign in and retry after a failure. */
export async function deleteAccount(
  _input: ParsedInput<'deleteAccount'>,
  context: OperationContext,
): Promise<null> {
  const {firestore, auth, getCurrentTime} = context;
  const {userId, authenticatedAt} = requireCaller(context);
  if (getCurrentTime() - authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new RefusalError('recent_login_required');
  }

  const hostedEvents = await firestore
    .collection(collections.events())
    .where('hostId', '==', userId)
    .get();
  for (const document of hostedEvents.docs) {
    await removeEvent(context, document.data() as Event, {shouldNotify: false});
  }
  const guestAccounts = await firestore
    .collectionGroup('guestAccounts')
    .where('userId', '==', userId)
    .get();
  for (const document of guestAccounts.docs) {
    await removeAccountRegistrations(
      context,
      (document.data() as GuestAccount).eventId,
      userId,
    );
  }

  const notifications = await firestore
    .collection(collections.notifications())
    .where('userId', '==', userId)
    .select()
    .get();
  await deleteDocuments(firestore, [
    ...notifications.docs.map(document => document.ref),
    ...[usagePaths.host(userId), paths.plan(userId), paths.user(userId)].map(
      path => firestore.doc(path),
    ),
  ]);
  await auth.deleteUser(userId);
  return null;
}
