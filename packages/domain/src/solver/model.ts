import {buildApartIndex, buildClusters} from './clusters';
import type {
  SeatingProblem,
  SolverGuest,
  UnseatedGuest,
  UnseatedReason,
} from './types';

/** The unseated guests of one keep-together cluster. The search moves them as a whole. */
export type Unit = {
  index: number;
  guests: SolverGuest[];
  headcount: number;
  categories: {categoryIndex: number; headcount: number}[];
  apartUnits: Unit[];
  /** The table of the cluster's seated members, or -1 when any table is allowed. */
  requiredTableIndex: number;
  /** Tables that hold a seated guest whom a member must be kept apart from. */
  forbiddenTableIndexes: number[];
};

export type SearchModel = {
  units: Unit[];
  /** Seats that the search may fill, by table index. */
  capacities: number[];
  categoryCount: number;
  fixedParties: {
    tableIndex: number;
    categories: Unit['categories'];
    headcount: number;
  }[];
  /** Guests for whom no valid table exists, whatever the search does. */
  excludedGuests: UnseatedGuest[];
};

export function buildSearchModel({
  tables,
  guests,
  rules,
}: SeatingProblem): SearchModel {
  const tableIndexes = new Map(tables.map((table, index) => [table.id, index]));
  const categoryIds = [
    ...new Set(guests.flatMap(guest => guest.categoryId ?? [])),
  ];
  const categoryIndexes = new Map(categoryIds.map((id, index) => [id, index]));
  const apartIndex = buildApartIndex(guests, rules);
  const getTableIndexes = (members: SolverGuest[]) => [
    ...new Set(
      members.flatMap(guest => tableIndexes.get(guest.tableId ?? '') ?? []),
    ),
  ];
  const getApartGuests = (members: SolverGuest[]) =>
    members.flatMap(guest => apartIndex.get(guest.id) ?? []);
  const countPeople = (members: SolverGuest[]) => ({
    headcount: members.reduce((sum, guest) => sum + guest.partySize, 0),
    categories: members.flatMap(guest => {
      const categoryIndex = categoryIndexes.get(guest.categoryId ?? '');
      return categoryIndex === undefined
        ? []
        : [{categoryIndex, headcount: guest.partySize}];
    }),
  });

  const fixedParties = guests.flatMap(guest =>
    getTableIndexes([guest]).map(tableIndex => ({
      tableIndex,
      ...countPeople([guest]),
    })),
  );
  const capacities = tables.map(table =>
    table.isReserved ? 0 : table.seatCount,
  );
  for (const {tableIndex, headcount} of fixedParties) {
    capacities[tableIndex] = Math.max(0, capacities[tableIndex]! - headcount);
  }
  const maxSeatCount = Math.max(
    0,
    ...tables.map(table => (table.isReserved ? 0 : table.seatCount)),
  );

  function getExclusionReason(
    unit: Unit,
    cluster: SolverGuest[],
  ): UnseatedReason | null {
    const hasInternalApartRule = getApartGuests(unit.guests).some(guest =>
      cluster.includes(guest),
    );
    if (
      hasInternalApartRule ||
      getTableIndexes(cluster).length > 1 ||
      unit.forbiddenTableIndexes.includes(unit.requiredTableIndex)
    ) {
      return 'contradictory_rules';
    }
    if (unit.requiredTableIndex >= 0) {
      return unit.headcount > capacities[unit.requiredTableIndex]!
        ? 'partner_table_unavailable'
        : null;
    }
    if (maxSeatCount === 0) {
      return 'no_free_seats';
    }
    if (unit.headcount > maxSeatCount) {
      return unit.guests.length > 1 ? 'group_too_large' : 'party_too_large';
    }
    return null;
  }

  const units: Unit[] = [];
  const excludedGuests: UnseatedGuest[] = [];
  for (const cluster of buildClusters(guests, rules)) {
    const members = cluster.filter(guest => !guest.tableId);
    const unit: Unit = {
      index: units.length,
      guests: members,
      ...countPeople(members),
      apartUnits: [],
      requiredTableIndex: getTableIndexes(cluster)[0] ?? -1,
      forbiddenTableIndexes: getTableIndexes(getApartGuests(members)),
    };
    const reason = getExclusionReason(unit, cluster);
    if (reason) {
      excludedGuests.push(
        ...members.map(guest => ({guestId: guest.id, reason})),
      );
    } else if (members.length > 0) {
      units.push(unit);
    }
  }

  const unitsByGuest = new Map(
    units.flatMap(unit => unit.guests.map(guest => [guest, unit] as const)),
  );
  for (const unit of units) {
    unit.apartUnits = getApartGuests(unit.guests).flatMap(
      guest => unitsByGuest.get(guest) ?? [],
    );
  }
  return {
    units,
    capacities,
    categoryCount: categoryIds.length,
    fixedParties,
    excludedGuests,
  };
}
