import fc from 'fast-check';
import {solveSeating} from './solveSeating';

const createTables = (...seatCounts) =>
  seatCounts.map((seatCount, index) => ({id: `t${index + 1}`, seatCount}));
const createGuest = (id, partySize = 1, fields = {}) => ({
  id,
  partySize,
  categoryId: null,
  ...fields,
});
const createRule = (type, ...guestIds) => ({type, guestIds});
const solveQuickly = problem =>
  solveSeating({rules: [], ...problem}, {iterationCount: 1500});

describe('solveSeating', () => {
  it('prefers two parties that fill a table to one larger party', () => {
    const {assignment} = solveQuickly({
      tables: createTables(6),
      guests: [createGuest('a', 5), createGuest('b', 3), createGuest('c', 3)],
    });

    expect(assignment).toEqual({b: 't1', c: 't1'});
  });

  it('seats each category at its own table', () => {
    const guests = ['x', 'y', 'x', 'y'].map((categoryId, index) =>
      createGuest(`g${index}`, 1, {categoryId}),
    );

    const {score} = solveQuickly({tables: createTables(2, 2), guests});

    expect(score).toEqual({
      seatedCount: 4,
      isolatedCount: 0,
      categoryPairCount: 2,
    });
  });

  it('gives up pairs to leave nobody isolated', () => {
    const guests = ['a', 'b', 'c', 'd', 'e'].map(id =>
      createGuest(id, 1, {categoryId: 'x'}),
    );

    const {score} = solveQuickly({tables: createTables(4, 4), guests});

    expect(score).toEqual({
      seatedCount: 5,
      isolatedCount: 0,
      categoryPairCount: 4,
    });
  });

  it('skips a reserved table', () => {
    const {assignment} = solveQuickly({
      tables: [
        {id: 'head', seatCount: 8, isReserved: true},
        ...createTables(1),
      ],
      guests: [createGuest('a')],
    });

    expect(assignment).toEqual({a: 't1'});
  });

  it('seats a guest with a keep-together partner who is already seated', () => {
    const {assignment} = solveQuickly({
      tables: createTables(8, 8),
      guests: [createGuest('a', 1, {tableId: 't2'}), createGuest('b')],
      rules: [createRule('together', 'a', 'b')],
    });

    expect(assignment).toEqual({b: 't2'});
  });

  it.each([
    ['party_too_large', [createGuest('a', 5)], []],
    [
      'group_too_large',
      [createGuest('a', 3), createGuest('b', 2)],
      [createRule('together', 'a', 'b')],
    ],
    [
      'no_free_seats',
      [createGuest('a', 2), createGuest('b', 3, {tableId: 't1'})],
      [],
    ],
    [
      'apart_rules',
      [createGuest('a'), createGuest('b', 1, {tableId: 't1'})],
      [createRule('apart', 'a', 'b')],
    ],
    [
      'partner_table_unavailable',
      [createGuest('a'), createGuest('b', 4, {tableId: 't1'})],
      [createRule('together', 'a', 'b')],
    ],
    [
      'contradictory_rules',
      [createGuest('a'), createGuest('b'), createGuest('c')],
      [
        createRule('together', 'a', 'b'),
        createRule('together', 'b', 'c'),
        createRule('apart', 'a', 'c'),
      ],
    ],
  ])('reports %s for a guest it cannot seat', (reason, guests, rules) => {
    const {unseatedGuests} = solveQuickly({
      tables: createTables(4),
      guests,
      rules,
    });

    expect(unseatedGuests).toContainEqual({guestId: 'a', reason});
  });
});

describe('solveSeating properties', () => {
  const guestIndex = fc.nat(24);
  const problems = fc
    .record({
      tables: fc.array(
        fc.record({
          seatCount: fc.integer({min: 1, max: 20}),
          isReserved: fc.nat(5).map(n => n === 0),
        }),
        {maxLength: 6},
      ),
      guests: fc.array(
        fc.record({
          partySize: fc.integer({min: 1, max: 6}),
          categoryId: fc.constantFrom(null, 'x', 'y', 'z'),
          tableIndex: fc.nat(20),
        }),
        {maxLength: 25, size: 'max'},
      ),
      rules: fc.array(
        fc.tuple(fc.constantFrom('together', 'apart'), guestIndex, guestIndex),
        {maxLength: 12},
      ),
    })
    .map(({tables, guests, rules}) => {
      const freeSeatCounts = tables.map(table => table.seatCount);
      return {
        tables: tables.map((table, index) => ({id: `t${index}`, ...table})),
        guests: guests.map(({tableIndex, ...guest}, index) => {
          const isSeated = freeSeatCounts[tableIndex] >= guest.partySize;
          freeSeatCounts[tableIndex] -= isSeated ? guest.partySize : 0;
          return {
            id: `g${index}`,
            ...guest,
            tableId: isSeated ? `t${tableIndex}` : null,
          };
        }),
        rules: rules
          .filter(
            ([, first, second]) =>
              first !== second && Math.max(first, second) < guests.length,
          )
          .map(([type, first, second]) =>
            createRule(type, `g${first}`, `g${second}`),
          ),
      };
    });

  function checkProperty(assertSolution) {
    const property = fc.property(problems, problem => {
      const solution = solveQuickly(problem);
      const getTableId = id =>
        solution.assignment[id] ??
        problem.guests.find(guest => guest.id === id).tableId;
      const getTableGuests = table =>
        problem.guests.filter(guest => getTableId(guest.id) === table.id);
      assertSolution({problem, solution, getTableId, getTableGuests});
    });
    fc.assert(property, {seed: 5, numRuns: 100});
  }
  const getHeadcount = guests =>
    guests.reduce((sum, guest) => sum + guest.partySize, 0);

  it('overflows no table and adds nobody to a reserved one', () => {
    checkProperty(({problem, solution, getTableGuests}) => {
      for (const table of problem.tables) {
        expect(getHeadcount(getTableGuests(table))).toBeLessThanOrEqual(
          table.seatCount,
        );
        expect(
          table.isReserved &&
            Object.values(solution.assignment).includes(table.id),
        ).toBe(false);
      }
    });
  });

  it('breaks no rule that involves a guest it seats', () => {
    checkProperty(({problem, solution, getTableId}) => {
      for (const {type, guestIds} of problem.rules.filter(rule =>
        rule.guestIds.some(id => solution.assignment[id]),
      )) {
        expect(getTableId(guestIds[0]) === getTableId(guestIds[1])).toBe(
          type === 'together',
        );
      }
    });
  });

  it('assigns or explains each unseated guest once and moves no seated guest', () => {
    checkProperty(({problem, solution}) => {
      const guestIds = [
        ...Object.keys(solution.assignment),
        ...solution.unseatedGuests.map(entry => entry.guestId),
      ];

      expect(guestIds.sort()).toEqual(
        problem.guests
          .filter(guest => !guest.tableId)
          .map(guest => guest.id)
          .sort(),
      );
    });
  });

  it('reports the score of its assignment', () => {
    checkProperty(({problem, solution, getTableGuests}) => {
      const headcounts = problem.tables.flatMap(table =>
        ['x', 'y', 'z'].map(id =>
          getHeadcount(
            getTableGuests(table).filter(guest => guest.categoryId === id),
          ),
        ),
      );

      expect(solution.score).toEqual({
        seatedCount: getHeadcount(problem.tables.flatMap(getTableGuests)),
        isolatedCount: headcounts.filter(count => count === 1).length,
        categoryPairCount: headcounts.reduce(
          (sum, count) => sum + (count * (count - 1)) / 2,
          0,
        ),
      });
    });
  });

  it('repeats its solution for the same seed', () => {
    checkProperty(({problem, solution}) =>
      expect(solveQuickly(problem)).toEqual(solution),
    );
  });
});
