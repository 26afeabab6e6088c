import type {attendanceOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const attendanceHandlers: OperationHandlers<
  typeof attendanceOperations
> = {};
