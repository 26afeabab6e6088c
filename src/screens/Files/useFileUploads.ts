import {getDisplayName} from '@foyer/domain/files';
import {useState} from 'react';
import {createRequestId} from '../../api/requests';
import {uploadFile} from '../../api/uploads';
import {useToast} from '../../components';
import type {PickedFile} from '../../device';
import {useAppNavigation} from '../../navigation/routes';
import {useBackend, useDevice} from '../../services';

export type FileUpload = {
  requestId: string;
  name: string;
  file: PickedFile;
  progress: number;
  error: unknown;
};

export function useFileUploads(eventId: string) {
  const backend = useBackend();
  const navigation = useAppNavigation();
  const {files, pickers} = useDevice();
  const toast = useToast();
  const [uploads, setUploads] = useState<FileUpload[]>([]);

  function updateUpload(requestId: string, fields: Partial<FileUpload>) {
    setUploads(current =>
      current.map(upload =>
        upload.requestId === requestId ? {...upload, ...fields} : upload,
      ),
    );
  }

  function removeUpload(requestId: string) {
    setUploads(current =>
      current.filter(upload => upload.requestId !== requestId),
    );
  }

  async function sendUpload({requestId, name, file}: FileUpload) {
    updateUpload(requestId, {progress: 0, error: null});
    try {
      await uploadFile(backend, files, {
        parameters: {purpose: 'eventFile', eventId, requestId, name},
        file,
        onProgress: progress => updateUpload(requestId, {progress}),
      });
      removeUpload(requestId);
    } catch (error) {
      updateUpload(requestId, {error});
      if (!navigation.isFocused()) {
        toast.showError(`“${name}” wasn’t uploaded.`);
      }
    }
  }

  async function pickAndUploadFile() {
    const file = await pickers.pickEventFile().catch(() => {
      toast.showError('That file couldn’t be opened. Try another one.');
      return null;
    });
    if (file !== null) {
      const upload = {
        requestId: createRequestId(),
        name: getDisplayName(file.name),
        file,
        progress: 0,
        error: null,
      };
      setUploads(current => [...current, upload]);
      await sendUpload(upload);
    }
  }

  return {uploads, pickAndUploadFile, retryUpload: sendUpload, removeUpload};
}
