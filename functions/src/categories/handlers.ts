import type {categoryOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const categoryHandlers: OperationHandlers<typeof categoryOperations> =
  {};
