import {getInitials} from './Avatar';

it.each([
  ['Ana Ribeiro', 'AR'],
  ['Maria van der Berg', 'MB'],
  ['  émile ', 'É'],
  ['王小明', '王'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
