import type {exportOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const exportHandlers: OperationHandlers<typeof exportOperations> = {};
