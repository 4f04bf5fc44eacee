import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {createMarketplace, PAST_DATE} from './createMarketplace.js';
import {importBundledLocalities} from '../../src/features/localities/importBundledLocalities.js';
import {deleteMe} from '../support/accountDeletion.js';
import {fetchCalendar} from '../support/businessRequests.js';
import {findTablesContaining} from '../support/databaseSearch.js';
import {fetchBody} from '../support/requests.js';
import {fetchReviewPage} from '../support/reviews.js';
import {runJobs, setUpTestServer, testServer} from '../support/testServer.js';
import {listLocalFiles} from '../support/uploads.js';

setUpTestServer();
beforeAll(() => importBundledLocalities(testServer.db));

let userByRole;
let business;

beforeEach(async () => {
  ({userByRole, business} = await createMarketplace());
});

async function deleteUser(role) {
  await deleteMe(userByRole[role]);
  await runJobs();
}

describe.each(['client', 'teamMember', 'owner'])('deleting the %s', role => {
  it('leaves no name, handle, identifier, phone number or media key in any table', async () => {
    const {displayName, handle, identifier, phone, mediaKeys} =
      userByRole[role];
    const texts = [displayName, handle, identifier, phone, ...mediaKeys];
    expect(await findTablesContaining(...texts)).toContain('public.messages');

    await deleteUser(role);

    expect(await findTablesContaining(...texts)).toEqual([]);
  });

  it("deletes the user's files and no others", async () => {
    const {mediaKeys} = userByRole[role];
    const files = await listLocalFiles();
    const expectedFiles = files.filter(
      fileName => !mediaKeys.some(key => fileName.includes(key)),
    );
    expect(expectedFiles.length).toBeLessThan(files.length);

    await deleteUser(role);

    expect((await listLocalFiles()).sort()).toEqual(expectedFiles.sort());
  });
});

it.each(['client', 'teamMember'])(
  "keeps the owner's past calendar after deleting the %s",
  async role => {
    const fetchPastAppointments = async () => {
      const {appointments} = await fetchCalendar(business, {date: PAST_DATE});
      return appointments.map(
        ({id, start, end, status, serviceName, priceCents}) => [
          id,
          start,
          end,
          status,
          serviceName,
          priceCents,
        ],
      );
    };
    const expectedAppointments = await fetchPastAppointments();
    expect(expectedAppointments).toHaveLength(2);

    await deleteUser(role);

    expect(await fetchPastAppointments()).toEqual(expectedAppointments);
  },
);

it("keeps a deleted client's review without its author", async () => {
  await deleteUser('client');

  expect((await fetchReviewPage(business)).items).toMatchObject([
    {rating: 4, body: 'A good cut', author: null},
  ]);
});

it("notifies a deleted owner's client of each upcoming appointment", async () => {
  await deleteUser('owner');

  const {items} = await fetchBody(userByRole.client, '/notifications');
  expect(items.filter(({type}) => type === 'cancelled')).toHaveLength(2);
});
