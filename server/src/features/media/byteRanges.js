const SINGLE_RANGE_PATTERN = /^bytes=(?:(\d+)-(\d*)|-(\d+))$/i;

/**
 * Returns the inclusive `{start, end}` that a Range header selects from a file
 * of `fileSize` bytes; `start > end` means that it is unsatisfiable. Returns null
 * for a malformed or multi-range header, which RFC 9110 lets a server ignore.
 */
export function parseByteRange(header, fileSize) {
  const match = SINGLE_RANGE_PATTERN.exec(header);
  if (!match) {
    return null;
  }
  const [, start, end, suffixLength] = match;
  const lastIndex = fileSize - 1;
  if (suffixLength) {
    return {
      start: Math.max(0, fileSize - Number(suffixLength)),
      end: lastIndex,
    };
  }
  return {
    start: Number(start),
    end: end ? Math.min(Number(end), lastIndex) : lastIndex,
  };
}
