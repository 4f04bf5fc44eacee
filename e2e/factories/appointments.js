import {randomUUID} from 'node:crypto';

export function createAppointment(server, {client, service, ...fields}) {
  return server.sendRequest('POST', '/bookings', {
    login: client.login,
    body: {id: randomUUID(), serviceId: service.id, ...fields},
  });
}

export async function createPaidAppointment(server, fields) {
  const hold = await createAppointment(server, fields);
  await server.sendRequest('POST', `/dev/payments/${hold.paymentId}/confirm`, {
    body: {cardNumber: '4242424242424242'},
  });
  return hold;
}

export function createGuestBooking(server, {owner, service}, fields) {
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

export function createBlock(server, {owner}, fields) {
  return server.sendRequest('POST', '/blocks', {
    login: owner.login,
    body: {staffUserId: owner.id, ...fields},
  });
}

/** Moves the server's clock to the end of `appointment`, and completes it. */
export async function completeAppointment(server, {login}, appointment) {
  await server.setClock(appointment.end);
  await server.sendRequest('POST', `/bookings/${appointment.id}/complete`, {
    login,
  });
}

export function cancelAppointment(server, {login}, {id}) {
  return server.sendRequest('POST', `/bookings/${id}/cancel`, {
    login,
    body: {},
  });
}

export function fetchAppointment(server, {login}, {id}) {
  return server.sendRequest('GET', `/bookings/${id}`, {login});
}

export async function listUpcomingAppointments(server, {login}) {
  return (await server.sendRequest('GET', '/bookings', {login})).items;
}

export function fetchCalendar(server, {owner, business}) {
  return server.sendRequest('GET', `/businesses/${business.id}/calendar`, {
    login: owner.login,
    query: {startDate: '2027-01-11', endDate: '2027-01-17'},
  });
}

export async function fetchRefundedCents(server, {paymentId}) {
  return (await server.sendRequest('GET', `/dev/payments/${paymentId}`))
    .refundedCents;
}
