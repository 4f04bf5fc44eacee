const MAX_EXCERPT_LENGTH = 120;
const MAX_EXCERPT_LINE_COUNT = 2;

/** Splits `text` into `{segment, user?}`, with `user` on each @handle of one of `users`. */
export function splitMentions(text, users) {
  // The leading \w* keeps an e-mail address in one segment, which matches no user.
  return text.split(/(\w*@\w+)/).map(segment => ({
    segment,
    user: users.find(({handle}) => `@${handle}` === segment.toLowerCase()),
  }));
}

/** The start of `caption`, in whole words if it has any spaces. A short caption is returned unchanged. */
export function getCaptionExcerpt(caption) {
  const firstLines = caption.split('\n', MAX_EXCERPT_LINE_COUNT).join('\n');
  const codePoints = [...firstLines];
  if (codePoints.length <= MAX_EXCERPT_LENGTH) {
    return firstLines.trimEnd();
  }
  return codePoints
    .slice(0, MAX_EXCERPT_LENGTH)
    .join('')
    .replace(/[\s.,]*\s\S*$/, '');
}
