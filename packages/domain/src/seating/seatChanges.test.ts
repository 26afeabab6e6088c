import fc from 'fast-check';
import {buildSeatIndex} from '../model';
import {RefusalError} from '../refusals';
import {invertLayoutChanges} from './invertLayoutChanges';
import {applyLayoutChanges} from './layoutChanges';
import {buildProposal} from './proposal';
import {resizeParty} from './resizeParty';
import {
  applyPlacements,
  applySeatAssignment,
  unseatParties,
} from './seatChanges';
import {selectPartySeats} from './seatSelection';

// A table is written as one letter per seat, with a dot for a free seat.
const parseSeats = pattern =>
  [...pattern].map(letter => (letter === '.' ? null : letter));
const formatTables = tables =>
  tables.map(table => table.seats.map(guestId => guestId ?? '.').join(''));
const createTables = (patterns, shape = 'row') =>
  patterns.map((pattern, index) => ({
    id: `t${index}`,
    eventId: 'event',
    label: `Table ${index}`,
    shape,
    x: 0,
    y: index * 300,
    rotation: 0,
    isReserved: false,
    seatCount: pattern.length,
    seats: parseSeats(pattern),
  }));
const guests = new Map(
  Object.entries({a: 1, b: 2, c: 3, d: 1, e: 2}).map(([id, partySize]) => [
    id,
    {
      id,
      name: id.toUpperCase(),
      partySize,
      categoryId: null,
      replyStatus: 'coming',
    },
  ]),
);
const context = {eventId: 'event', guests};
const matchRefusal = (reason, details = {}) =>
  expect.objectContaining({reason, details: expect.objectContaining(details)});

describe('selectPartySeats', () => {
  it.each([
    ['the next seat first', '........', false, 2, 2, [2, 3]],
    ['both neighbours of the target', '........', false, 2, 3, [1, 2, 3]],
    ['seats across the start of a round table', 'aa......', true, 7, 2, [6, 7]],
    [
      'the first seat as the neighbour of the last',
      '........',
      true,
      7,
      2,
      [0, 7],
    ],
    [
      'adjoining seats before a nearer separate one',
      '.a......',
      false,
      2,
      4,
      [2, 3, 4, 5],
    ],
    ['separate seats when no others are free', '.a.d', false, 0, 2, [0, 2]],
    ['nothing when the party does not fit', '.a.d', true, 0, 3, null],
  ])(
    'selects %s',
    (_, pattern, isCircular, targetIndex, partySize, expected) => {
      expect(
        selectPartySeats(
          parseSeats(pattern),
          isCircular,
          targetIndex,
          partySize,
        ),
      ).toEqual(expected);
    },
  );
});

describe('applySeatAssignment', () => {
  const assignSeat = (patterns, guestId, seatIndex, swapGuestId = null) =>
    formatTables(
      applySeatAssignment(
        createTables(patterns),
        {guestId, tableId: 't0', seatIndex, swapGuestId},
        guests,
      ),
    );

  it('frees the previous seats of a moved party', () => {
    expect(assignSeat(['....', 'bb..'], 'b', 2)).toEqual(['..bb', '....']);
  });

  it('swaps parties of different sizes', () => {
    expect(assignSeat(['bb..', 'a...'], 'a', 0, 'b')).toEqual(['a...', 'bb..']);
  });

  it('refuses a swap whose other party does not fit, naming that table', () => {
    expect(() => assignSeat(['ccc.', 'a.'], 'a', 0, 'c')).toThrow(
      matchRefusal('party_does_not_fit', {tableId: 't1', missingSeatCount: 1}),
    );
  });

  it('refuses a seat whose guest the host did not mean to swap with', () => {
    expect(() => assignSeat(['d...', 'a.'], 'a', 0)).toThrow(
      matchRefusal('seat_taken'),
    );
  });

  it('reports the missing seats of a full table', () => {
    expect(() => assignSeat(['ad'], 'b', 0)).toThrow(
      matchRefusal('party_does_not_fit', {missingSeatCount: 2}),
    );
  });
});

describe('resizeParty', () => {
  it.each([
    ['.ccc.', 2, '.cc..'],
    ['.accc.', 4, '.acccc'],
    ['.accc', 4, 'caccc'],
  ])('resizes the party in %s to %d', (pattern, partySize, expected) => {
    expect(
      formatTables(
        resizeParty(createTables([pattern]), {...guests.get('c'), partySize}),
      ),
    ).toEqual([expected]);
  });

  it('refuses growth at a full table', () => {
    expect(() =>
      resizeParty(createTables(['accc']), {...guests.get('c'), partySize: 5}),
    ).toThrow(matchRefusal('party_does_not_fit', {missingSeatCount: 2}));
  });
});

describe('invertLayoutChanges', () => {
  it.each([
    [
      {
        type: 'updateTable',
        id: 't0',
        fields: {x: 40, rotation: 15, seatCount: 6},
      },
    ],
    [{type: 'deleteItem', id: 't1'}],
    [
      {
        type: 'addLandmark',
        id: 'stage',
        fields: {
          type: 'stage',
          label: 'Stage',
          x: 900,
          y: 0,
          width: 80,
          height: 80,
          rotation: 0,
        },
      },
    ],
  ])('undoes %j', change => {
    const plan = {tables: createTables(['a...', '..']), landmarks: []};
    const changedPlan = applyLayoutChanges(plan, [change], context);

    expect(
      applyLayoutChanges(
        changedPlan,
        invertLayoutChanges(plan, [change]),
        context,
      ),
    ).toEqual(plan);
  });
});

describe('buildProposal', () => {
  it('keeps each party on adjacent seats around seated guests', () => {
    const tables = createTables(['..a...d']);
    const {placements} = buildProposal(
      {
        tables,
        guests: ['a', 'b', 'c', 'd'].map(id => guests.get(id)),
        rules: [],
      },
      1,
    );

    expect(formatTables(applyPlacements(tables, placements, guests))).toEqual([
      'bbacccd',
    ]);
  });
});

describe('seat invariants', () => {
  const steps = fc.record({
    type: fc.constantFrom(
      'assign',
      'assign',
      'assign',
      'unseat',
      'resizeTable',
    ),
    guestId: fc.constantFrom(...guests.keys()),
    tableIndex: fc.nat(1),
    seatIndex: fc.nat(6),
  });

  function createChange(tables, {type, guestId, tableIndex, seatIndex}) {
    const {id: tableId, seats} = tables[tableIndex];
    const resize = {
      type: 'updateTable',
      id: tableId,
      fields: {seatCount: seatIndex + 1},
    };
    return {
      assign: current =>
        applySeatAssignment(
          current,
          {guestId, tableId, seatIndex, swapGuestId: seats[seatIndex] ?? null},
          guests,
        ),
      unseat: current => unseatParties(current, [guestId]),
      resizeTable: current =>
        applyLayoutChanges({tables: current, landmarks: []}, [resize], context)
          .tables,
    }[type];
  }

  function checkEachAcceptedChange(assertChange) {
    const property = fc.property(
      fc.constantFrom('round', 'row'),
      fc.array(steps, {maxLength: 40, size: 'max'}),
      (shape, sequence) => {
        let tables = createTables(['.....', '......'], shape);
        for (const step of sequence) {
          const applyChange = createChange(tables, step);
          const previousTables = tables;
          try {
            tables = applyChange(tables);
          } catch (error) {
            expect(error).toBeInstanceOf(RefusalError);
            continue;
          }
          assertChange({step, previousTables, tables, applyChange});
        }
      },
    );
    fc.assert(property, {seed: 5, numRuns: 200});
  }

  it('gives a seated party exactly its size in seats, at one table', () => {
    checkEachAcceptedChange(({tables}) => {
      for (const {id, partySize} of guests.values()) {
        const seatCounts = tables
          .map(table => table.seats.filter(guestId => guestId === id).length)
          .filter(Boolean);
        expect([[], [partySize]]).toContainEqual(seatCounts);
      }
    });
  });

  it('unseats nobody except on request', () => {
    checkEachAcceptedChange(({step, previousTables, tables}) => {
      const lostGuestIds = [...buildSeatIndex(previousTables).keys()].filter(
        guestId => !buildSeatIndex(tables).has(guestId),
      );
      expect(
        lostGuestIds.filter(
          guestId => step.type !== 'unseat' || guestId !== step.guestId,
        ),
      ).toEqual([]);
    });
  });

  it('changes nothing when a change is repeated', () => {
    checkEachAcceptedChange(({tables, applyChange}) =>
      expect(applyChange(tables)).toEqual(tables),
    );
  });
});
