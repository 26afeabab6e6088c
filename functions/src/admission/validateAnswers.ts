import type {PartyDetails} from '@foyer/domain/admission';
import type {Answers} from '@foyer/domain/model';
import {findAnswerIssues, mergeAnswers} from '@foyer/domain/questions';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges';

/** Returns the answers to store, or refuses with the first missing or invalid one. */
export function validateAnswers(
  {event: {questions}}: EventDraft,
  {partySize, answers}: Pick<PartyDetails, 'partySize' | 'answers'>,
  options: {isHost: boolean; storedAnswers?: Answers},
): Answers {
  const mergedAnswers = mergeAnswers(
    questions,
    {partySize, answers},
    options.storedAnswers,
  );
  const [issue] = findAnswerIssues(
    questions,
    {partySize, answers: mergedAnswers},
    options,
  );
  if (issue) {
    const label = questions.find(({id}) => id === issue.questionId)?.label;
    throw new RefusalError('invalid_input', {
      field: `answers.${issue.questionId}.${issue.personIndex}`,
      message: `${issue.message} for “${label}”`,
    });
  }
  return mergedAnswers;
}
