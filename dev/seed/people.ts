import {foldText} from '@foyer/domain/search';

// The lengths are coprime, so no name repeats within their product.
const GIVEN_NAMES =
  `Priya Tomás Grace Kenji Inés Oliver Amina Łukasz Hannah Mateo Chloé
  Samuel Yuki Noah Fatima Erik Zoë Kwame Lucía Arjun Freya Omar Mei Leo Nadia Felix Imani
  Hugo Sofia Tariq Elena Ravi Clara Diego Ingrid Malik Rosa`.split(/\s+/);
const FAMILY_NAMES =
  `Nair Muñoz Chen Okafor Lindqvist Haddad Tanaka Novak O’Brien Mensah
  Rossi Kowalski Dubois Patel Silva Becker Kim Adeyemi García Larsen Rahman Walsh Ivanova
  Costa Nguyen Fischer Mbeki Moreau Sato Bennett Yilmaz`.split(/\s+/);

export function selectCyclic<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items[index % items.length] as Item;
}

/** The same `index` gives the same person. The phone numbers are in a range reserved for fiction. */
export function buildPerson(index: number) {
  const familyName = selectCyclic(FAMILY_NAMES, index);
  const name = `${selectCyclic(GIVEN_NAMES, index)} ${familyName}`;
  return {
    name,
    email: `${foldText(name).replace(/[^a-z]+/g, '.')}@example.test`,
    phone:
      index % 3 === 0
        ? `+44 7700 900${String(index % 1000).padStart(3, '0')}`
        : null,
  };
}

export function buildCompanionNames(
  index: number,
  partySize: number,
): string[] {
  return Array.from(
    {length: partySize - 1},
    (_, offset) =>
      `${selectCyclic(GIVEN_NAMES, index + 8 + offset)} ${selectCyclic(FAMILY_NAMES, index)}`,
  );
}
