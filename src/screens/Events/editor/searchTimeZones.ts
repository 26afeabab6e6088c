import {foldText} from '@foyer/domain/search';
import {rawTimeZones} from '@vvo/tzdb';

export type TimeZoneOption = {name: string; description: string};

// Hermes has no Intl.supportedValuesOf, so the list comes from a package.
function listTimeZones() {
  const zones = rawTimeZones.map(
    ({name, countryName, alternativeName, mainCities, group}) => ({
      name,
      description: `${countryName} · ${alternativeName}`,
      keywords: [countryName, alternativeName, ...mainCities, ...group].join(
        ' ',
      ),
    }),
  );
  return [
    ...zones,
    {
      name: 'UTC',
      description: 'Coordinated Universal Time',
      keywords: 'UTC GMT',
    },
  ];
}

/** Matches every word of `query` against each zone's cities, country and names. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const words = foldText(query).split(' ');
  return listTimeZones().filter(({keywords}) => {
    const foldedKeywords = foldText(keywords.replaceAll('_', ' '));
    return words.every(word => foldedKeywords.includes(word));
  });
}
