import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

/** @returns {import('../PlatformContext').Locale} */
export function readLocale() {
  return {
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    timezone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  };
}
