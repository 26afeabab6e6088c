import type {guestViewOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const guestViewHandlers: OperationHandlers<typeof guestViewOperations> =
  {};
