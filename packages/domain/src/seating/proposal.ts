import {buildSeatIndex, type SeatingRule, type SeatingTable} from '../model';
import {
  solveSeating,
  type SeatingProblem,
  type SeatingScore,
  type UnseatedGuest,
} from '../solver';
import {hasCircularSeats} from './geometry';
import {assertRuleCount} from './rules';
import type {Placement} from './schemas';
import {canBeSeated, type SeatingGuest} from './seatChanges';
import {fillSeats, selectAdjacentSeats} from './seatSelection';

export type ProposalInput = {
  tables: readonly SeatingTable[];
  guests: readonly SeatingGuest[];
  rules: readonly SeatingRule[];
};

export type SeatingProposal = {
  placements: Placement[];
  unseatedGuests: UnseatedGuest[];
  score: SeatingScore;
  /** Identifies the tables, guests and rules that the proposal was computed from. */
  fingerprint: string;
};

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function sortById<Item extends {id: string}>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareText(first.id, second.id));
}

/** Everything that a proposal depends on, in an order that does not depend on the order of reads. */
export function buildSeatingProblem({
  tables,
  guests,
  rules,
}: ProposalInput): SeatingProblem {
  // The host writes rules directly, and the security rules cannot count them.
  assertRuleCount(rules.length);
  const seatsByGuestId = buildSeatIndex(tables);
  return {
    tables: sortById(tables).map(({id, seatCount, isReserved}) => ({
      id,
      seatCount,
      isReserved,
    })),
    guests: sortById(guests.filter(canBeSeated)).map(
      ({id, partySize, categoryId}) => ({
        id,
        partySize,
        categoryId,
        tableId: seatsByGuestId.get(id)?.tableId ?? null,
      }),
    ),
    rules: sortById(rules).map(({type, guestIds}) => ({type, guestIds})),
  };
}

function buildPlacementsInOrder(
  table: SeatingTable,
  parties: SeatingGuest[],
): {placements: Placement[]; splitCount: number} {
  const isCircular = hasCircularSeats(table);
  let {seats} = table;
  let splitCount = 0;
  const placements = parties.map(party => {
    const seatIndexes =
      selectAdjacentSeats(seats, isCircular, party.partySize) ?? [];
    seats = fillSeats(seats, seatIndexes, party.id);
    const runStarts = seatIndexes.filter(
      index =>
        (isCircular ? seats.at(index - 1) : seats[index - 1]) !== party.id,
    );
    splitCount += Number(runStarts.length > 1);
    return {guestId: party.id, tableId: table.id, seatIndexes};
  });
  return {placements, splitCount};
}

/** Keeps each category together around the table, unless seating the largest parties first splits fewer parties. */
function buildTablePlacements(
  table: SeatingTable,
  parties: SeatingGuest[],
): Placement[] {
  const partiesBySize = [...parties].sort(
    (first, second) => second.partySize - first.partySize,
  );
  const partiesByCategory = [...partiesBySize].sort((first, second) =>
    compareText(first.categoryId ?? '', second.categoryId ?? ''),
  );
  const bySize = buildPlacementsInOrder(table, partiesBySize);
  const byCategory = buildPlacementsInOrder(table, partiesByCategory);
  return (bySize.splitCount < byCategory.splitCount ? bySize : byCategory)
    .placements;
}

export function buildProposal(
  input: ProposalInput,
  seed: number,
): Omit<SeatingProposal, 'fingerprint'> {
  const {assignment, unseatedGuests, score} = solveSeating(
    buildSeatingProblem(input),
    {seed},
  );
  const partiesByTableId = new Map<string | undefined, SeatingGuest[]>(
    input.tables.map(table => [table.id, []]),
  );
  for (const guest of sortById(input.guests)) {
    partiesByTableId.get(assignment[guest.id])?.push(guest);
  }
  const placements = input.tables.flatMap(table =>
    buildTablePlacements(table, partiesByTableId.get(table.id) ?? []),
  );
  return {placements, unseatedGuests, score};
}
