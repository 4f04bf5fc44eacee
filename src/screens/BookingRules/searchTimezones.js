import {moment} from '../../format/dates';

const MAX_RESULT_COUNT = 50;

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f']/g, '')
    .replace(/[\s_./-]+/g, ' ')
    .trim();
}

/**
 * Returns the zones with a word that starts with `searchText`, or whose
 * abbreviation it is. Blank text gives `timezone` and the zones of `countryCode`.
 */
export function searchTimezones(searchText, {timezone, countryCode}) {
  const query = normalizeSearchText(searchText);
  const suggestedNames = [
    timezone,
    ...(moment.tz.zonesForCountry(countryCode ?? '') ?? []),
  ];
  if (query === '') {
    return [...new Set(suggestedNames)];
  }
  // The Etc/GMT zones have inverted signs and no daylight saving.
  const regionalNames = moment.tz
    .names()
    .filter(name => name.includes('/') && !name.startsWith('Etc/'));
  return [...new Set([...suggestedNames, ...regionalNames])]
    .filter(
      name =>
        ` ${normalizeSearchText(name)}`.includes(` ${query}`) ||
        moment.tz.zone(name).abbr(Date.now()).toLowerCase() === query,
    )
    .slice(0, MAX_RESULT_COUNT);
}
