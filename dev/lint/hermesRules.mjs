// These APIs work in the browser preview but are missing or wrong on the phone.
const message =
  'Hermes or React Native lacks this API, or implements it incorrectly.';

const GLOBAL_NAMES = [
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'Iterator',
  'localStorage',
  'navigator',
];

const PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatRange'},
  {property: 'formatToParts'},
  {property: 'throwIfAborted'},
  {object: 'AbortSignal'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'StyleSheet', property: 'absoluteFillObject'},
];

const SELECTORS = [
  'Literal[regex.flags=/v/]',
  'Property[key.name="notation"][value.value="compact"]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
];

export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...GLOBAL_NAMES.map(name => ({name, message})),
  ],
  'no-restricted-properties': [
    'error',
    ...PROPERTIES.map(property => ({...property, message})),
  ],
  'no-restricted-syntax': [
    'error',
    ...SELECTORS.map(selector => ({selector, message})),
  ],
};
