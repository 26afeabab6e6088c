import {setUpTestBackend} from '../../support';
import {MEAL_QUESTION} from '../../support/weddingFixtures';
import {createPageFixtures} from './pageFixtures';

const backend = setUpTestBackend({deliversNotifications: false});
const {createPage} = createPageFixtures(backend);

const questions = Array.from({length: 10}, (_, questionIndex) => ({
  ...MEAL_QUESTION,
  id: `course${questionIndex}`,
  isRequired: false,
  choices: Array.from({length: 12}, (_choice, choiceIndex) => ({
    id: `dish${choiceIndex}`,
    label: `Roasted seasonal dish ${choiceIndex}`,
    isArchived: false,
  })),
}));

it('stays under 30 KB with 10 questions of 12 choices for each person', async () => {
  const {load} = await createPage({questions, description: 'd'.repeat(5000)});

  expect(Buffer.byteLength((await load()).html)).toBeLessThan(30_000);
});

it('asks about the chosen companions before it registers the party', async () => {
  const {submit, readGuests} = await createPage({questions});

  const {status, html} = await submit({partySize: '3', shownPersonCount: '1'});

  expect(status).toBe(200);
  expect(html).toContain('One more step');
  expect(html).toContain('value="Ana Ribeiro"');
  expect(html.match(/<legend>/g)).toHaveLength(2);
  expect(await readGuests()).toEqual([]);
});

it('registers a party whose fields were all shown', async () => {
  const {submit, readGuests} = await createPage({questions});

  await submit({
    partySize: '2',
    shownPersonCount: '2',
    'answers.course0.1': 'dish3',
  });

  expect(await readGuests()).toMatchObject([
    {partySize: 2, answers: {course0: ['', 'dish3']}},
  ]);
});

it('keeps a short form in one step', async () => {
  const {load} = await createPage({questions: [MEAL_QUESTION]});

  expect((await load()).html.match(/<legend>/g)).toHaveLength(9);
});
