import type {OperationContracts} from '../operations/contract';

export const admissionOperations = {} satisfies OperationContracts;
