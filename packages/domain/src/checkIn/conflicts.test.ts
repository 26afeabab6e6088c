import {deriveCheckInFields, detectConflicts} from '.';

function buildScan(arrivedCount, isUndone = false) {
  return {scannedAt: 1000, arrivedCount, deviceName: 'Front', isUndone};
}

function detectTypes(storedScans, scans, ticketCode = 'code') {
  const guest = storedScans && {
    partySize: 4,
    ticketCode: 'code',
    ...deriveCheckInFields(storedScans, 4),
  };
  return detectConflicts(guest, {
    guestId: 'ana',
    guestName: 'Ana',
    walkIn: null,
    ticketCode,
    scans,
  }).map(({type}) => type);
}

it('accepts a party that came in through two doors', () => {
  expect(detectTypes({a: buildScan(2)}, {b: buildScan(2)})).toEqual([]);
});

it('reports scans that admit more people than the party has', () => {
  expect(detectTypes({a: buildScan(2)}, {b: buildScan(4)})).toEqual([
    'doubleEntry',
  ]);
});

it('accepts a scan after an undone one', () => {
  expect(detectTypes({a: buildScan(4, true)}, {b: buildScan(4)})).toEqual([]);
});

it('reports a scan of a replaced code', () => {
  expect(detectTypes({}, {a: buildScan(4)}, 'oldCode')).toEqual([
    'revokedTicket',
  ]);
});

it('reports nothing again for a replay', () => {
  expect(
    detectTypes(
      {a: buildScan(4), b: buildScan(4)},
      {b: buildScan(4)},
      'oldCode',
    ),
  ).toEqual([]);
});

it('reports nothing for an undone scan of a deleted guest', () => {
  expect(detectTypes(null, {a: buildScan(4, true)})).toEqual([]);
});
