import type {PublicEvent} from '@foyer/domain/guestView';
import type {FormValues} from '../forms/formState';

/** Keeps the page under 30 KB. A question's JSON grows with its markup. */
const MAX_REPEATED_QUESTION_LENGTH = 4000;

function readPartySize(
  {maxPartySize}: PublicEvent,
  values: FormValues,
): number {
  const partySize = Number(values.partySize);
  return Number.isInteger(partySize) &&
    partySize > 1 &&
    partySize <= maxPartySize
    ? partySize
    : 1;
}

/**
 * A form normally holds the fields of the largest party. If the per-person questions make that
 * too large, it holds those of the chosen party, and companions are entered in a second step.
 */
export function getShownPersonCount(
  event: PublicEvent,
  values: FormValues,
): number {
  const personQuestions = event.questions.filter(
    ({scope}) => scope === 'person',
  );
  return JSON.stringify(personQuestions).length * event.maxPartySize >
    MAX_REPEATED_QUESTION_LENGTH
    ? readPartySize(event, values)
    : event.maxPartySize;
}

/** Whether the submitted form lacked the fields of some of its party. */
export function needsCompanionStep(
  event: PublicEvent,
  values: FormValues,
): boolean {
  return readPartySize(event, values) > Number(values.shownPersonCount);
}
