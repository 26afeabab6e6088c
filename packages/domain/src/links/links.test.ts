import fc from 'fast-check';
import {buildGuestPageUrl, buildRegistrationUrl, parseLink} from '.';

it.each([
  'https://foyer.example/r/k7Qm2xW9pL',
  'foyer://r/k7Qm2xW9pL',
  'Join us: https://foyer.example/r/k7Qm2xW9pL?utm_source=chat. See you!',
])('finds the slug in %s', text => {
  expect(parseLink(text)).toEqual({type: 'registration', slug: 'k7Qm2xW9pL'});
});

it.each([
  '',
  'https://foyer.example/r/short',
  'https://foyer.example/r/k7Qm2xW9pLx',
  'EVT:event:code',
])('finds no link in "%s"', text => {
  expect(parseLink(text)).toBeNull();
});

it('parses every link that it builds', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Za-z0-9]{10}$/),
      fc.stringMatching(/^[a-f0-9]{32}$/),
      (slug, accessToken) => {
        expect(
          parseLink(buildRegistrationUrl('https://foyer.example/app', slug)),
        ).toEqual({type: 'registration', slug});
        expect(
          parseLink(
            buildGuestPageUrl('https://foyer.example/app', accessToken),
          ),
        ).toEqual({type: 'guestPage', accessToken});
      },
    ),
    {seed: 1},
  );
});

it('returns only alphanumeric identifiers for arbitrary text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('/r/', '/g/'),
      fc.string({unit: 'binary', maxLength: 60}),
      (prefix, text) => {
        expect(Object.values(parseLink(prefix + text) ?? {}).join('')).toMatch(
          /^[A-Za-z0-9]*$/,
        );
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
