import {formatCount} from '../model';
import type {RefusalMessages} from './types';

export const seatingRefusals = {
  plan_item_not_found: 'That’s no longer on the plan.',
  plan_limit_reached: ({maxTableCount, maxLandmarkCount}) =>
    `A plan can have ${formatCount(Number(maxTableCount), 'table')} and ${maxLandmarkCount} landmarks.`,
  seating_rule_limit_reached: ({maxRuleCount}) =>
    `An event can have ${formatCount(Number(maxRuleCount), 'seating rule')}. Delete some first.`,
  items_overlap: ({label, otherLabel}) =>
    `${label} would overlap ${otherLabel}. Make some room first.`,
  table_label_taken: ({label}) => `You already have a table named “${label}”.`,
  seats_occupied: ({tableLabel, guestNames}) =>
    `Those seats at ${tableLabel} are taken. Move or unseat ${guestNames} first.`,
  seat_not_found: 'That seat has been removed.',
  seat_taken: 'Someone else has that seat.',
  party_does_not_fit: ({guestName, tableLabel, missingSeatCount}) =>
    `${guestName}’s party needs ${formatCount(Number(missingSeatCount), 'more seat')} at ${tableLabel}.`,
  seating_guest_not_coming: ({guestName}) =>
    `${guestName} isn’t coming, so doesn’t need a seat.`,
  seating_is_open:
    'This event has open seating, so guests don’t have assigned seats.',
  proposal_stale:
    'The guests, tables or rules have changed since this suggestion, so nobody was seated.',
} satisfies RefusalMessages;
