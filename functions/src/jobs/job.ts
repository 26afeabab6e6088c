import {
  paths,
  type CollectionPath,
  type DocumentPath,
} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';

/** A change to more guests than one commit of 10 MiB can hold. */
export type Job<Input = null> = {
  /** Stored in records, so a released name must not change. */
  name: string;
  chunkSize: number;
  /** Any other job stops once its event has ended or is marked for deletion. */
  isPartOfDeletion?: boolean;
  /** Each chunk then reads its guests again. Otherwise it reuses the previous chunk's while the event is unchanged. */
  dependsOnCheckIns?: boolean;
  /** Commits once per chunk. Other changes run between chunks, so a guest may have changed or be missing. */
  applyChunk(
    draft: EventDraft,
    guestIds: readonly string[],
    input: Input,
  ): Promise<void>;
};

/** Exists while a job has chunks left. */
type JobRecord<Input = unknown> = {
  id: string;
  name: string;
  input: Input;
  guestIds: readonly string[];
  /** The index in `guestIds` at which the next chunk starts. */
  nextIndex: number;
};

/** For chunks of at most 4 KB per guest: a ticket, an email and a push, with their index entries. */
export const DEFAULT_CHUNK_SIZE = 1000;

export function getJobsPath(eventId: string): CollectionPath<JobRecord> {
  return `${paths.event(eventId)}/jobs`;
}

export function getJobPath<Input>(
  eventId: string,
  jobId: string,
): DocumentPath<JobRecord<Input>> {
  return `${getJobsPath(eventId)}/${jobId}`;
}
