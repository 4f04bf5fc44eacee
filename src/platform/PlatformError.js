/** An expected failure of an adapter. The app maps `code` to its own text. */
export class PlatformError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
