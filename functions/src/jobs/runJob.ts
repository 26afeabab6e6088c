import {isRefusal} from '@foyer/domain/refusals';
import {readCollection} from '../documents';
import {
  commitEventChange,
  type ChangeOptions,
  type EventDraft,
  type Listings,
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
  initialListings?: Listings,
): Promise<void> {
  const path = getJobPath<Input>(eventId, jobId);

  let listings = initialListings;

  /** Resolves with the listings for the next chunk, if one remains. */
  async function applyNextChunk(
    draft: EventDraft,
  ): Promise<Listings | undefined> {
    const record = await draft.get(path);
    if (record === null) {
      return undefined;
    }
    if (listings && !job.dependsOnCheckIns) {
      draft.reuseListings(listings);
    }
    const nextIndex = record.nextIndex + job.chunkSize;
    await job.applyChunk(
      draft,
      record.guestIds.slice(record.nextIndex, nextIndex),
      record.input,
    );
    if (nextIndex >= record.guestIds.length) {
      draft.delete(path);
      return undefined;
    }
    draft.update(path, {nextIndex});
    return draft.saveListings();
  }

  try {
    do {
      listings = await commitEventChange(services, eventId, applyNextChunk, {
        prefetch: [path],
        allowEnded: job.isPartOfDeletion,
        allowDeleted: job.isPartOfDeletion,
      });
    } while (listings);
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
  listings?: Listings,
): Promise<void> {
  const records = await readCollection(
    services.firestore,
    getJobsPath(eventId),
  );
  for (const {id} of records.filter(({name}) => name === job.name)) {
    await runJob(services, job, {eventId, jobId: id}, listings);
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
  const {selection, listings} = await commitEventChange(
    services,
    eventId,
    async draft => {
      const draftSelection = await selectGuests(draft);
      await startJob(draft, job, draftSelection);
      const hasNextChunk = draftSelection.guestIds.length > job.chunkSize;
      return {
        selection: draftSelection,
        listings: hasNextChunk ? await draft.saveListings() : null,
      };
    },
    options,
  );
  if (listings) {
    await finishJobs(services, eventId, job, listings);
  }
  return selection;
}
