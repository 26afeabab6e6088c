import type {eventOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const eventHandlers: OperationHandlers<typeof eventOperations> = {};
