import {randomUUID} from 'node:crypto';
import {request} from 'node:http';
import {buffer} from 'node:stream/consumers';
import type {
  FileContent,
  Files,
  OutgoingFile,
  PickedFile,
  Pickers,
  Sharing,
} from '../../src/device';

interface StoredFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

interface FileToPick {
  name: string;
  mimeType?: string;
  content: string | Uint8Array;
}

// React Native's Jest environment may replace `fetch`, so this uses node:http.
function sendRequest(url: string, headers = {}, body?: Buffer) {
  return new Promise<{status: number; bytes: Buffer}>((resolve, reject) => {
    request(url, {method: body ? 'POST' : 'GET', headers}, response => {
      buffer(response).then(
        bytes => resolve({status: response.statusCode ?? 0, bytes}),
        reject,
      );
    })
      .on('error', reject)
      .end(body);
  });
}

async function readContent(content: FileContent): Promise<Buffer> {
  if ('text' in content) {
    return Buffer.from(content.text);
  }
  if ('base64' in content) {
    return Buffer.from(content.base64, 'base64');
  }
  if ('bytes' in content) {
    return Buffer.from(content.bytes);
  }
  const {status, bytes} = await sendRequest(content.url);
  if (status !== 200) {
    throw new Error(`Download failed with HTTP status ${status}`);
  }
  return bytes;
}

async function storeFile({content, ...file}: OutgoingFile) {
  return {...file, bytes: await readContent(content)};
}

export function createFakeFiles() {
  const queuedFiles: StoredFile[] = [];
  const bytesByUri = new Map<string, Buffer>();
  const sharedTexts: string[] = [];
  const sharedFiles: StoredFile[] = [];
  const savedFiles: StoredFile[] = [];

  function getBytes({uri}: PickedFile) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`No picked file has the URI ${uri}`);
    }
    return bytes;
  }

  /** Sets the result of the next picker; without one, a picker is cancelled. */
  function queuePickedFile({name, mimeType = 'text/csv', content}: FileToPick) {
    queuedFiles.push({name, mimeType, bytes: Buffer.from(content)});
  }

  async function pickFile(): Promise<PickedFile | null> {
    const queuedFile = queuedFiles.shift();
    if (!queuedFile) {
      return null;
    }
    const {name, mimeType, bytes} = queuedFile;
    const uri = `file:///picked/${randomUUID()}`;
    bytesByUri.set(uri, bytes);
    return {uri, name, mimeType, sizeBytes: bytes.length};
  }

  const pickers: Pickers = {
    pickCsvFile: pickFile,
    pickEventFile: pickFile,
    pickBanner: pickFile,
  };
  const files: Files = {
    deleteCachedFiles: async () => bytesByUri.clear(),
    readBytes: async file => new Uint8Array(getBytes(file)),
    async uploadFile({file, url, headers, onProgress}) {
      onProgress?.(0);
      const {status, bytes} = await sendRequest(url, headers, getBytes(file));
      onProgress?.(1);
      return {status, body: bytes.toString()};
    },
  };
  const sharing: Sharing = {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(await storeFile(file));
    },
    async saveFile(file) {
      savedFiles.push(await storeFile(file));
      return true;
    },
  };

  return {
    adapters: {pickers, files, sharing},
    controls: {queuePickedFile, sharedTexts, sharedFiles, savedFiles},
  };
}
