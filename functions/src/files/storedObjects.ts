import {paths, type CollectionPath} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import * as logger from 'firebase-functions/logger';
import {readCollection} from '../documents';
import {deriveId} from '../identifiers';
import type {Services} from '../services';

/**
 * A file store cannot list keys, so each key is recorded under its event before the object is
 * stored and until it is deleted. Deleting the event then also finds objects of interrupted requests.
 */
type StoredObject = {storageKey: string};

function getRecordsPath(eventId: string): CollectionPath<StoredObject> {
  return `${paths.event(eventId)}/storedObjects`;
}

function getRecordReference(
  {firestore}: Services,
  eventId: string,
  storageKey: string,
) {
  return firestore
    .collection(getRecordsPath(eventId))
    .doc(deriveId(storageKey));
}

export async function putObject(
  services: Services,
  eventId: string,
  storageKey: string,
  content: {bytes: Uint8Array; mimeType: string},
): Promise<void> {
  await getRecordReference(services, eventId, storageKey).set({storageKey});
  try {
    await services.fileStore.put(storageKey, content.bytes, content.mimeType);
  } catch (error) {
    logger.error(`fileStore.put failed: storageKey=${storageKey}`, error);
    throw new RefusalError('unavailable');
  }
}

/** For an object that no document refers to. After a failure it stays recorded until the event is deleted. */
export async function discardObject(
  services: Services,
  eventId: string,
  storageKey: string,
): Promise<void> {
  try {
    await services.fileStore.delete(storageKey);
    await getRecordReference(services, eventId, storageKey).delete();
  } catch (error) {
    logger.warn(`fileStore.delete failed: storageKey=${storageKey}`, error);
  }
}

export async function deleteEventObjects(
  {firestore, fileStore}: Services,
  eventId: string,
): Promise<void> {
  const storedObjects = await readCollection(
    firestore,
    getRecordsPath(eventId),
  );
  await Promise.all(
    storedObjects.map(({storageKey}) => fileStore.delete(storageKey)),
  );
}
