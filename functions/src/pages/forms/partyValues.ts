import type {PartyDetails} from '@foyer/domain/admission';
import {MAX_PARTY_SIZE, type Question} from '@foyer/domain/model';
import {getActiveQuestions, getAnswerCount} from '@foyer/domain/questions';
import type {FormValues} from './formState';

export function getCompanionFieldName(companionIndex: number): string {
  return `companionNames.${companionIndex}`;
}

export function getAnswerFieldName(
  questionId: string,
  personIndex: number,
): string {
  return `answers.${questionId}.${personIndex}`;
}

/** The result is not validated. Fields of people beyond the party size are hidden but submitted, and are ignored. */
export function readPartyDetails(
  values: FormValues,
  questions: readonly Question[],
): PartyDetails {
  const partySize = Number(values.partySize ?? 1);
  const personCount = Math.min(partySize, MAX_PARTY_SIZE);
  const readList = (length: number, getFieldName: (index: number) => string) =>
    Array.from({length}, (_, index) => values[getFieldName(index)] ?? '');

  return {
    partySize,
    companionNames: readList(personCount - 1, getCompanionFieldName),
    answers: Object.fromEntries(
      getActiveQuestions(questions).map(question => [
        question.id,
        readList(getAnswerCount(question, personCount), personIndex =>
          getAnswerFieldName(question.id, personIndex),
        ),
      ]),
    ),
  };
}

export function toPartyValues({
  partySize,
  companionNames,
  answers,
}: PartyDetails): FormValues {
  return Object.fromEntries([
    ['partySize', `${partySize}`],
    ...companionNames.map((name, index) => [
      getCompanionFieldName(index),
      name,
    ]),
    ...Object.entries(answers).flatMap(([questionId, values]) =>
      values.map((value, personIndex) => [
        getAnswerFieldName(questionId, personIndex),
        value,
      ]),
    ),
  ]);
}
