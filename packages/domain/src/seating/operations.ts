import type {OperationContracts} from '../operations/contract';

export const seatingOperations = {} satisfies OperationContracts;
