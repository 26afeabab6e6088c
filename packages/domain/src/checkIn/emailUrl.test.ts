import {buildEmailUrl} from '.';

it('keeps an address from adding a header', () => {
  expect(buildEmailUrl('ana?cc=sam@example.test')).toBe(
    'mailto:ana%3Fcc%3Dsam@example.test',
  );
});
