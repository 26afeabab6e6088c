import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_PARTY_SIZE,
  type Answers,
  type Party,
  type Question,
} from '../model';
import {getActiveQuestions} from './questionSchema';

export const MAX_ANSWER_LENGTH = 200;

/** An empty string is a missing answer; it keeps the later people's answers at their index. */
export const answersSchema = z.record(
  idSchema,
  z.array(createTextSchema(MAX_ANSWER_LENGTH)).max(MAX_PARTY_SIZE),
);

export type AnswerIssue = {
  questionId: string;
  personIndex: number;
  message: string;
};

type AnsweringParty = Pick<Party, 'partySize' | 'answers'>;

export function getAnswerCount(question: Question, partySize: number): number {
  return question.scope === 'person' ? partySize : 1;
}

/** A value in `storedAnswers` stays valid after its choice is removed. Hosts may skip required questions. */
export function findAnswerIssues(
  questions: readonly Question[],
  {partySize, answers}: AnsweringParty,
  {
    isHost = false,
    storedAnswers = {},
  }: {isHost?: boolean; storedAnswers?: Answers} = {},
): AnswerIssue[] {
  const issues: AnswerIssue[] = [];
  for (const question of getActiveQuestions(questions)) {
    for (
      let personIndex = 0;
      personIndex < getAnswerCount(question, partySize);
      personIndex++
    ) {
      const value = answers[question.id]?.[personIndex] ?? '';
      const isOffered =
        question.type === 'text' ||
        question.choices.some(({id}) => id === value);
      const isValid =
        value === ''
          ? isHost || !question.isRequired
          : isOffered || storedAnswers[question.id]?.includes(value);
      if (!isValid) {
        issues.push({
          questionId: question.id,
          personIndex,
          message:
            question.type === 'choice' ? 'Choose an option' : 'Enter an answer',
        });
      }
    }
  }
  return issues;
}

/** The answers to store: those submitted for active questions, and the stored ones for every other. */
export function mergeAnswers(
  questions: readonly Question[],
  {partySize, answers}: AnsweringParty,
  storedAnswers: Answers = {},
): Answers {
  const mergedAnswers: Answers = {};
  for (const {id, isArchived} of questions) {
    const values = (
      (isArchived ? undefined : answers[id]) ??
      storedAnswers[id] ??
      []
    ).slice(0, partySize);
    if (values.some(Boolean)) {
      mergedAnswers[id] = values;
    }
  }
  return mergedAnswers;
}
