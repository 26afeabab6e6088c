import {collections, paths} from '@foyer/domain/model';
import {commitEventChange} from '../../../functions/src/eventChanges';
import {
  addGuest,
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend({deliversNotifications: false});

/** Lists the guests and renames one in a first commit. `readName` reads it in a later one. */
async function saveListings() {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const guest = await addGuest(host, event, {name: 'Ana'});
  const guestPath = paths.guest(event.id, guest.id);
  const commitChange = change =>
    commitEventChange(backend.services, event.id, change);
  const listings = await commitChange(async draft => {
    await draft.list(collections.guests(event.id));
    draft.update(guestPath, {name: 'Ana Lee'});
    return draft.saveListings();
  });
  return {
    guestPath,
    commitChange,
    readName: () =>
      commitChange(async draft => {
        draft.reuseListings(listings);
        return (await draft.get(guestPath))?.name;
      }),
  };
}

it('reuses a listing, with its own writes, while the revision is unchanged', async () => {
  const {guestPath, readName} = await saveListings();

  await backend.firestore.doc(guestPath).update({name: 'Stored name'});

  expect(await readName()).toBe('Ana Lee');
});

it('reads again after another change', async () => {
  const {guestPath, commitChange, readName} = await saveListings();

  await commitChange(draft => draft.update(guestPath, {name: 'Ana Ruiz'}));

  expect(await readName()).toBe('Ana Ruiz');
});
