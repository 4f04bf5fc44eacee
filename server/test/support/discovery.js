import {expect} from 'vitest';

import {createTestBusiness, createTestService} from './factories.js';
import {sendRequest} from './requests.js';

/** The coordinate of createTestBusiness. */
export const TEST_ORIGIN = {lat: 40.72, lng: -73.958};

/** A business with one service for each of `serviceColumns`, as `services`. */
export async function createListedBusiness(columns, serviceColumns = [{}]) {
  const business = await createTestBusiness(columns);
  const services = [];
  for (const service of serviceColumns) {
    services.push(await createTestService({business, ...service}));
  }
  return {...business, services};
}

export function requestNearby(pathname, user, query) {
  return sendRequest('GET', pathname, {
    user,
    query: {...TEST_ORIGIN, ...query},
  });
}

/** Follows nextCursor to the end and returns the items of every page. */
export async function listAllNearby(pathname, user, query) {
  const items = [];
  let cursor = query?.cursor;
  do {
    const response = await requestNearby(pathname, user, {...query, cursor});
    expect(response.status).toBe(200);
    items.push(...response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return items;
}

export async function listBusinessNames(user, query) {
  const cards = await listAllNearby('/businesses', user, query);
  return cards.map(card => card.name);
}
