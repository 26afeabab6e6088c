import type {OperationContracts} from '../operations/contract';

export const printOperations = {} satisfies OperationContracts;
