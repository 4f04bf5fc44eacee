import {expect, it} from 'vitest';

import {appointments} from '../../src/db/schema/appointments.js';
import {createNotifiedAppointment} from '../support/notifications.js';
import {fetchAllItems} from '../support/requests.js';
import {setUpTestServer, testServer} from '../support/testServer.js';

const CHANGES = {
  cancellation: {status: 'cancelled'},
  move: {start: new Date('2027-03-04T19:30:00Z')},
  'new note': {note: 'Running late'},
};

setUpTestServer();

it.each([
  ['booked', 'cancellation', 0],
  ['booked', 'move', 0],
  ['booked', 'new note', 1],
  ['rescheduled', 'cancellation', 0],
  ['rescheduled', 'move', 0],
  ['cancelled', 'cancellation', 1],
])(
  'lists a %s push after a %s %i times',
  async (type, changeName, expectedCount) => {
    const {client} = await createNotifiedAppointment({type});

    await testServer.db.update(appointments).set(CHANGES[changeName]);

    expect(
      await fetchAllItems(client, '/notifications/undelivered'),
    ).toHaveLength(expectedCount);
  },
);
