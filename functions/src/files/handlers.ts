import type {fileOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';
import {createFileUrl, deleteFile} from './eventFiles';

export const fileHandlers: OperationHandlers<typeof fileOperations> = {
  getFileUrl: createFileUrl,
  deleteFile,
};
