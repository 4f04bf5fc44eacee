import {randomUUID} from 'node:crypto';

import {tapControl} from './businessSteps.js';
import {createAppointment, createUser} from './factories.js';

/** The instant of "HH:mm" in New York on the day of START_TIME. */
export function getInstantToday(time) {
  return new Date(`2027-01-14T${time}:00-05:00`).toISOString();
}

/** `salon` is the result of createBookableBusiness. */
export async function addTeamMember(server, salon, displayName) {
  const user = await createUser(server, {role: 'pro', displayName});
  const {id: teamMemberId} = await server.sendRequest(
    'POST',
    `/businesses/${salon.business.id}/team-members`,
    {login: salon.owner.login, body: {handle: user.handle}},
  );
  await server.sendRequest('POST', `/team-members/${teamMemberId}/accept`, {
    login: user.login,
  });
  return {...user, teamMemberId};
}

export function addService(server, {owner, business}, fields) {
  return server.sendRequest('POST', `/businesses/${business.id}/services`, {
    login: owner.login,
    body: {priceCents: 8000, depositCents: 0, ...fields},
  });
}

export function addGuestBooking(server, {owner, service}, fields) {
  return server.sendRequest('POST', '/bookings/manual', {
    login: owner.login,
    body: {
      id: randomUUID(),
      serviceId: service.id,
      staffUserId: owner.id,
      guestName: 'Sam',
      ...fields,
    },
  });
}

export function addBlock(server, {owner}, fields) {
  return server.sendRequest('POST', '/blocks', {
    login: owner.login,
    body: {staffUserId: owner.id, ...fields},
  });
}

/** Kim Lee pays a $20 deposit for 15:00 today, then cancels too late for a refund. */
export async function addLateCancellation(server, salon) {
  const businessPath = `/businesses/${salon.business.id}`;
  await server.sendRequest('POST', `${businessPath}/stripe-onboarding-link`, {
    login: salon.owner.login,
  });
  await server.sendRequest('POST', `/dev${businessPath}/complete-onboarding`);
  const client = await createUser(server);
  const {id, paymentId} = await createAppointment(server, {
    client,
    service: await addService(server, salon, {
      name: 'Color',
      durationMin: 60,
      depositCents: 2000,
    }),
    start: getInstantToday('15:00'),
  });
  await server.sendRequest('POST', `/dev/payments/${paymentId}/confirm`, {
    body: {cardNumber: '4242424242424242'},
  });
  return server.sendRequest('POST', `/bookings/${id}/cancel`, {
    login: client.login,
    body: {},
  });
}

export function fetchCalendar(server, {owner, business}) {
  return server.sendRequest('GET', `/businesses/${business.id}/calendar`, {
    login: owner.login,
    query: {startDate: '2027-01-11', endDate: '2027-01-17'},
  });
}

export function tapRadio(phone, name) {
  return tapControl(phone, 'radio', name);
}
