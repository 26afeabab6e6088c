import {collections, paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {readGuests} from '../admission/readGuests';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import type {Services} from '../services';

export const categoryRemovalJob: Job<{categoryId: string}> = {
  name: 'categoryRemoval',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds, {categoryId}) {
    for (const guest of await readGuests(draft, guestIds)) {
      if (guest.categoryId === categoryId) {
        draft.update(paths.guest(draft.eventId, guest.id), {categoryId: null});
      }
    }
  },
};

export async function deleteCategory(
  {eventId, categoryId}: ParsedInput<'deleteCategory'>,
  services: Services,
): Promise<null> {
  await commitJob(services, eventId, categoryRemovalJob, async draft => {
    draft.delete(paths.category(eventId, categoryId));
    const guests = await draft.list(collections.guests(eventId));
    return {
      guestIds: guests
        .filter(guest => guest.categoryId === categoryId)
        .map(({id}) => id),
      input: {categoryId},
    };
  });
  return null;
}
