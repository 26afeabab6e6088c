import {searchTimeZones} from './searchTimeZones';

it.each([
  ['new york', 'America/New_York'],
  ['SAO PAULO', 'America/Sao_Paulo'],
  ['germany', 'Europe/Berlin'],
  ['Mumbai', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchTimeZones(query).map(({name}) => name)).toContain(expectedName);
});

it('finds nothing for an unknown city', () => {
  expect(searchTimeZones('Gondolin')).toEqual([]);
});
