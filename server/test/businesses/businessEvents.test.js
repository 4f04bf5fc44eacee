import {expect, it} from 'vitest';

import {patchBusiness} from '../support/businessRequests.js';
import {createTestService, createTestTeamMember} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

it.each([
  ['a settings update', ({business}) => patchBusiness(business, {hours: {}})],
  [
    'service creation',
    ({business}) =>
      sendRequest('POST', `/businesses/${business.id}/services`, {
        user: business.owner,
        body: {name: 'Trim', durationMin: 30, priceCents: 3000},
      }),
  ],
  [
    'a service update',
    ({id, business}) =>
      sendRequest('PATCH', `/services/${id}`, {
        user: business.owner,
        body: {durationMin: 45},
      }),
  ],
])('emits business:changed to a team member on %s', async (_, sendChange) => {
  const service = await createTestService();
  const {business} = service;
  const socket = await connectSocket(await createTestTeamMember({business}));
  const event = waitForEvent(socket, 'business:changed');

  await sendChange(service);

  expect(await event).toEqual({businessId: business.id});
});
