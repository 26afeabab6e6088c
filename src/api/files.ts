import {paths, type EventFile} from '@foyer/domain/model';
import {doc, updateDoc} from 'firebase/firestore';
import type {Backend} from './backend';
import {awaitRequest} from './requests';

export function renameFile(
  {firestore}: Backend,
  file: EventFile,
  name: string,
): Promise<void> {
  return awaitRequest(
    updateDoc(doc(firestore, paths.file(file.eventId, file.id)), {name}),
  );
}
