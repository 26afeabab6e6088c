import type {Party, Question} from '../model';
import {
  getActiveQuestions,
  getPersonNames,
  listPartyAnswers,
} from '../questions';

function formatAnswerLines(question: Question, party: Party): string[] {
  const hasNames = party.partySize > 1 && question.scope === 'person';
  const lines = listPartyAnswers(question, party).map(({personName, text}) =>
    hasNames ? `${personName}: ${text}` : text,
  );
  return lines.length > 0 ? lines : ['No answer'];
}

/** The people of a party larger than one, then the answers to each active question. */
export function summarizeParty(
  questions: readonly Question[],
  party: Party,
): {caption: string; lines: string[]}[] {
  const answerRows = getActiveQuestions(questions).map(question => ({
    caption: question.label,
    lines: formatAnswerLines(question, party),
  }));
  const peopleRow = {
    caption: `Party of ${party.partySize}`,
    lines: [getPersonNames(party).join(', ')],
  };
  return party.partySize > 1 ? [peopleRow, ...answerRows] : answerRows;
}
