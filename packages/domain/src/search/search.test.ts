import {buildSearchIndex, compareNames, searchGuests} from '.';

const index = buildSearchIndex([
  {name: 'Inés Muñoz', email: 'ines@example.test', phone: null},
  {name: 'Łukasz Søren', email: null, phone: '+44 7700 900456'},
  {name: 'Maria van der Berg', email: 'mvdb@mail-box.test', phone: null},
  {
    name: 'Seán O’Brien',
    email: null,
    phone: null,
    companionNames: ['Aoife Walsh'],
  },
  {name: 'Σοφία', email: null, phone: null},
  {name: '李明', email: null, phone: null},
  {name: 'Lina Rey', email: null, phone: null},
]);

function findNames(query) {
  return searchGuests(index, query).map(guest => guest.name);
}

describe('searchGuests', () => {
  it.each([
    ['MUNOZ', 'Inés Muñoz'],
    ['lukasz soren', 'Łukasz Søren'],
    ['berg maria', 'Maria van der Berg'],
    ['Berg, Maria', 'Maria van der Berg'],
    ['mvdb@mail-box', 'Maria van der Berg'],
    ['07700 900456', 'Łukasz Søren'],
    ['+44 (7700) 9004', 'Łukasz Søren'],
    ["o'brien", 'Seán O’Brien'],
    ['obrien', 'Seán O’Brien'],
    ['aoife', 'Seán O’Brien'],
    ['ΣΟΦΙΑ', 'Σοφία'],
    ['李', '李明'],
    ['li ming', '李明'],
  ])('finds only the matching guest for "%s"', (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it('lists word prefix matches before other matches', () => {
    expect(findNames('re')).toEqual(['Lina Rey', 'Łukasz Søren']);
  });

  it('returns every guest for a blank query', () => {
    expect(findNames('  ')).toHaveLength(7);
  });

  it('treats pattern characters as text', () => {
    expect(findNames('.*')).toEqual([]);
  });
});

describe('compareNames', () => {
  it('ignores case and accents', () => {
    expect(['Zed', 'émile', 'Adam'].sort(compareNames)).toEqual([
      'Adam',
      'émile',
      'Zed',
    ]);
  });

  it('orders numbers by value', () => {
    expect(['Table 10', 'Table 2'].sort(compareNames)).toEqual([
      'Table 2',
      'Table 10',
    ]);
  });
});
