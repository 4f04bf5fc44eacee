const WORD_BY_ABBREVIATION = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text) {
  return (
    text
      .normalize('NFKD')
      .replace(/[\p{M}'‘’ʻ]/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The last word is not expanded, because "st" may be a prefix of Stockholm. */
export function joinSearchKey(words) {
  return words
    .map((word, index) =>
      index < words.length - 1
        ? (WORD_BY_ABBREVIATION.get(word) ?? word)
        : word,
    )
    .join('');
}

/** "St. Louis" and "saint-louis" both give "saintlouis". */
export function buildSearchKey(text) {
  return joinSearchKey(splitWords(text));
}
