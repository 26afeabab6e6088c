import fc from 'fast-check';
import {TABLE_SHAPES} from '../model';
import {arrangeTables, buildTableLabels, findFreePosition} from './arrangement';
import {
  areFootprintsOverlapping,
  getDistance,
  getDistanceToFootprint,
  transformPoint,
} from './footprint';
import {
  getFootprint,
  getPlanBounds,
  getSeatPositions,
  getTableTop,
  SEAT_RADIUS,
} from './geometry';

const TOLERANCE = 0.01;
const forms = fc.record({
  shape: fc.constantFrom(...TABLE_SHAPES),
  seatCount: fc.integer({min: 1, max: 20}),
  isOneSided: fc.boolean(),
});
const coordinates = fc.integer({min: -250, max: 250});
const tables = fc
  .tuple(
    forms,
    fc.record({x: coordinates, y: coordinates, rotation: fc.nat(359)}),
  )
  .map(([form, pose]) => ({...form, ...pose}));

const checkProperty = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 5, numRuns: 500});
const areOverlapping = (first, second) =>
  areFootprintsOverlapping(getFootprint(first), getFootprint(second));
const listPairs = items =>
  items.flatMap((first, index) =>
    items.slice(index + 1).map(second => [first, second]),
  );
const getMinSeatDistance = seats =>
  Math.min(
    ...listPairs(seats).map(([first, second]) => getDistance(first, second)),
  );

describe('seat positions', () => {
  it('starts a round table at the top and continues clockwise', () => {
    const seats = getSeatPositions({
      shape: 'round',
      seatCount: 4,
      x: 100,
      y: 100,
      rotation: 0,
    });

    expect(seats.map(({x, y}) => [Math.round(x), Math.round(y)])).toEqual([
      [100, 40],
      [160, 100],
      [100, 160],
      [40, 100],
    ]);
  });

  it('keeps the seats of a table off each other and off its top', () => {
    checkProperty(tables, table => {
      const seats = getSeatPositions(table);

      expect(seats).toHaveLength(table.seatCount);
      expect(getMinSeatDistance(seats)).toBeGreaterThan(2 * SEAT_RADIUS);
      expect(
        Math.min(
          ...seats.map(seat =>
            getDistanceToFootprint(seat, getTableTop(table)),
          ),
        ),
      ).toBeGreaterThan(SEAT_RADIUS);
    });
  });

  it('keeps every seat inside the footprint and the plan bounds', () => {
    checkProperty(tables, fc.nat(359), (table, rotation) => {
      const bounds = getPlanBounds({tables: [table], landmarks: []}, TOLERANCE);
      const edgePoints = getSeatPositions(table).map(seat =>
        transformPoint({x: SEAT_RADIUS, y: 0}, {...seat, rotation}),
      );

      expect(
        edgePoints.filter(
          point =>
            getDistanceToFootprint(point, getFootprint(table)) > TOLERANCE,
        ),
      ).toEqual([]);
      expect(
        edgePoints.filter(
          ({x, y}) =>
            x < bounds.x ||
            y < bounds.y ||
            x > bounds.x + bounds.width ||
            y > bounds.y + bounds.height,
        ),
      ).toEqual([]);
    });
  });
});

describe('areFootprintsOverlapping', () => {
  const row = {shape: 'row', seatCount: 10, x: 0, y: 0, rotation: 0};

  it('accepts parallel rows and refuses them once one is rotated', () => {
    expect(
      [0, 15].map(rotation => areOverlapping(row, {...row, y: 40, rotation})),
    ).toEqual([false, true]);
  });

  it('accepts footprints that only touch', () => {
    expect(areOverlapping(row, {...row, y: 28})).toBe(false);
  });

  it('is symmetric', () => {
    checkProperty(tables, tables, (first, second) => {
      expect(areOverlapping(first, second)).toBe(areOverlapping(second, first));
    });
  });

  it('never accepts two tables whose seats overlap', () => {
    checkProperty(tables, tables, (first, second) => {
      fc.pre(!areOverlapping(first, second));

      expect(
        getMinSeatDistance([first, second].flatMap(getSeatPositions)),
      ).toBeGreaterThan(2 * SEAT_RADIUS - TOLERANCE);
    });
  });
});

describe('automatic arrangement', () => {
  it('puts added tables on the grid, clear of each other and of the plan', () => {
    checkProperty(
      tables,
      forms,
      fc.integer({min: 1, max: 14}),
      (existing, form, tableCount) => {
        const added = arrangeTables(
          {tables: [existing], landmarks: []},
          form,
          tableCount,
        ).map(point => ({...form, ...point, rotation: 0}));

        expect(
          added.filter(({x, y}) => x % 20 === 0 && y % 20 === 0),
        ).toHaveLength(tableCount);
        expect(
          listPairs([existing, ...added]).filter(([first, second]) =>
            areOverlapping(first, second),
          ),
        ).toEqual([]);
      },
    );
  });

  it('finds a position that overlaps nothing', () => {
    checkProperty(
      fc.array(tables, {maxLength: 3}),
      tables,
      (existing, table) => {
        const position = findFreePosition(
          {tables: existing, landmarks: []},
          getFootprint(table),
        );

        expect(
          existing.filter(other =>
            areOverlapping(other, {...table, ...position}),
          ),
        ).toEqual([]);
      },
    );
  });

  it('skips labels that are in use', () => {
    expect(
      buildTableLabels({tables: [{label: 'table 2'}]}, 'round', 2),
    ).toEqual(['Table 1', 'Table 3']);
  });

  it('continues row letters after Z', () => {
    expect(buildTableLabels({tables: []}, 'row', 28).slice(25)).toEqual([
      'Row Z',
      'Row AA',
      'Row AB',
    ]);
  });
});
