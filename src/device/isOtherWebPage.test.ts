import {isOtherWebPage} from './isOtherWebPage';

it.each([
  ['https://foyer.test/g/token', false],
  ['https://foyer.test/g/token?saved', false],
  ['https://foyer.test/g/token#compose', false],
  ['x-apple-ql-id://sheet/1.html', false],
  ['https://foyer.test/g/token/calendar.ics', true],
  ['https://maps.test/?query=hall', true],
])('classifies %s as another page: %s', (targetUrl, expected) => {
  expect(isOtherWebPage('https://foyer.test/g/token', targetUrl)).toBe(
    expected,
  );
});
