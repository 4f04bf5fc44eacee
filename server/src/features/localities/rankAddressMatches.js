import {listCountryKeys, listRegionKeys} from './regions.js';
import {joinSearchKey} from './searchKeys.js';

const REGION_CODE_PATTERN = /^[a-z]{2}$/;
const SAME_AREA_DEGREES = 0.3;
// Portland, Oregon has 10 times the weight of Portland, Maine: still ambiguous.
const DECISIVE_WEIGHT_RATIO = 15;

function isSameArea(firstRow, secondRow) {
  return (
    firstRow.countryCode === secondRow.countryCode &&
    Math.abs(firstRow.lat - secondRow.lat) < SAME_AREA_DEGREES &&
    Math.abs(firstRow.lng - secondRow.lng) < SAME_AREA_DEGREES
  );
}

/** The other phrases of the address that agree with a match, by kind. */
function findEvidence({row, phrase}, {phrases, matches}) {
  // A region or country follows its city, but may precede its postcode.
  const qualifiers = phrases.filter(
    other => row.postcode || other.start >= phrase.end,
  );
  const findQualifiers = searchKeys =>
    qualifiers.filter(other => searchKeys.includes(other.searchKey));
  return {
    regionPhrases: findQualifiers(listRegionKeys(row)),
    countryPhrases: findQualifiers(listCountryKeys(row.countryCode)),
    cityPhrases: row.postcode
      ? matches
          .filter(other => !other.row.postcode && isSameArea(row, other.row))
          .map(other => other.phrase)
      : [],
  };
}

/** Whether the address ends part-way through the match's region or country, as "Portland, M" does. */
function endsInQualifierPrefix({row, phrase}, words) {
  const remainder = joinSearchKey(words.slice(phrase.end));
  return (
    remainder !== '' &&
    [...listRegionKeys(row), ...listCountryKeys(row.countryCode)].some(
      searchKey => searchKey.startsWith(remainder),
    )
  );
}

function scoreMatch(match, {words, phrases, matches}) {
  const {regionPhrases, countryPhrases, cityPhrases} = findEvidence(match, {
    phrases,
    matches,
  });
  const matchedPhrases = [
    match.phrase,
    ...regionPhrases,
    ...countryPhrases,
    ...cityPhrases,
  ];
  const isMatched = index =>
    matchedPhrases.some(({start, end}) => start <= index && index < end);
  return {
    row: match.row,
    // A country counts for less, so that "Richmond, CA" is in California.
    evidenceScore:
      2 * Math.sign(cityPhrases.length) +
      2 * Math.sign(regionPhrases.length) +
      Math.sign(countryPhrases.length),
    matchedWordCount: words.filter((word, index) => isMatched(index)).length,
    // A word with a digit may be a postcode that the table lacks.
    trailingWordCount: words.filter(
      (word, index) =>
        index >= match.phrase.end && !isMatched(index) && !/\d/.test(word),
    ).length,
    hasQualifierPrefix: endsInQualifierPrefix(match, words),
  };
}

function compareScores(first, second) {
  return (
    second.evidenceScore - first.evidenceScore ||
    first.trailingWordCount - second.trailingWordCount ||
    second.matchedWordCount - first.matchedWordCount ||
    second.hasQualifierPrefix - first.hasQualifierPrefix
  );
}

/**
 * Returns the matches between `rows` and the parsed address that share the best
 * score, in descending order of `row.weight`.
 */
export function rankAddressMatches({words, phrases}, rows) {
  // In an address, LA is the region code and not the alias of Los Angeles.
  const matches = rows
    .filter(row => !(row.isAlias && REGION_CODE_PATTERN.test(row.searchKey)))
    .map(row => ({
      row,
      phrase: phrases.find(phrase => phrase.searchKey === row.searchKey),
    }));
  const scoredMatches = matches
    .map(match => scoreMatch(match, {words, phrases, matches}))
    .sort(compareScores);
  return scoredMatches
    .filter(match => compareScores(match, scoredMatches[0]) === 0)
    .sort((first, second) => second.row.weight - first.row.weight);
}

/** Whether the first of the ranked matches is safe to use without asking. */
export function isUnambiguous([bestMatch, ...otherMatches]) {
  if (!bestMatch) {
    return false;
  }
  // In "Berlin, VT", the unmatched word may name a region that has its own Berlin.
  if (bestMatch.evidenceScore === 0 && bestMatch.trailingWordCount > 0) {
    return false;
  }
  return otherMatches.every(
    ({row}) =>
      isSameArea(row, bestMatch.row) ||
      row.weight * DECISIVE_WEIGHT_RATIO <= bestMatch.row.weight,
  );
}
