import {readFile} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type {Files} from '../files';
import {deleteCachedFiles} from './cachedFiles';

const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export const files: Files = {
  deleteCachedFiles,

  async readBytes(file) {
    return toByteArray(await readFile(file.uri, 'base64'));
  },

  // The body streams from disk; `fetch` would copy it through JavaScript.
  async uploadFile({file, url, headers, onProgress}) {
    const path = file.uri.replace('file://', '');
    const response = await BlobUtil.config({timeout: UPLOAD_IDLE_TIMEOUT_MS})
      .fetch('POST', url, headers, BlobUtil.wrap(path))
      .uploadProgress(sentBytes =>
        onProgress?.(Math.min(1, sentBytes / file.sizeBytes)),
      );
    return {status: response.info().status, body: await response.text()};
  },
};
