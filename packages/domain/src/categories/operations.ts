import type {OperationContracts} from '../operations/contract';

export const categoryOperations = {} satisfies OperationContracts;
