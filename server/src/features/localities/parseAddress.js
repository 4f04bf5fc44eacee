import {joinSearchKey, splitWords} from './searchKeys.js';

const MAX_PHRASE_WORD_COUNT = 6;
const STREET_TYPE_PATTERN =
  /^(st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|hwy|highway|pkwy|parkway|place|plaza|square|court|terrace|crescent)$/;
// GeoNames lists only the first part of Canadian, British and Dutch postcodes.
const UNSPACED_POSTCODE_PATTERN =
  /\b(?:[a-z]{1,2}\d[a-z\d]?(?=\d[a-z][a-z\d]\b)|\d{4}(?=[a-z]{2}\b))/gi;

function isStreetType(word) {
  return STREET_TYPE_PATTERN.test(word);
}

function listPhrases(segmentWords, wordOffset) {
  const phrases = [];
  for (let start = 0; start < segmentWords.length; start += 1) {
    const maxEnd = Math.min(segmentWords.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      const searchKey = joinSearchKey(segmentWords.slice(start, end));
      const isStreetPart =
        isStreetType(searchKey) || segmentWords.slice(end).some(isStreetType);
      if (!isStreetPart) {
        phrases.push({
          searchKey,
          start: wordOffset + start,
          end: wordOffset + end,
        });
      }
    }
  }
  return phrases;
}

/**
 * Returns the `words` of `address`, and as `phrases` each run of words that
 * crosses no comma and is not part of a street. A phrase's `start` and
 * exclusive `end` index `words`.
 */
export function parseAddress(address) {
  const words = [];
  const phrases = [];
  const segments = address
    .replace(UNSPACED_POSTCODE_PATTERN, '$& ')
    .split(/[,;\n]/);
  for (const segmentWords of segments.map(splitWords)) {
    phrases.push(...listPhrases(segmentWords, words.length));
    words.push(...segmentWords);
  }
  return {words, phrases};
}
