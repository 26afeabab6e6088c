import {
  findAnswerIssues,
  formatPartyAnswers,
  mergeAnswers,
  mergeQuestions,
  questionSchema,
  summarizeAnswers,
} from '.';

const FISH = {id: 'fish', label: 'Fish', isArchived: false};
const BEEF = {id: 'beef', label: 'Beef', isArchived: false};
const RISOTTO = {id: 'risotto', label: 'Risotto', isArchived: false};
const MEAL = {
  id: 'meal',
  label: 'Meal',
  type: 'choice',
  choices: [FISH, BEEF],
  isRequired: true,
  scope: 'person',
  isArchived: false,
};
const PARTY = {
  id: 'ana',
  name: 'Ana',
  partySize: 2,
  companionNames: [],
  replyStatus: 'coming',
  answers: {meal: ['fish', 'beef']},
};

const editMeal = fields =>
  mergeQuestions([MEAL], [{...MEAL, ...fields}], [PARTY])[0];

describe('editing a question', () => {
  it.each([
    [
      'renaming a choice',
      {choices: [{...FISH, label: 'Trout'}, BEEF]},
      'Ana: Trout; Guest 2: Beef',
    ],
    [
      'removing a choice',
      {choices: [FISH, RISOTTO]},
      'Ana: Fish; Guest 2: Beef',
    ],
    ['changing the type', {type: 'text'}, 'Ana: Fish; Guest 2: Beef'],
    ['changing the scope', {scope: 'party'}, 'Ana: Fish; Guest 2: Beef'],
  ])('keeps the answers after %s', (_change, fields, expected) => {
    expect(formatPartyAnswers(editMeal(fields), PARTY)).toBe(expected);
  });

  it('drops a removed question that nobody answered', () => {
    expect(mergeQuestions([MEAL], [], [{answers: {}}])).toEqual([]);
  });

  it('accepts a removed choice only from a party that had chosen it', () => {
    const questions = [editMeal({choices: [FISH, RISOTTO]})];

    expect(
      findAnswerIssues(questions, PARTY, {storedAnswers: PARTY.answers}),
    ).toEqual([]);
    expect(findAnswerIssues(questions, PARTY)).toEqual([
      {questionId: 'meal', personIndex: 1, message: 'Choose an option'},
    ]);
  });
});

describe('questionSchema', () => {
  it.each([
    [[FISH], 'Offer at least two choices'],
    [[FISH, {...BEEF, label: 'fish'}], 'Make each choice different'],
  ])('refuses the choices %j', (choices, expected) => {
    expect(
      questionSchema.safeParse({...MEAL, choices}).error.issues[0].message,
    ).toBe(expected);
  });
});

describe('mergeAnswers', () => {
  it('drops answers to unknown questions and of people beyond the party', () => {
    expect(
      mergeAnswers([MEAL], {
        partySize: 1,
        answers: {meal: ['fish', 'beef'], unknown: ['text']},
      }),
    ).toEqual({meal: ['fish']});
  });
});

describe('summarizeAnswers', () => {
  it('totals the people who may come and counts missing answers', () => {
    const guests = [
      PARTY,
      {...PARTY, answers: {meal: ['', 'fish']}},
      {...PARTY, replyStatus: 'notComing'},
    ];

    expect(summarizeAnswers(MEAL, guests)).toMatchObject({
      choiceTotals: [
        {label: 'Fish', count: 2},
        {label: 'Beef', count: 1},
      ],
      answeredCount: 3,
      missingCount: 1,
    });
  });
});
