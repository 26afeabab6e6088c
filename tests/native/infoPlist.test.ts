import {readFileSync} from 'node:fs';

const DEBUG_ONLY_ENTRIES = [
  /\t<key>NSAppTransportSecurity<\/key>\n[^]*?<\/dict>\n/,
  /\t<key>NSLocalNetworkUsageDescription<\/key>\n.*\n/,
];

it('differs between debug and release only in local network access', () => {
  const debugPlist = readFileSync('ios/Foyer/Debug-Info.plist', 'utf8');

  const sharedEntries = DEBUG_ONLY_ENTRIES.reduce(
    (text, entry) => text.replace(entry, ''),
    debugPlist,
  );

  expect(sharedEntries).toBe(readFileSync('ios/Foyer/Info.plist', 'utf8'));
});
