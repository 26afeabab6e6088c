import type {Guest, Question} from '../model';
import {getAnswerCount} from './answers';
import {listPartyAnswers} from './formatAnswers';

export type AnswerSummary = {
  choiceTotals: {
    id: string;
    label: string;
    isArchived: boolean;
    count: number;
  }[];
  /** Includes texts given before a question became a choice. */
  textAnswers: {
    guestId: string;
    personIndex: number;
    personName: string;
    text: string;
  }[];
  answeredCount: number;
  missingCount: number;
};

/** Guests who are not coming are left out, so the totals are what a caterer needs. */
export function summarizeAnswers(
  question: Question,
  guests: readonly Guest[],
): AnswerSummary {
  const summary: AnswerSummary = {
    choiceTotals: question.choices.map(choice => ({...choice, count: 0})),
    textAnswers: [],
    answeredCount: 0,
    missingCount: 0,
  };
  for (const guest of guests.filter(
    ({replyStatus}) => replyStatus !== 'notComing',
  )) {
    const answers = listPartyAnswers(question, guest);
    summary.answeredCount += answers.length;
    summary.missingCount += Math.max(
      0,
      getAnswerCount(question, guest.partySize) - answers.length,
    );
    for (const answer of answers) {
      const value = guest.answers[question.id]?.[answer.personIndex];
      const total = summary.choiceTotals.find(({id}) => id === value);
      if (total) {
        total.count += 1;
      } else {
        const personName =
          answer.personIndex === 0
            ? guest.name
            : `${answer.personName}, with ${guest.name}`;
        summary.textAnswers.push({...answer, guestId: guest.id, personName});
      }
    }
  }
  return summary;
}
