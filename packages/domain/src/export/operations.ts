import type {OperationContracts} from '../operations/contract';

export const exportOperations = {} satisfies OperationContracts;
