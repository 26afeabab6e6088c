import type {Party, Question} from '../model';

type NamedParty = Pick<Party, 'name' | 'partySize' | 'companionNames'>;

/** One name per person, with "Guest 2" for a companion without one. */
export function getPersonNames({
  name,
  partySize,
  companionNames,
}: NamedParty): string[] {
  return Array.from(
    {length: partySize},
    (_, personIndex) =>
      (personIndex === 0 ? name : companionNames[personIndex - 1]) ||
      `Guest ${personIndex + 1}`,
  );
}

/** Resolves a choice ID to its label; a text is returned as it is. */
export function formatAnswer(question: Question, value: string): string {
  return question.choices.find(({id}) => id === value)?.label ?? value;
}

export type PersonAnswer = {
  personIndex: number;
  personName: string;
  text: string;
};

export function listPartyAnswers(
  question: Question,
  party: NamedParty & Pick<Party, 'answers'>,
): PersonAnswer[] {
  const values = party.answers[question.id] ?? [];
  return getPersonNames(party)
    .map((personName, personIndex) => ({
      personIndex,
      personName,
      text: formatAnswer(question, values[personIndex] ?? ''),
    }))
    .filter(({text}) => text !== '');
}

/** "Fish" for one answer of the whole party, "Ana: Fish; Rui: Beef" for several people, and '' for none. */
export function formatPartyAnswers(
  question: Question,
  party: NamedParty & Pick<Party, 'answers'>,
): string {
  const answers = listPartyAnswers(question, party);
  const hasNames =
    party.partySize > 1 && (question.scope === 'person' || answers.length > 1);
  return answers
    .map(({personName, text}) => (hasNames ? `${personName}: ${text}` : text))
    .join('; ');
}
