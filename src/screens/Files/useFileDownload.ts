import {buildFileName, getFileType} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {useState} from 'react';
import {useToast} from '../../components';
import type {OutgoingFile} from '../../device';
import {useOperationCaller} from '../../hooks/useOperation';
import {useDevice} from '../../services';

/** Each download requests its own link, so none is ever used after it expires. */
export function useFileDownload() {
  const {sharing} = useDevice();
  const toast = useToast();
  const callOperation = useOperationCaller();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadFile(
    file: EventFile,
    deliverFile: (outgoingFile: OutgoingFile) => Promise<void>,
  ) {
    setIsDownloading(true);
    try {
      const {url} = await callOperation('getFileUrl', {
        eventId: file.eventId,
        fileId: file.id,
      });
      await deliverFile({
        name: buildFileName(file.name, getFileType(file).extension),
        mimeType: file.mimeType,
        content: {url},
      });
    } catch (error) {
      toast.showError(
        error instanceof RefusalError
          ? error
          : 'The file couldn’t be downloaded.',
        {
          label: 'Try again',
          onPress: () => downloadFile(file, deliverFile),
        },
      );
    } finally {
      setIsDownloading(false);
    }
  }

  return {
    isDownloading,
    shareFile: (file: EventFile) =>
      downloadFile(file, outgoingFile => sharing.shareFile(outgoingFile)),
    saveFile: (file: EventFile) =>
      downloadFile(file, async outgoingFile => {
        if (await sharing.saveFile(outgoingFile)) {
          toast.showSuccess('File saved');
        }
      }),
  };
}
