import {expect, it} from 'vitest';

import {findNextSlots} from '../../src/features/slots/findNextSlots.js';
import {createTestBlock, createTestService} from '../support/factories.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

setUpTestServer();

it("returns each service's first day with a slot", async () => {
  const [freeService, blockedService] = [
    await createTestService(),
    await createTestService(),
  ];
  await createTestBlock({
    business: blockedService.business,
    start: '2027-03-01T00:00:00Z',
    end: '2027-04-01T20:00:00Z',
  });

  const results = await findNextSlots(testServer.db, [
    {serviceId: freeService.id},
    {serviceId: blockedService.id},
  ]);

  expect(
    results.map(slots => ({count: slots.length, first: slots[0]})),
  ).toEqual([
    {count: 29, first: Date.parse('2027-03-01T14:00:00Z')},
    {count: 1, first: Date.parse('2027-04-01T20:00:00Z')},
  ]);
});
