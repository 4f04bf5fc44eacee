import {createTestBusiness, createTestService} from './factories.js';
import {fetchAllItems, sendRequest} from './requests.js';

/** The coordinate of createTestBusiness. */
const TEST_ORIGIN = {lat: 40.72, lng: -73.958};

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

export function listAllNearby(pathname, user, query) {
  return fetchAllItems(user, pathname, {...TEST_ORIGIN, ...query});
}

export async function listBusinessNames(user, query) {
  const cards = await listAllNearby('/businesses', user, query);
  return cards.map(card => card.name);
}
