import type {OperationContracts} from '../operations/contract';

export const guestViewOperations = {} satisfies OperationContracts;
