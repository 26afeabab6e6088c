import {collections, paths} from '@foyer/domain/model';
import {commitEventChange} from '../../../functions/src/eventChanges';
import {getPriorityPath} from '../../../functions/src/eventChanges/commitPriority';
import {queueGuestNotification} from '../../../functions/src/notifications/queueNotification';
import {
  addGuest,
  endEvent,
  updateStoredEvent,
  setUpTestBackend,
} from '../../support';
import {setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const stageNote = (draft, id) =>
  draft.set(paths.guestNote(draft.eventId, id), {id, note: 'Text'});
const listNoteIds = async eventId =>
  (await backend.readCollection(collections.guestNotes(eventId))).map(
    ({id}) => id,
  );

describe('commitEventChange', () => {
  it('discards the writes of a change that throws and commits its neighbours', async () => {
    const {eventId} = await setUpEvent(backend);

    await Promise.allSettled(
      ['a', 'b', 'c', 'd'].map(id =>
        commitEventChange(backend.services, eventId, draft => {
          stageNote(draft, id);
          if (id === 'c') {
            throw new Error('Change failed');
          }
        }),
      ),
    );

    expect(await listNoteIds(eventId)).toEqual(['a', 'b', 'd']);
  });

  it('shows a change the writes of earlier changes in its batch', async () => {
    const {eventId} = await setUpEvent(backend);

    const noteCounts = await Promise.all(
      ['a', 'b', 'c'].map(id =>
        commitEventChange(backend.services, eventId, async draft => {
          stageNote(draft, id);
          return (await draft.list(collections.guestNotes(eventId))).length;
        }),
      ),
    );

    expect(noteCounts).toEqual([1, 2, 3]);
  });

  it('runs a change again after a conflicting commit', async () => {
    const {eventId, readCounters} = await setUpEvent(backend);
    const observedHeadcounts = [];

    await commitEventChange(backend.services, eventId, async draft => {
      observedHeadcounts.push(draft.counters.headcount);
      await backend.firestore
        .doc(paths.counters(eventId))
        .update({headcount: 5});
      draft.updateCounters({headcount: draft.counters.headcount + 1});
    });

    expect(observedHeadcounts).toEqual([0, 5]);
    expect(await readCounters()).toMatchObject({headcount: 6});
  });

  it("keeps a phone's check-in that lands between the read and the commit", async () => {
    const {host, event, readGuest} = await setUpEvent(backend);
    const guest = await addGuest(host, event);
    const guestPath = paths.guest(event.id, guest.id);

    await commitEventChange(backend.services, event.id, async draft => {
      await draft.get(guestPath);
      await backend.firestore.doc(guestPath).update({checkedInAt: 1000});
      draft.update(guestPath, {name: 'Renamed'});
    });

    expect(await readGuest(guest)).toMatchObject({
      name: 'Renamed',
      checkedInAt: 1000,
    });
  });

  it('waits for the priority of a stopped instance to expire, then removes it', async () => {
    const {eventId} = await setUpEvent(backend);
    const expiresAt = Date.now() + 500;
    await backend.firestore
      .doc(getPriorityPath(eventId))
      .set({queuedAt: 0, expiresAt});

    const startedAt = await commitEventChange(backend.services, eventId, () =>
      Date.now(),
    );

    expect(startedAt).toBeGreaterThanOrEqual(expiresAt);
    expect(await backend.readDocument(getPriorityPath(eventId))).toBeNull();
  });

  it('rejects an update of a missing document', async () => {
    const {eventId} = await setUpEvent(backend);

    await expect(
      commitEventChange(backend.services, eventId, draft =>
        draft.update(paths.guest(eventId, 'missing'), {name: 'Ana'}),
      ),
    ).rejects.toThrow('Cannot update a missing document');
  });

  it('writes one outbox document per 100 notifications', async () => {
    const {eventId} = await setUpEvent(backend);
    const guest = {
      id: 'guest',
      name: 'Ana',
      email: 'ana@example.test',
      userId: null,
    };

    await commitEventChange(backend.services, eventId, draft => {
      Array.from({length: 250}).forEach(() =>
        queueGuestNotification(draft, guest, {type: 'reminder'}),
      );
    });

    const entries = (await backend.readCollection(collections.outbox())).filter(
      entry => entry.eventId === eventId,
    );
    expect(
      entries.map(({notificationIds}) => notificationIds.length).sort(),
    ).toEqual([100, 100, 50]);
  });

  it('refuses an ended event unless allowEnded is set', async () => {
    const {host, event} = await setUpEvent(backend);
    await endEvent(host, event);

    await expect(
      commitEventChange(backend.services, event.id, () => 'ran'),
    ).rejects.toMatchObject({reason: 'event_ended'});
    expect(
      await commitEventChange(backend.services, event.id, () => 'ran', {
        allowEnded: true,
      }),
    ).toBe('ran');
  });

  it('refuses a missing event and one marked for deletion', async () => {
    const {host, event} = await setUpEvent(backend);
    await updateStoredEvent(host, event, {deletedAt: 1});

    for (const eventId of [event.id, 'missing']) {
      await expect(
        commitEventChange(backend.services, eventId, () => 'ran'),
      ).rejects.toMatchObject({reason: 'event_not_found'});
    }
  });
});
