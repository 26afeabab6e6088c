import type {accountOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';
import {deleteAccount} from './deleteAccount';
import {becomeHost, createProfile} from './profiles';

export const accountHandlers: OperationHandlers<typeof accountOperations> = {
  createProfile,
  becomeHost,
  deleteAccount,
};
