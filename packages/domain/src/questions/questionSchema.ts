import {z} from 'zod';
import {createTextSchema, idSchema, type Question} from '../model';

export const MAX_QUESTION_COUNT = 10;
export const MAX_CHOICE_COUNT = 12;
const MAX_QUESTION_LENGTH = 120;
const MAX_CHOICE_LENGTH = 60;

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

/** IDs become object keys in `Answers`, where `constructor` would resolve to an inherited member. */
const keySchema = idSchema.refine(id => !(id in Object.prototype));

const choiceSchema = z.object({
  id: keySchema,
  label: createTextSchema(MAX_CHOICE_LENGTH).min(1, 'Enter a choice'),
});

export const questionSchema = z
  .object({
    id: keySchema,
    label: createTextSchema(MAX_QUESTION_LENGTH).min(1, 'Enter a question'),
    type: z.enum(['text', 'choice']),
    choices: z
      .array(choiceSchema)
      .max(MAX_CHOICE_COUNT, `Offer at most ${MAX_CHOICE_COUNT} choices`),
    isRequired: z.boolean(),
    scope: z.enum(['party', 'person']),
  })
  .refine(({type, choices}) => type === 'text' || choices.length >= 2, {
    path: ['choices'],
    message: 'Offer at least two choices',
  })
  .refine(({choices}) => !hasDuplicates(choices.map(({id}) => id)), {
    path: ['choices'],
  })
  .refine(
    ({choices}) =>
      !hasDuplicates(
        choices.map(({label}) => label.toLowerCase()).filter(Boolean),
      ),
    {
      path: ['choices'],
      message: 'Make each choice different',
    },
  );

export const questionListSchema = z
  .array(questionSchema)
  .max(MAX_QUESTION_COUNT, `Ask at most ${MAX_QUESTION_COUNT} questions`)
  .refine(questions => !hasDuplicates(questions.map(({id}) => id)));

/** A question as the editor sends it, without archived choices. */
export type QuestionInput = z.output<typeof questionSchema>;

/** The questions that are asked, each with the choices that are offered. */
export function getActiveQuestions(questions: readonly Question[]): Question[] {
  return questions
    .filter(question => !question.isArchived)
    .map(question => ({
      ...question,
      choices: question.choices.filter(choice => !choice.isArchived),
    }));
}
