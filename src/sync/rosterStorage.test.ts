import {randomBytes} from 'node:crypto';
import {createFakeDevice} from '../../tests/support/fakeDevice';
import {EMPTY_ROSTER_DOCUMENTS} from '../store/rosterData';
import {createRosterStorage} from './rosterStorage';

function buildRoster(guests) {
  return {documents: {...EMPTY_ROSTER_DOCUMENTS, guests}, updatedAt: 1000};
}

function buildGuests(guestCount) {
  return Array.from({length: guestCount}, (_, index) => ({
    id: randomBytes(10).toString('hex'),
    name: `Guest ${index + 1}`,
    answers: {allergy: ['x'.repeat(1000)]},
  }));
}

it('restores 10,000 guests in name order within Android’s value limit', async () => {
  const {storage} = createFakeDevice();
  const roster = buildRoster(buildGuests(10_000));

  await createRosterStorage(storage, 'host').writeRoster('event', roster);

  expect(await createRosterStorage(storage, 'host').readRosters()).toEqual({
    event: roster,
  });
});

it('writes one chunk and the manifest for one changed guest', async () => {
  const {storage} = createFakeDevice();
  await createRosterStorage(storage, 'host').writeRoster(
    'event',
    buildRoster(buildGuests(300)),
  );
  const rosterStorage = createRosterStorage(storage, 'host');
  const [firstGuest, ...otherGuests] = (await rosterStorage.readRosters()).event
    .documents.guests;
  const setItem = jest.spyOn(storage, 'setItem');

  await rosterStorage.writeRoster(
    'event',
    buildRoster([{...firstGuest, checkedInAt: 1}, ...otherGuests]),
  );

  expect(setItem).toHaveBeenCalledTimes(2);
});

it('removes a roster whose first save ran out of space', async () => {
  const {storage, storedItems} = createFakeDevice();
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(
    createRosterStorage(storage, 'host').writeRoster(
      'event',
      buildRoster(buildGuests(300)),
    ),
  ).rejects.toThrow('SQLITE_FULL');

  expect(await createRosterStorage(storage, 'host').readRosters()).toEqual({});
  expect(storedItems.size).toBe(0);
});
