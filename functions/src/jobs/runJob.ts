import {isRefusal} from '@foyer/domain/refusals';
import {readCollection} from '../documents';
import {
  commitEventChange,
  type ChangeOptions,
  type EventDraft,
} from '../eventChanges';
import {createId} from '../identifiers';
import type {Services} from '../services';
import {getJobPath, getJobsPath, type Job} from './job';

type Selection<Input> = {
  guestIds: readonly string[];
  input: Input;
};

/** Stages the first chunk and a record of the others, whose creation triggers `resumeJob`. */
export async function startJob<Input>(
  draft: EventDraft,
  job: Job<Input>,
  {guestIds, input}: Selection<Input>,
): Promise<void> {
  const {name, chunkSize} = job;
  if (guestIds.length > 0) {
    await job.applyChunk(draft, guestIds.slice(0, chunkSize), input);
  }
  if (guestIds.length > chunkSize) {
    const id = createId();
    draft.set(getJobPath<Input>(draft.eventId, id), {
      id,
      name,
      input,
      guestIds,
      nextIndex: chunkSize,
    });
  }
}

/** Each chunk advances the record in its own commit, so concurrent and repeated runs apply it once. */
export async function runJob<Input>(
  services: Services,
  job: Job<Input>,
  {eventId, jobId}: {eventId: string; jobId: string},
): Promise<void> {
  const path = getJobPath<Input>(eventId, jobId);

  /** Resolves whether another chunk remains. */
  async function applyNextChunk(draft: EventDraft): Promise<boolean> {
    const record = await draft.get(path);
    if (record === null) {
      return false;
    }
    const nextIndex = record.nextIndex + job.chunkSize;
    await job.applyChunk(
      draft,
      record.guestIds.slice(record.nextIndex, nextIndex),
      record.input,
    );
    if (nextIndex >= record.guestIds.length) {
      draft.delete(path);
      return false;
    }
    draft.update(path, {nextIndex});
    return true;
  }

  try {
    let hasNextChunk = true;
    while (hasNextChunk) {
      hasNextChunk = await commitEventChange(
        services,
        eventId,
        applyNextChunk,
        {
          prefetch: [path],
          allowEnded: job.isPartOfDeletion,
          allowDeleted: job.isPartOfDeletion,
        },
      );
    }
  } catch (error) {
    // The record stays until the event's deletion removes it.
    if (!isRefusal(error, 'event_not_found', 'event_ended')) {
      throw error;
    }
  }
}

/** Runs every unfinished record of `job` in the event. */
export async function finishJobs<Input>(
  services: Services,
  eventId: string,
  job: Job<Input>,
): Promise<void> {
  const records = await readCollection(
    services.firestore,
    getJobsPath(eventId),
  );
  for (const {id} of records.filter(({name}) => name === job.name)) {
    await runJob(services, job, {eventId, jobId: id});
  }
}

/** Commits `selectGuests` with the first chunk, and resolves with its selection after the last one. */
export async function commitJob<Input, T extends Selection<Input>>(
  services: Services,
  eventId: string,
  job: Job<Input>,
  selectGuests: (draft: EventDraft) => Promise<T>,
  options?: ChangeOptions,
): Promise<T> {
  const selection = await commitEventChange(
    services,
    eventId,
    async draft => {
      const draftSelection = await selectGuests(draft);
      await startJob(draft, job, draftSelection);
      return draftSelection;
    },
    options,
  );
  if (selection.guestIds.length > job.chunkSize) {
    await finishJobs(services, eventId, job);
  }
  return selection;
}
