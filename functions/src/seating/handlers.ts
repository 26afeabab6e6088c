import type {seatingOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const seatingHandlers: OperationHandlers<typeof seatingOperations> = {};
