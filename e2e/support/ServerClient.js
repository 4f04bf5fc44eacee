import {START_TIME} from './serverProcess.js';

/** Arranges and inspects a test's data through the server's HTTP API. */
export class ServerClient {
  #tokenByIdentifier = new Map();
  #clockOffsetMs = Date.parse(START_TIME) - Date.now();

  constructor(url) {
    this.url = url;
  }

  /** Resolves to the body, and throws for an error status. `login` is an e-mail address or phone number. */
  async sendRequest(method, path, {login, query, body} = {}) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(
      `${this.url}${path}?${new URLSearchParams(query)}`,
      {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(login && {Authorization: `Bearer ${await this.getToken(login)}`}),
          ...(isJson && {'Content-Type': 'application/json'}),
        },
      },
    );
    if (!response.ok) {
      throw new Error(
        `${method} ${path} responded with ${response.status}: ${await response.text()}`,
      );
    }
    return response.status === 204 ? undefined : response.json();
  }

  async getToken(identifier) {
    if (!this.#tokenByIdentifier.has(identifier)) {
      const {token} = await this.sendRequest('POST', '/dev/sessions', {
        body: {identifier},
      });
      this.#tokenByIdentifier.set(identifier, token);
    }
    return this.#tokenByIdentifier.get(identifier);
  }

  async listOutboxEntries(recipient) {
    const {items} = await this.sendRequest('GET', '/dev/outbox', {
      query: {recipient},
    });
    return items;
  }

  async readSignInCode(identifier) {
    const entries = await this.listOutboxEntries(identifier);
    return entries.at(-1).body.match(/\d{6}/)[0];
  }

  /** The server's time, in epoch milliseconds. */
  getTime() {
    return Date.now() + this.#clockOffsetMs;
  }

  /** Moves the server's clock and runs the due jobs. Phone.setClock moves the browser's too. */
  async setClock(now) {
    this.#clockOffsetMs = new Date(now) - Date.now();
    await this.sendRequest('PUT', '/dev/clock', {body: {now: new Date(now)}});
  }
}
