export function readBrowserLocale() {
  const locale = new Intl.Locale(navigator.language);
  const {timeZone, hour12} = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale.baseName,
    countryCode: locale.maximize().region,
    timezone: timeZone,
    uses24HourClock: !hour12,
  };
}
