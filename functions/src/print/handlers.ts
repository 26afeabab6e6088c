import type {printOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const printHandlers: OperationHandlers<typeof printOperations> = {};
