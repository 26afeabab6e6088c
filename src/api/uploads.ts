import {assertUploadSize, type UploadParameters} from '@foyer/domain/files';
import {RefusalError} from '@foyer/domain/refusals';
import type {Files, PickedFile} from '../device';
import type {Backend} from './backend';
import {convertToRefusalError} from './errors';
import {awaitRequest} from './requests';

type Upload = {
  /** Keep `requestId` for a retry of the same file. */
  parameters: UploadParameters;
  file: PickedFile;
  onProgress?: (fraction: number) => void;
};

function buildQueryString(parameters: UploadParameters): string {
  return Object.entries(parameters)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');
}

/** Uploads a banner or an event file. Rejects only with a `RefusalError`. */
export async function uploadFile(
  {auth, uploadUrl}: Backend,
  files: Files,
  {parameters, file, onProgress}: Upload,
): Promise<void> {
  assertUploadSize(parameters.purpose, file.sizeBytes);
  if (auth.currentUser === null) {
    throw new RefusalError('unauthenticated');
  }
  const idToken = await awaitRequest(auth.currentUser.getIdToken());
  try {
    const response = await files.uploadFile({
      file,
      url: `${uploadUrl}?${buildQueryString(parameters)}`,
      headers: {
        Authorization: `Bearer ${idToken}`,
        'Content-Type': 'application/octet-stream',
      },
      onProgress,
    });
    if (response.status !== 200) {
      throw convertToRefusalError(JSON.parse(response.body).error);
    }
  } catch (error) {
    throw convertToRefusalError(error);
  }
}
