import {FILE_TYPES} from '@foyer/domain/files';
import {collections, MAX_FILE_COUNT, paths} from '@foyer/domain/model';
import {isTransientError, RefusalError} from '@foyer/domain/refusals';
import {readDocument, readEvent} from '../documents';
import {commitEventChange} from '../eventChanges';
import {deriveId} from '../identifiers';
import type {Services} from '../services';
import {detectMimeType} from './detectMimeType';
import {discardObject, putObject} from './storedObjects';

const FILE_URL_TTL_SECONDS = 5 * 60;

type FileTarget = {eventId: string; fileId: string};

export async function addEventFile(
  services: Services,
  {
    eventId,
    requestId,
    name,
  }: {eventId: string; requestId: string; name: string},
  bytes: Buffer,
): Promise<void> {
  const mimeType = await detectMimeType(bytes);
  const fileType = mimeType === null ? undefined : FILE_TYPES[mimeType];
  if (mimeType === null || fileType === undefined) {
    throw new RefusalError('file_type_unsupported');
  }
  const id = deriveId(eventId, requestId, name, bytes.length);
  const path = paths.file(eventId, id);
  if ((await readDocument(services.firestore, path)) !== null) {
    return;
  }

  const storageKey = `files/${eventId}/${id}.${fileType.extension}`;
  await putObject(services, eventId, storageKey, {bytes, mimeType});
  try {
    await commitEventChange(services, eventId, async draft => {
      const otherFiles = (await draft.list(collections.files(eventId))).filter(
        file => file.id !== id,
      );
      if (otherFiles.length >= MAX_FILE_COUNT) {
        throw new RefusalError('file_limit_reached');
      }
      draft.set(path, {
        id,
        eventId,
        name,
        mimeType,
        sizeBytes: bytes.length,
        storageKey,
        uploadedAt: draft.now,
      });
    });
  } catch (error) {
    // After a transient error the commit may have succeeded.
    if (!isTransientError(error)) {
      await discardObject(services, eventId, storageKey);
    }
    throw error;
  }
}

export async function deleteFile(
  {eventId, fileId}: FileTarget,
  services: Services,
): Promise<null> {
  const path = paths.file(eventId, fileId);
  const file = await commitEventChange(services, eventId, async draft => {
    const storedFile = await draft.get(path);
    draft.delete(path);
    return storedFile;
  });
  if (file !== null) {
    await discardObject(services, eventId, file.storageKey);
  }
  return null;
}

/** The caller has verified that the requester belongs to the event. */
export async function createFileUrl(
  {eventId, fileId}: FileTarget,
  {firestore, fileStore, getCurrentTime}: Services,
): Promise<{url: string; expiresAt: number}> {
  const [file] = await Promise.all([
    readDocument(firestore, paths.file(eventId, fileId)),
    readEvent(firestore, eventId),
  ]);
  if (file === null) {
    throw new RefusalError('file_not_found');
  }
  return {
    url: await fileStore.signedUrl(file.storageKey, FILE_URL_TTL_SECONDS),
    expiresAt: getCurrentTime() + FILE_URL_TTL_SECONDS * 1000,
  };
}
