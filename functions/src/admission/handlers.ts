import type {admissionOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const admissionHandlers: OperationHandlers<typeof admissionOperations> =
  {};
