import type {fileOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';

export const fileHandlers: OperationHandlers<typeof fileOperations> = {};
