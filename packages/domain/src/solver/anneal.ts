import {Exchange} from './Exchange';
import type {SearchModel} from './model';
import type {RandomSource} from './random';
import {compareScores, type SearchState} from './SearchState';

// Weights and temperatures are in category pairs.
const SEATED_WEIGHT = 200;
const START_ISOLATED_WEIGHT = 6;
const END_ISOLATED_WEIGHT = 40;
const START_TEMPERATURE = 5;
const END_TEMPERATURE = 0.8;
const STAGE_COUNT = 50;
/** Longer cycles no longer improve a small plan, while a reheat escapes its local optimum. */
const CYCLE_ITERATIONS_PER_UNIT = 6000;

function interpolateGeometrically(
  start: number,
  end: number,
  progress: number,
): number {
  return start * (end / start) ** progress;
}

function getUtility(state: SearchState, isolatedWeight: number): number {
  return (
    SEATED_WEIGHT * state.seatedCount -
    isolatedWeight * state.isolatedCount +
    state.categoryPairCount
  );
}

/** Runs simulated annealing over valid plans and leaves `state` at the best plan visited. */
export function annealState(
  model: SearchModel,
  state: SearchState,
  iterationCount: number,
  random: RandomSource,
): void {
  const exchange = new Exchange(model, state, random);
  const bestTableIndexes = state.tableIndexByUnit.slice();
  let bestScore = state.getScore();

  function runStage(
    stageIterationCount: number,
    temperature: number,
    isolatedWeight: number,
  ): void {
    let utility = getUtility(state, isolatedWeight);
    for (let iteration = 0; iteration < stageIterationCount; iteration++) {
      if (!exchange.selectUnits()) {
        continue;
      }
      exchange.toggleUnits();
      const gain = getUtility(state, isolatedWeight) - utility;
      if (
        (gain >= 0 || random() < Math.exp(gain / temperature)) &&
        exchange.isAllowed()
      ) {
        exchange.commitUnits();
        utility += gain;
        if (compareScores(state, bestScore) > 0) {
          bestScore = state.getScore();
          bestTableIndexes.set(state.tableIndexByUnit);
        }
      } else {
        exchange.toggleUnits();
      }
    }
  }

  const cycleCount = Math.max(
    1,
    Math.floor(
      iterationCount / (model.units.length * CYCLE_ITERATIONS_PER_UNIT),
    ),
  );
  const totalStageCount = cycleCount * STAGE_COUNT;
  for (let stage = 0; stage < totalStageCount; stage++) {
    const progress = (stage % STAGE_COUNT) / (STAGE_COUNT - 1);
    runStage(
      Math.ceil(iterationCount / totalStageCount),
      interpolateGeometrically(START_TEMPERATURE, END_TEMPERATURE, progress),
      interpolateGeometrically(
        START_ISOLATED_WEIGHT,
        END_ISOLATED_WEIGHT,
        progress,
      ),
    );
  }
  model.units.forEach(unit =>
    state.moveUnit(unit, bestTableIndexes[unit.index]!),
  );
}
