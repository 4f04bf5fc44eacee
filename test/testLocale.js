export const TEST_LOCALE = {
  languageTag: 'en-US',
  countryCode: 'US',
  timezone: 'America/New_York',
  uses24HourClock: false,
};
