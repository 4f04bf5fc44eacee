import {randomUUID} from 'node:crypto';

import {createTestAppointment, createTestService} from './factories.js';
import {fetchAllItems, sendRequest} from './requests.js';
import {runJobs, setClock, testServer} from './testServer.js';
import {createNotifications} from '../../src/features/notifications/createNotifications.js';
import {listPushSessions} from '../../src/realtime/pushTokens.js';

/** Registers a phone in New York for `user`'s session. */
export function registerPushToken(user, fields) {
  return sendRequest('PUT', '/me/push-token', {
    user,
    body: {token: randomUUID(), timezone: 'America/New_York', ...fields},
  });
}

export async function countPushTokens({id}) {
  return (await listPushSessions(testServer.db, {userId: id})).length;
}

/** An appointment on Thursday, March 4 at 14:00 in New York, whose client is notified of `type`. */
export async function createNotifiedAppointment({
  type = 'booked',
  ...columns
} = {}) {
  const service = await createTestService();
  const appointment = await createTestAppointment({
    service,
    start: '2027-03-04T19:00:00Z',
    ...columns,
  });
  await createNotifications(testServer.db, [
    {userId: appointment.clientUserId, type, appointmentId: appointment.id},
  ]);
  return {...appointment, business: service.business};
}

export function runJobsAfter(durationMs) {
  setClock(Date.now() + durationMs);
  return runJobs();
}

export function listActivity(user) {
  return fetchAllItems(user, '/notifications');
}

export function notifyUser(user, fields) {
  return createNotifications(testServer.db, [{userId: user.id, ...fields}]);
}
