import {collections, paths} from '@foyer/domain/model';
import {
  addGuest,
  addGuests,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend();
let host;
let event;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
});

function buildDetails(name) {
  return {name, colour: '#7C3AED', inChargeName: null, inChargePhone: null};
}

async function createCategory(name, requestId = createRequestId()) {
  return (
    await host.call('createCategory', {
      eventId: event.id,
      requestId,
      details: buildDetails(name),
    })
  ).categoryId;
}

function renameCategory(categoryId, name) {
  return host.call('updateCategory', {
    eventId: event.id,
    categoryId,
    details: buildDetails(name),
  });
}

async function readNames() {
  return (await backend.readCollection(collections.categories(event.id))).map(
    ({name}) => name,
  );
}

describe('categories', () => {
  it('keeps one of two simultaneous names that differ in case', async () => {
    const results = await Promise.allSettled([
      createCategory('Équipe'),
      createCategory(' ÉQUIPE '),
    ]);

    expect(results.flatMap(result => result.reason?.reason ?? [])).toEqual([
      'category_name_taken',
    ]);
    expect(await readNames()).toHaveLength(1);
  });

  it('creates nothing for a repeated request', async () => {
    await createCategory('Family', 'request-1');
    await createCategory('Family', 'request-1');

    expect(await readNames()).toEqual(['Family']);
  });

  it('accepts 40 characters and refuses 41', async () => {
    await createCategory('a'.repeat(40));

    await expect(createCategory('b'.repeat(41))).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });

  it('refuses the 101st category', async () => {
    await addGuests(
      host,
      event,
      Array.from({length: 100}, (_, index) => ({category: `Group ${index}`})),
    );

    await expect(createCategory('One more')).rejects.toMatchObject({
      reason: 'category_limit_reached',
    });
  });

  it('renames a category to another case of its own name', async () => {
    await renameCategory(await createCategory('vip'), 'VIP');

    expect(await readNames()).toEqual(['VIP']);
  });

  it('refuses a rename to another category’s name', async () => {
    await createCategory('Family');

    await expect(
      renameCategory(await createCategory('Work'), 'family'),
    ).rejects.toMatchObject({reason: 'category_name_taken'});
  });

  it('refuses a change to a deleted category', async () => {
    await expect(renameCategory('missing', 'Work')).rejects.toMatchObject({
      reason: 'category_not_found',
    });
  });

  it('uncategorises only the guests of a deleted category', async () => {
    const [familyId, workId] = [
      await createCategory('Family'),
      await createCategory('Work'),
    ];
    const relative = await addGuest(host, event, {categoryId: familyId});
    const colleague = await addGuest(host, event, {categoryId: workId});

    await host.call('deleteCategory', {
      eventId: event.id,
      categoryId: familyId,
    });

    expect(
      await backend.readDocument(paths.guest(event.id, relative.id)),
    ).toMatchObject({categoryId: null});
    expect(
      await backend.readDocument(paths.guest(event.id, colleague.id)),
    ).toMatchObject({categoryId: workId});
  });

  it('refuses a change after the event has ended', async () => {
    await endEvent(host, event);

    await expect(createCategory('Family')).rejects.toMatchObject({
      reason: 'event_ended',
    });
  });
});
