import {annealState} from './anneal';
import {buildSearchModel, type Unit} from './model';
import {createRandomSource} from './random';
import {SearchState} from './SearchState';
import type {SeatingProblem, SeatingSolution, UnseatedReason} from './types';

// The budget counts iterations, never time, so that a seed gives the same plan on any machine.
const SMALL_PLAN_ITERATIONS_PER_UNIT = 40_000;
const BASE_ITERATION_COUNT = 750_000;
const LARGE_PLAN_ITERATIONS_PER_UNIT = 1_500;
const MAX_ITERATION_COUNT = 2_000_000;

function getDefaultIterationCount(unitCount: number): number {
  const smallPlanCount = Math.min(
    BASE_ITERATION_COUNT,
    unitCount * SMALL_PLAN_ITERATIONS_PER_UNIT,
  );
  const largePlanCount = Math.min(
    MAX_ITERATION_COUNT,
    unitCount * LARGE_PLAN_ITERATIONS_PER_UNIT,
  );
  return Math.max(smallPlanCount, largePlanCount);
}

/** First-fit decreasing. Units bound to one table go first, since they have no alternative. */
function seatPoolGreedily(state: SearchState): void {
  const units = [...state.unitsByTable[state.poolIndex]!].sort(
    (first, second) =>
      second.requiredTableIndex - first.requiredTableIndex ||
      second.headcount - first.headcount,
  );
  for (const unit of units) {
    // The pool has the last index and accepts any unit, so the search always succeeds.
    const tableIndex = state.freeSeatCounts.findIndex(
      (freeSeatCount, index) =>
        freeSeatCount >= unit.headcount && state.isAllowed(unit, index),
    );
    state.moveUnit(unit, tableIndex);
  }
}

function getUnseatedReason(state: SearchState, unit: Unit): UnseatedReason {
  if (unit.requiredTableIndex >= 0) {
    return 'partner_table_unavailable';
  }
  const hasTableWithRoom = state.freeSeatCounts
    .subarray(0, state.poolIndex)
    .some(count => count >= unit.headcount);
  return hasTableWithRoom ? 'apart_rules' : 'no_free_seats';
}

/** Assigns unseated guests to tables without breaking a rule. Equal arguments give equal solutions. */
export function solveSeating(
  problem: SeatingProblem,
  options: {seed?: number; iterationCount?: number} = {},
): SeatingSolution {
  const model = buildSearchModel(problem);
  const state = new SearchState(model);
  const {
    seed = 1,
    iterationCount = getDefaultIterationCount(model.units.length),
  } = options;
  if (model.units.length > 0) {
    seatPoolGreedily(state);
    annealState(model, state, iterationCount, createRandomSource(seed));
    seatPoolGreedily(state);
  }

  const assignmentEntries: [string, string][] = [];
  const unseatedGuests = [...model.excludedGuests];
  for (const unit of model.units) {
    const table = problem.tables[state.getTableIndex(unit)];
    for (const guest of unit.guests) {
      if (table) {
        assignmentEntries.push([guest.id, table.id]);
      } else {
        unseatedGuests.push({
          guestId: guest.id,
          reason: getUnseatedReason(state, unit),
        });
      }
    }
  }
  return {
    assignment: Object.fromEntries(assignmentEntries),
    unseatedGuests,
    score: state.getScore(),
  };
}
