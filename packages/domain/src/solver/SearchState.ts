import type {SearchModel, Unit} from './model';
import type {SeatingScore} from './types';

/** A mutable assignment of units to tables whose score is updated incrementally. */
export class SearchState implements SeatingScore {
  seatedCount = 0;
  isolatedCount = 0;
  categoryPairCount = 0;
  /** The index of a virtual table of unlimited capacity that holds the unseated units. */
  readonly poolIndex: number;
  readonly tableIndexByUnit: Int32Array;
  readonly freeSeatCounts: Int32Array;
  readonly unitsByTable: Unit[][];
  private readonly categoryCount: number;
  private readonly categoryHeadcounts: Int32Array;

  constructor({units, capacities, categoryCount, fixedParties}: SearchModel) {
    this.poolIndex = capacities.length;
    this.tableIndexByUnit = new Int32Array(units.length).fill(this.poolIndex);
    this.freeSeatCounts = Int32Array.from([...capacities, 2 ** 29]);
    this.unitsByTable = [...capacities.map(() => []), [...units]];
    this.categoryCount = categoryCount;
    this.categoryHeadcounts = new Int32Array(capacities.length * categoryCount);
    for (const party of fixedParties) {
      this.updateScore(party, party.tableIndex, 1);
    }
  }

  getTableIndex(unit: Unit): number {
    return this.tableIndexByUnit[unit.index]!;
  }

  getScore(): SeatingScore {
    const {seatedCount, isolatedCount, categoryPairCount} = this;
    return {seatedCount, isolatedCount, categoryPairCount};
  }

  /** Moves `unit` in the score and the unit index only, so that a rejected move is cheap to revert. */
  stageMove(unit: Unit, tableIndex: number): void {
    this.updateScore(unit, this.getTableIndex(unit), -1);
    this.updateScore(unit, tableIndex, 1);
    this.tableIndexByUnit[unit.index] = tableIndex;
  }

  /** Completes a staged move of `unit` away from `sourceIndex`. */
  commitMove(unit: Unit, sourceIndex: number): void {
    const targetIndex = this.getTableIndex(unit);
    const sourceUnits = this.unitsByTable[sourceIndex]!;
    sourceUnits[sourceUnits.indexOf(unit)] =
      sourceUnits[sourceUnits.length - 1]!;
    sourceUnits.pop();
    this.unitsByTable[targetIndex]!.push(unit);
    this.freeSeatCounts[sourceIndex]! += unit.headcount;
    this.freeSeatCounts[targetIndex]! -= unit.headcount;
  }

  moveUnit(unit: Unit, tableIndex: number): void {
    const sourceIndex = this.getTableIndex(unit);
    this.stageMove(unit, tableIndex);
    this.commitMove(unit, sourceIndex);
  }

  /** Whether the rules allow `unit` at `tableIndex`. Capacity is not checked. */
  isAllowed(unit: Unit, tableIndex: number): boolean {
    if (tableIndex === this.poolIndex) {
      return true;
    }
    if (
      unit.requiredTableIndex >= 0 &&
      unit.requiredTableIndex !== tableIndex
    ) {
      return false;
    }
    for (const apartUnit of unit.apartUnits) {
      if (this.getTableIndex(apartUnit) === tableIndex) {
        return false;
      }
    }
    return !unit.forbiddenTableIndexes.includes(tableIndex);
  }

  private updateScore(
    people: Pick<Unit, 'headcount' | 'categories'>,
    tableIndex: number,
    sign: 1 | -1,
  ): void {
    if (tableIndex === this.poolIndex) {
      return;
    }
    this.seatedCount += sign * people.headcount;
    for (let index = 0; index < people.categories.length; index++) {
      const {categoryIndex, headcount} = people.categories[index]!;
      const offset = tableIndex * this.categoryCount + categoryIndex;
      const before = this.categoryHeadcounts[offset]!;
      const after = before + sign * headcount;
      this.categoryHeadcounts[offset] = after;
      this.categoryPairCount +=
        (after * (after - 1) - before * (before - 1)) / 2;
      this.isolatedCount += (after === 1 ? 1 : 0) - (before === 1 ? 1 : 0);
    }
  }
}

/** Positive when `first` is the better plan: more seated, then fewer isolated, then more pairs. */
export function compareScores(
  first: SeatingScore,
  second: SeatingScore,
): number {
  return (
    first.seatedCount - second.seatedCount ||
    second.isolatedCount - first.isolatedCount ||
    first.categoryPairCount - second.categoryPairCount
  );
}
