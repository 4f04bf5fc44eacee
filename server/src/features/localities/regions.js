import {buildSearchKey} from './searchKeys.js';

// GeoNames numbers the regions of Canada and Australia; addresses abbreviate them.
export const REGION_CODE_BY_NAME = {
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'Newfoundland and Labrador': 'NL',
  'Northwest Territories': 'NT',
  'Nova Scotia': 'NS',
  Nunavut: 'NU',
  Ontario: 'ON',
  'Prince Edward Island': 'PE',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  Yukon: 'YT',
  'Australian Capital Territory': 'ACT',
  'New South Wales': 'NSW',
  'Northern Territory': 'NT',
  Queensland: 'QLD',
  'South Australia': 'SA',
  Tasmania: 'TAS',
  Victoria: 'VIC',
  'Western Australia': 'WA',
};

const ALIASES_BY_COUNTRY_CODE = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain'],
  US: ['USA', 'United States of America'],
};

const englishCountryNames = new Intl.DisplayNames('en', {type: 'region'});
const searchKeysByCountryCode = new Map();

export function getCountryName(countryCode) {
  return englishCountryNames.of(countryCode);
}

/** The keys of a country's code, English name, local name and aliases. */
export function listCountryKeys(countryCode) {
  if (!searchKeysByCountryCode.has(countryCode)) {
    const locale = new Intl.Locale(`und-${countryCode}`).maximize();
    const names = [
      countryCode,
      getCountryName(countryCode),
      new Intl.DisplayNames(locale, {type: 'region'}).of(countryCode),
      ...(ALIASES_BY_COUNTRY_CODE[countryCode] ?? []),
    ];
    searchKeysByCountryCode.set(countryCode, names.map(buildSearchKey));
  }
  return searchKeysByCountryCode.get(countryCode);
}

/** Numeric region codes are omitted, because they would match house numbers. */
export function listRegionKeys({region, regionCode}) {
  return [region, regionCode]
    .filter(name => name && !/^\d+$/.test(name))
    .map(buildSearchKey);
}
