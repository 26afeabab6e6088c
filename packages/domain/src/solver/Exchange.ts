import type {SearchModel, Unit} from './model';
import {pickRandomItem, type RandomSource} from './random';
import type {SearchState} from './SearchState';

const MAX_UNIT_COUNT = 12;
const POOL_FILL_ATTEMPT_COUNT = 4;
const UNSEATED_UNIT_PROBABILITY = 0.1;
const SAME_CATEGORY_TABLE_PROBABILITY = 0.7;
const CATEGORY_BLOCK_PROBABILITY = 0.2;

function getCategoryIndex(unit: Unit): number {
  return unit.categories.length > 0 ? unit.categories[0]!.categoryIndex : -1;
}

/**
 * The search's one move: some units of two tables trade tables, and neither table overflows.
 * One instance is reused for millions of moves, so that the loop allocates nothing.
 */
export class Exchange {
  private readonly movedUnits: Unit[] = [];
  private movedUnitCount = 0;
  private sourceIndex = 0;
  private targetIndex = 0;
  /** People who move from the source to the target, less those who move back. */
  private netHeadcount = 0;
  private readonly unitsByCategory: Unit[][];

  constructor(
    private readonly model: SearchModel,
    private readonly state: SearchState,
    private readonly random: RandomSource,
  ) {
    this.unitsByCategory = Array.from({length: model.categoryCount}, () => []);
    for (const unit of model.units) {
      unit.categories.forEach(({categoryIndex}) =>
        this.unitsByCategory[categoryIndex]!.push(unit),
      );
    }
  }

  /** Selects a random exchange. Returns false when the selection found none that fits both tables. */
  selectUnits(): boolean {
    const {state, random} = this;
    const pool = state.unitsByTable[state.poolIndex]!;
    const isFromPool = pool.length > 0 && random() < UNSEATED_UNIT_PROBABILITY;
    const unit = pickRandomItem(isFromPool ? pool : this.model.units, random);
    this.sourceIndex = state.getTableIndex(unit);
    this.targetIndex = this.pickTargetIndex(unit);
    if (this.sourceIndex === this.targetIndex) {
      return false;
    }
    this.movedUnitCount = 0;
    this.netHeadcount = 0;
    this.addUnit(unit, this.sourceIndex);
    while (this.movedUnitCount < MAX_UNIT_COUNT) {
      const isTargetOverflowing =
        this.netHeadcount > state.freeSeatCounts[this.targetIndex]!;
      if (
        !isTargetOverflowing &&
        -this.netHeadcount <= state.freeSeatCounts[this.sourceIndex]!
      ) {
        if (this.sourceIndex === state.poolIndex) {
          this.fillTargetFromPool(pool);
        }
        return true;
      }
      if (
        !this.evictUnit(
          isTargetOverflowing ? this.targetIndex : this.sourceIndex,
        )
      ) {
        return false;
      }
    }
    return false;
  }

  /** Stages the exchange in the state. Calling it again reverts it. */
  toggleUnits(): void {
    for (let index = 0; index < this.movedUnitCount; index++) {
      const unit = this.movedUnits[index]!;
      this.state.stageMove(unit, this.getOppositeIndex(unit));
    }
  }

  isAllowed(): boolean {
    for (let index = 0; index < this.movedUnitCount; index++) {
      const unit = this.movedUnits[index]!;
      if (!this.state.isAllowed(unit, this.state.getTableIndex(unit))) {
        return false;
      }
    }
    return true;
  }

  commitUnits(): void {
    for (let index = 0; index < this.movedUnitCount; index++) {
      const unit = this.movedUnits[index]!;
      this.state.commitMove(unit, this.getOppositeIndex(unit));
    }
  }

  private getOppositeIndex(unit: Unit): number {
    return this.sourceIndex + this.targetIndex - this.state.getTableIndex(unit);
  }

  private pickTargetIndex(unit: Unit): number {
    if (unit.requiredTableIndex >= 0) {
      return unit.requiredTableIndex;
    }
    if (
      unit.categories.length > 0 &&
      this.random() < SAME_CATEGORY_TABLE_PROBABILITY
    ) {
      const {categoryIndex} = pickRandomItem(unit.categories, this.random);
      return this.state.getTableIndex(
        pickRandomItem(this.unitsByCategory[categoryIndex]!, this.random),
      );
    }
    return Math.floor(this.random() * this.state.poolIndex);
  }

  /** Lets several small unseated units replace one large unit, which no single replacement would gain by. */
  private fillTargetFromPool(pool: Unit[]): void {
    for (let attempt = 0; attempt < POOL_FILL_ATTEMPT_COUNT; attempt++) {
      const unit = pickRandomItem(pool, this.random);
      const freeSeatCount =
        this.state.freeSeatCounts[this.targetIndex]! - this.netHeadcount;
      if (unit.headcount <= freeSeatCount && !this.hasUnit(unit)) {
        this.appendUnit(unit, this.sourceIndex);
      }
    }
  }

  private evictUnit(tableIndex: number): boolean {
    const units = this.state.unitsByTable[tableIndex]!;
    const startIndex = Math.floor(this.random() * units.length);
    for (let offset = 0; offset < units.length; offset++) {
      const unit = units[(startIndex + offset) % units.length]!;
      if (!this.hasUnit(unit)) {
        this.addUnit(unit, tableIndex);
        return true;
      }
    }
    return false;
  }

  /** Sometimes adds the rest of the unit's category at its table, since splitting a category always loses pairs. */
  private addUnit(unit: Unit, tableIndex: number): void {
    this.appendUnit(unit, tableIndex);
    if (
      tableIndex !== this.state.poolIndex &&
      this.random() < CATEGORY_BLOCK_PROBABILITY
    ) {
      for (const other of this.state.unitsByTable[tableIndex]!) {
        if (
          getCategoryIndex(other) === getCategoryIndex(unit) &&
          !this.hasUnit(other)
        ) {
          this.appendUnit(other, tableIndex);
        }
      }
    }
  }

  private appendUnit(unit: Unit, tableIndex: number): void {
    this.movedUnits[this.movedUnitCount++] = unit;
    this.netHeadcount +=
      tableIndex === this.sourceIndex ? unit.headcount : -unit.headcount;
  }

  private hasUnit(unit: Unit): boolean {
    for (let index = 0; index < this.movedUnitCount; index++) {
      if (this.movedUnits[index] === unit) {
        return true;
      }
    }
    return false;
  }
}
