import type {messageOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const messageHandlers: OperationHandlers<typeof messageOperations> = {};
