let currentLocale;

/** @param {import('../platform/PlatformContext').Locale} locale */
export function setLocale(locale) {
  currentLocale = locale;
}

export function getLocale() {
  return currentLocale;
}

const formatterCache = new Map();

/** Returns a cached Intl formatter for the phone's locale. Constructing one is slow on Hermes. */
export function getFormatter(Formatter, options) {
  const {languageTag} = currentLocale;
  const cacheKey = JSON.stringify([Formatter.name, languageTag, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Formatter(languageTag, options));
  }
  return formatterCache.get(cacheKey);
}
