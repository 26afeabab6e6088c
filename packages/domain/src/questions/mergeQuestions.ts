import type {Party, Question} from '../model';
import type {QuestionInput} from './questionSchema';

/** Applies the editor's list. A removed question or choice is archived if any of `parties` used it. */
export function mergeQuestions(
  storedQuestions: readonly Question[],
  inputs: readonly QuestionInput[],
  parties: readonly Pick<Party, 'answers'>[],
): Question[] {
  const listAnswers = (questionId: string) =>
    parties.flatMap(({answers}) => answers[questionId] ?? []).filter(Boolean);

  const activeQuestions = inputs.map(input => {
    const choices = input.type === 'choice' ? input.choices : [];
    const answers = new Set(listAnswers(input.id));
    const archivedChoices = (
      storedQuestions.find(({id}) => id === input.id)?.choices ?? []
    )
      .filter(
        ({id}) => answers.has(id) && !choices.some(choice => choice.id === id),
      )
      .map(choice => ({...choice, isArchived: true}));
    return {
      ...input,
      choices: [
        ...choices.map(choice => ({...choice, isArchived: false})),
        ...archivedChoices,
      ],
      isArchived: false,
    };
  });
  const archivedQuestions = storedQuestions
    .filter(
      ({id}) =>
        !inputs.some(input => input.id === id) && listAnswers(id).length > 0,
    )
    .map(question => ({...question, isArchived: true}));
  return [...activeQuestions, ...archivedQuestions];
}
