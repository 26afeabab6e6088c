import type {OperationContracts} from '../operations/contract';

export const attendanceOperations = {} satisfies OperationContracts;
