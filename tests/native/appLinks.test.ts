import {readFileSync} from 'node:fs';
import {parseLink} from '@foyer/domain/links';

it('claims on Android the paths that the app can open', () => {
  const manifest = readFileSync(
    'android/app/src/main/AndroidManifest.xml',
    'utf8',
  );

  const linkTypes = [...manifest.matchAll(/pathPattern="(.+?)"/g)].map(
    ([, pattern = '']) => parseLink(pattern.replaceAll('.', 'a'))?.type,
  );

  expect(linkTypes).toEqual(['registration', 'guestPage']);
});
