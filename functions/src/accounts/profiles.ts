import {
  BASIC_PLAN_LIMITS,
  paths,
  type Plan,
  type User,
} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {readDocument} from '../documents';
import {requireCaller, type OperationContext} from '../operations/context';

export function createProfile(
  {name, role}: ParsedInput<'createProfile'>,
  context: OperationContext,
): Promise<User> {
  const {firestore, getCurrentTime} = context;
  const {userId, email} = requireCaller(context);
  const userReference = firestore.doc(paths.user(userId));

  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(userReference);
    if (snapshot.exists) {
      return snapshot.data() as User;
    }
    const user: User = {
      id: userId,
      authId: userId,
      role,
      name,
      email,
      phone: null,
      pushEnabled: true,
      registrationAlertsEnabled: true,
      messageEmailsEnabled: true,
      createdAt: getCurrentTime(),
    };
    const plan: Plan = {userId, tier: 'basic', ...BASIC_PLAN_LIMITS};
    transaction.create(userReference, user);
    transaction.set(firestore.doc(paths.plan(userId)), plan);
    return user;
  });
}

export async function becomeHost(
  _input: ParsedInput<'becomeHost'>,
  context: OperationContext,
): Promise<null> {
  const path = paths.user(requireCaller(context).userId);
  if ((await readDocument(context.firestore, path)) === null) {
    throw new RefusalError('unauthenticated');
  }
  await context.firestore.doc(path).update({role: 'host'});
  return null;
}
