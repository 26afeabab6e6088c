import type {accountOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const accountHandlers: OperationHandlers<typeof accountOperations> = {};
