import {paths, type Guest} from '@foyer/domain/model';
import type {Services} from '../services';
import {commitEventChange} from './commitEventChange';
import type {EventDraft} from './EventDraft';

type ChunkedChange<Result> = {
  chunkSize: number;
  /** Runs in the first commit. */
  selectGuests: (
    draft: EventDraft,
  ) => Promise<{guests: Guest[]; result: Result}>;
  /** Must skip a guest whom it has already handled, so that a retry resumes. */
  applyChunk: (draft: EventDraft, guests: Guest[]) => void | Promise<void>;
};

/** For a change to so many guests that it can exceed one commit's 10 MiB. */
export async function commitInChunks<Result>(
  services: Services,
  eventId: string,
  {chunkSize, selectGuests, applyChunk}: ChunkedChange<Result>,
): Promise<Result> {
  const {guests, result} = await commitEventChange(
    services,
    eventId,
    async draft => {
      const selection = await selectGuests(draft);
      await applyChunk(draft, selection.guests.slice(0, chunkSize));
      return selection;
    },
  );
  for (let start = chunkSize; start < guests.length; start += chunkSize) {
    const guestPaths = guests
      .slice(start, start + chunkSize)
      .map(({id}) => paths.guest(eventId, id));
    await commitEventChange(services, eventId, async draft => {
      const currentGuests = await draft.getAll(guestPaths);
      await applyChunk(
        draft,
        currentGuests.filter(guest => guest !== null),
      );
    });
  }
  return result;
}
