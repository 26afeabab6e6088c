import {randomUUID} from 'node:crypto';
import {paths, type Plan, type Role} from '@foyer/domain/model';
import {createAccount} from '../../dev/accounts';
import type {TestBackend} from './startTestBackend';

type UserOptions = {name?: string; email?: string; isEmailVerified?: boolean};
type PlanLimits = Partial<Pick<Plan, 'eventLimit' | 'guestLimitPerEvent'>>;

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export const createRequestId = () => randomUUID();

/** Every test file shares one Auth project, so an account needs a unique email. */
export function createUniqueEmail(prefix = 'guest'): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.test`;
}

/** A null `role` leaves the account without a profile. */
export async function createUser(
  backend: TestBackend,
  role: Role | null,
  {
    name = 'Sam Taylor',
    email = createUniqueEmail(role ?? 'user'),
    isEmailVerified,
  }: UserOptions = {},
) {
  const details = {name, email, role, isEmailVerified};
  return {...(await createAccount(backend.settings, details)), backend};
}

async function setPlanLimits(
  {backend, userId}: TestUser,
  limits: PlanLimits,
): Promise<void> {
  await backend.firestore.doc(paths.plan(userId)).update(limits);
}

export async function createHost(
  backend: TestBackend,
  {plan, ...options}: UserOptions & {plan?: PlanLimits} = {},
) {
  const host = await createUser(backend, 'host', {
    name: 'Maya Okafor',
    ...options,
  });
  if (plan) {
    await setPlanLimits(host, plan);
  }
  return host;
}

export function createGuestUser(backend: TestBackend, options?: UserOptions) {
  return createUser(backend, 'guest', {name: 'Ana Ribeiro', ...options});
}
