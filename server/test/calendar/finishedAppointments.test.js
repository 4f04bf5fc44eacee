import {beforeEach, describe, expect, it} from 'vitest';

import {buildInstant, postManualBooking} from '../support/bookings.js';
import {fetchTestDateSlots, TEST_DATE} from '../support/businessRequests.js';
import {
  createTestAppointment,
  createTestService,
} from '../support/factories.js';
import {sendRequest} from '../support/requests.js';
import {setClock, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const NOW = buildInstant('14:20', TEST_DATE);

describe.each([
  {status: 'no_show', correction: 'complete'},
  {status: 'completed', correction: 'no-show'},
])(
  'an appointment with status $status before its end',
  ({status, correction}) => {
    let service;
    let appointment;
    beforeEach(async () => {
      service = await createTestService();
      appointment = await createTestAppointment({
        service,
        status,
        start: buildInstant('14:00', TEST_DATE),
      });
      setClock(NOW);
    });

    it('frees its remaining slots', async () => {
      expect(await fetchTestDateSlots(service)).toContain(
        buildInstant('14:30', TEST_DATE),
      );
    });

    it('allows a manual booking in its remaining time', async () => {
      expect((await postManualBooking({service, start: NOW})).status).toBe(201);
    });

    it('can be corrected after its remaining time is booked', async () => {
      await postManualBooking({service, start: NOW});

      const response = await sendRequest(
        'POST',
        `/bookings/${appointment.id}/${correction}`,
        {user: service.business.owner},
      );

      expect(response.status).toBe(200);
    });
  },
);
