import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const OUTGOING_DIRECTORY_NAME = 'outgoing';
/** The document picker puts each copy in a directory that is named by a UUID. */
const PICKER_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/**
 * The image picker, the image resizer and the PDF view leave top-level files.
 * Other directories hold the open databases of the system and of libraries.
 */
export async function deleteCachedFiles(): Promise<void> {
  // On Android both constants name the same directory.
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  const entries = await Promise.all([...directories].map(readDir));
  await Promise.all(
    entries
      .flat()
      .filter(
        entry =>
          entry.isFile() ||
          entry.name === OUTGOING_DIRECTORY_NAME ||
          PICKER_DIRECTORY_PATTERN.test(entry.name),
      )
      .map(entry => unlink(entry.path)),
  );
}
