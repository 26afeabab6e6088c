import type {SeatingRule} from '@foyer/domain/model';
import type {GuestLookup} from '@foyer/domain/seating';

export const RULE_TYPE_LABELS: Record<SeatingRule['type'], string> = {
  together: 'Keep together',
  apart: 'Keep apart',
};

/** "Ana Ribeiro and Kofi Boateng". */
export function formatRuleGuests(
  rule: SeatingRule,
  guests: GuestLookup,
): string {
  return rule.guestIds.map(guestId => guests.get(guestId)?.name).join(' and ');
}

export function formatBrokenRule(
  rule: SeatingRule,
  guests: GuestLookup,
): string {
  const problem =
    rule.type === 'together'
      ? 'should sit together, but are at different tables'
      : 'should be kept apart, but share a table';
  return `${formatRuleGuests(rule, guests)} ${problem}.`;
}

/** ["keep with 2", "keep apart from 1"]. */
export function listRuleSummaries(
  rules: readonly SeatingRule[],
  guestId: string,
): string[] {
  const guestRules = rules.filter(rule => rule.guestIds.includes(guestId));
  const togetherCount = guestRules.filter(
    rule => rule.type === 'together',
  ).length;
  const apartCount = guestRules.length - togetherCount;
  return [
    ...(togetherCount > 0 ? [`keep with ${togetherCount}`] : []),
    ...(apartCount > 0 ? [`keep apart from ${apartCount}`] : []),
  ];
}
