import fc from 'fast-check';
import {
  applyScans,
  buildUndoScans,
  decideCheckIn,
  deriveCheckInFields,
  mergeQueueEntries,
  queueEntrySchema,
} from '.';

const GUEST_IDS = ['ana', 'chen', 'sam'];

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'scan',
    'scan',
    'undo',
    'sync',
    'loseResponse',
    'delayRequest',
    'deliverRequest',
    'listen',
    'toggleNetwork',
    'restart',
  ),
  phoneIndex: fc.nat(2),
  guestId: fc.constantFrom(...GUEST_IDS),
  scannedAt: fc.integer({min: 1, max: 50}),
});

function createGuests() {
  return Object.fromEntries(
    GUEST_IDS.map(id => [
      id,
      {id, partySize: 1, ...deriveCheckInFields({}, 1)},
    ]),
  );
}

/** A server and three phones that use the app's merge functions over an unreliable network. */
function createSimulation() {
  const server = createGuests();
  const phones = [0, 1, 2].map(() => ({
    guests: createGuests(),
    queue: {},
    isOnline: true,
  }));
  const delayedEntries = [];
  const scanRecords = [];

  const getDisplayedGuest = (phone, guestId) =>
    applyScans(phone.guests[guestId], phone.queue[guestId]?.scans ?? {});

  function commitEntry({guestId, scans}) {
    server[guestId] = applyScans(server[guestId], scans);
  }

  function enqueueScans(phone, guestId, scans) {
    const entry = {
      eventId: 'event',
      guestId,
      guestName: guestId,
      ticketCode: null,
      walkIn: null,
      scans,
    };
    phone.queue[guestId] = mergeQueueEntries(phone.queue[guestId], entry);
  }

  const localSteps = {
    scan(phone, guestId, scannedAt) {
      if (
        decideCheckIn(getDisplayedGuest(phone, guestId)).type === 'accepted'
      ) {
        const scanId = `scan${scanRecords.length}`;
        scanRecords.push({scanId, guestId, scannedAt, isUndone: false});
        enqueueScans(phone, guestId, {
          [scanId]: {
            scannedAt,
            arrivedCount: 1,
            deviceName: scanId,
            isUndone: false,
          },
        });
      }
    },
    undo(phone, guestId) {
      const {scans} = getDisplayedGuest(phone, guestId);
      scanRecords
        .filter(({scanId}) => scanId in scans)
        .forEach(record => (record.isUndone = true));
      enqueueScans(phone, guestId, buildUndoScans(scans, Object.keys(scans)));
    },
    toggleNetwork(phone) {
      phone.isOnline = !phone.isOnline;
    },
    restart(phone) {
      const entries = Object.values(phone.queue).map(entry =>
        queueEntrySchema.parse(JSON.parse(JSON.stringify(entry))),
      );
      phone.queue = Object.fromEntries(
        entries.map(entry => [entry.guestId, entry]),
      );
    },
    deliverRequest: () => delayedEntries.splice(-1).forEach(commitEntry),
  };

  const networkSteps = {
    sync(phone) {
      for (const entry of Object.values(phone.queue)) {
        commitEntry(entry);
        phone.guests[entry.guestId] = applyScans(
          phone.guests[entry.guestId],
          server[entry.guestId].scans,
        );
      }
      phone.queue = {};
    },
    loseResponse: phone => Object.values(phone.queue).forEach(commitEntry),
    delayRequest: phone => delayedEntries.push(...Object.values(phone.queue)),
    listen(phone) {
      GUEST_IDS.forEach(
        id =>
          (phone.guests[id] = applyScans(server[id], phone.guests[id].scans)),
      );
    },
  };

  function runStep({type, phoneIndex, guestId, scannedAt}) {
    const phone = phones[phoneIndex];
    localSteps[type]?.(phone, guestId, scannedAt);
    if (phone.isOnline) {
      networkSteps[type]?.(phone);
    }
  }

  function reconnectAll() {
    phones.forEach(networkSteps.sync);
    delayedEntries.forEach(commitEntry);
    phones.forEach(networkSteps.listen);
  }

  return {server, phones, scanRecords, runStep, reconnectAll};
}

it('converges on three phones with no check-in lost and the earliest time kept', () => {
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, {maxLength: 80, size: 'max'}),
      steps => {
        const {server, phones, scanRecords, runStep, reconnectAll} =
          createSimulation();

        steps.forEach(runStep);
        reconnectAll();

        for (const guestId of GUEST_IDS) {
          const records = scanRecords.filter(
            record => record.guestId === guestId,
          );
          const times = records
            .filter(record => !record.isUndone)
            .map(record => record.scannedAt);
          expect(Object.keys(server[guestId].scans)).toHaveLength(
            records.length,
          );
          expect(server[guestId].checkedInAt).toBe(
            times.length > 0 ? Math.min(...times) : null,
          );
        }
        expect(phones.map(phone => phone.guests)).toEqual([
          server,
          server,
          server,
        ]);
      },
    ),
    {seed: 3, numRuns: 1000},
  );
});
