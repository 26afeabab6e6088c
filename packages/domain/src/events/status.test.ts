import {getEventStatus} from './status';

const EVENT = {
  startAt: Date.parse('2027-06-12T16:00Z'),
  endAt: Date.parse('2027-06-12T22:00Z'),
  publishedAt: 1,
  firstCheckInAt: null,
};

it.each([
  ['draft', '2027-06-12T17:00Z', {publishedAt: null}],
  ['published', '2027-06-12T15:59Z', {}],
  ['live', '2027-06-12T16:00Z', {}],
  ['live', '2027-06-12T15:00Z', {firstCheckInAt: 2}],
  ['live', '2027-06-13T09:59Z', {}],
  ['ended', '2027-06-13T10:00Z', {}],
])('is %s at %s with %j', (expected, now, overrides) => {
  expect(getEventStatus({...EVENT, ...overrides}, Date.parse(now))).toBe(
    expected,
  );
});
