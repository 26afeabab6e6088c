import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import {nanoid} from 'nanoid/non-secure';
import Share from 'react-native-share';
import type {FileContent, OutgoingFile, Sharing} from '../files';
import {OUTGOING_DIRECTORY_NAME} from './cachedFiles';
import {ignoreCancellation} from './pickers';

/** Characters that the native modules would parse as part of a path or URI. */
const RESERVED_CHARACTERS = /[\\/%#?:]/g;

async function writeContent(path: string, content: FileContent) {
  if ('text' in content) {
    await writeFile(path, content.text, 'utf8');
  } else if ('base64' in content) {
    await writeFile(path, content.base64, 'base64');
  } else if ('bytes' in content) {
    await writeFile(path, fromByteArray(content.bytes), 'base64');
  } else {
    const download = downloadFile({fromUrl: content.url, toFile: path});
    const {statusCode} = await download.promise;
    if (statusCode !== 200) {
      throw new Error(`Download failed with HTTP status ${statusCode}`);
    }
  }
}

/**
 * Returns the file's URI. The cache directory is the one that the share
 * library's Android file provider exposes, and it is never backed up.
 */
async function writeToCache({name, content}: OutgoingFile): Promise<string> {
  const directory = `${CachesDirectoryPath}/${OUTGOING_DIRECTORY_NAME}/${nanoid()}`;
  const fileName = name.replace(RESERVED_CHARACTERS, '_');
  await mkdir(directory);
  await writeContent(`${directory}/${fileName}`, content);
  return `file://${directory}/${encodeURIComponent(fileName)}`;
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile(file) {
    const url = await writeToCache(file);
    await Share.open({url, type: file.mimeType, failOnCancel: false});
  },

  async saveFile(file) {
    const results = await saveDocuments({
      sourceUris: [await writeToCache(file)],
      fileName: file.name,
      mimeType: file.mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`Saving ${file.name} failed: ${results[0].error}`);
    }
    return results !== null;
  },
};
