import {expect} from 'vitest';

import {assertMatchesContract} from './contract.js';
import {testServer} from './testServer.js';

const LOOPBACK_BINDINGS = {incoming: {socket: {remoteAddress: '127.0.0.1'}}};

/**
 * Sends a request as `user` (anything with a `token`) and returns
 * `{status, headers, body}`. Every JSON response is checked against the contract.
 */
export async function sendRequest(
  method,
  pathname,
  {user, query = {}, body, headers} = {},
) {
  const queryString = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  const response = await testServer.app.request(
    `${pathname}?${queryString}`,
    {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(user && {Authorization: `Bearer ${user.token}`}),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...headers,
      },
    },
    LOOPBACK_BINDINGS,
  );

  const {status} = response;
  if (!response.headers.get('Content-Type')?.includes('json')) {
    return {status, headers: response.headers, body: await response.text()};
  }
  const responseBody = await response.json();
  assertMatchesContract({
    method: method.toLowerCase(),
    pathname,
    status,
    body: responseBody,
  });
  return {status, headers: response.headers, body: responseBody};
}

/** Calls `sendOne(index)` `requestCount` times at once. */
export function sendConcurrently(requestCount, sendOne) {
  return Promise.all(
    Array.from({length: requestCount}, (_, index) => sendOne(index)),
  );
}

/** Returns the number of responses with each status, such as `{201: 3, 409: 197}`. */
export function countStatuses(responses) {
  const countByStatus = {};
  for (const {status} of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}

export async function fetchBody(user, pathname, query) {
  const {body} = await sendRequest('GET', pathname, {user, query});
  return body;
}

/** Returns a list's items, following nextCursor to the last page. */
export async function fetchAllItems(user, pathname, query) {
  const items = [];
  let cursor = query?.cursor;
  do {
    const {status, body} = await sendRequest('GET', pathname, {
      user,
      query: {...query, cursor},
    });
    expect(status).toBe(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export function listIds(records) {
  return records.map(({id}) => id);
}

export async function fetchAllIds(user, pathname, query) {
  return listIds(await fetchAllItems(user, pathname, query));
}
