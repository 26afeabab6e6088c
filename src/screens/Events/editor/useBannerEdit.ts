import {assertUploadSize} from '@foyer/domain/files';
import {useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {uploadFile} from '../../../api/uploads';
import {useToast} from '../../../components';
import type {PickedFile} from '../../../device';
import {useOperationCaller} from '../../../hooks/useOperation';
import {useBackend, useDevice} from '../../../services';

type BannerChange =
  {type: 'replace'; file: PickedFile; requestId: string} | {type: 'remove'};

export type BannerEdit = ReturnType<typeof useBannerEdit>;

/** Holds a change to the banner until the event is saved, since a new event has no ID to upload to. */
export function useBannerEdit(storedBannerKey: string | null) {
  const backend = useBackend();
  const {pickers, files} = useDevice();
  const toast = useToast();
  const callOperation = useOperationCaller();
  const [change, setChange] = useState<BannerChange | null>(null);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function pickBanner() {
    try {
      const file = await pickers.pickBanner();
      if (file) {
        assertUploadSize('banner', file.sizeBytes);
        setChange({type: 'replace', file, requestId: createRequestId()});
      }
    } catch (error) {
      toast.showError(error);
    }
  }

  async function saveBanner(eventId: string) {
    if (change?.type === 'remove') {
      await callOperation('removeBanner', {eventId});
    } else if (change) {
      setUploadProgress(0);
      await uploadFile(backend, files, {
        parameters: {purpose: 'banner', eventId, requestId: change.requestId},
        file: change.file,
        onProgress: setUploadProgress,
      }).finally(() => setUploadProgress(null));
    }
  }

  return {
    isDirty: change !== null,
    bannerKey: change === null ? storedBannerKey : null,
    previewUri: change?.type === 'replace' ? change.file.uri : undefined,
    uploadProgress,
    pickBanner,
    removeBanner: () =>
      setChange(storedBannerKey === null ? null : {type: 'remove'}),
    saveBanner,
  };
}
