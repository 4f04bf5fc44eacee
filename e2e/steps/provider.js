import {fetchUser} from '../factories/users.js';
import {LOGINS} from '../support/fixtures.js';

/** The deep link of the business that LOGINS.owner owns. */
export async function fetchDemoBusinessLink(server) {
  const {business} = await fetchUser(server, LOGINS.owner);
  return `preen://businesses/${business.id}`;
}
