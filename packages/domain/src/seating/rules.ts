import type {SeatingRule, SeatLocation} from '../model';
import {RefusalError} from '../refusals';
import {MAX_RULE_COUNT} from './limits';

export function assertRuleCount(ruleCount: number): void {
  if (ruleCount > MAX_RULE_COUNT) {
    throw new RefusalError('seating_rule_limit_reached', {
      maxRuleCount: MAX_RULE_COUNT,
    });
  }
}

/** A rule that replaces one of `rules` is allowed at the limit. */
export function assertRuleFits(
  rules: readonly SeatingRule[],
  rule: SeatingRule,
): void {
  assertRuleCount(rules.filter(({id}) => id !== rule.id).length + 1);
}

/** The ID depends on the pair alone, so a new rule for two guests replaces their old one. */
export function createSeatingRule(
  type: SeatingRule['type'],
  firstGuestId: string,
  secondGuestId: string,
): SeatingRule {
  return {
    id: [firstGuestId, secondGuestId].sort().join('_'),
    type,
    guestIds: [firstGuestId, secondGuestId],
  };
}

/** A rule can be broken only once both of its guests are seated. */
export function isRuleBroken(
  rule: SeatingRule,
  seatsByGuestId: ReadonlyMap<string, SeatLocation>,
): boolean {
  const [first, second] = rule.guestIds.map(
    guestId => seatsByGuestId.get(guestId)?.tableId,
  );
  return (
    first !== undefined &&
    second !== undefined &&
    (first === second) !== (rule.type === 'together')
  );
}
