import {randomUUID} from 'node:crypto';

const DAILY_HOURS = Object.fromEntries(
  [0, 1, 2, 3, 4, 5, 6].map(weekday => [
    weekday,
    [{start: '09:00', end: '17:00'}],
  ]),
);

/** A new user, with the `login` that signs them in. */
export async function createUser(
  server,
  {
    role = 'client',
    displayName = 'Kim Lee',
    handle = `user_${randomUUID().slice(0, 8)}`,
  } = {},
) {
  const login = `${handle}@example.com`;
  const user = await server.sendRequest('POST', '/me', {
    login,
    body: {role, displayName, handle},
  });
  return {...user, login};
}

/** A business at the preview's location, open 09:00–17:00 daily, with one 60-minute service. */
export async function createBookableBusiness(
  server,
  {business: businessFields, service: serviceFields} = {},
) {
  const owner = await createUser(server, {
    role: 'pro',
    displayName: 'Rosa Vale',
  });
  const {login} = owner;
  const {id} = await server.sendRequest('POST', '/businesses', {
    login,
    body: {
      name: 'Vale Hair',
      categories: ['hair'],
      address: '160 Grand St, Brooklyn, NY 11249',
      phone: '+17185550199',
      lat: 40.7143,
      lng: -73.9614,
    },
  });
  const service = await server.sendRequest(
    'POST',
    `/businesses/${id}/services`,
    {
      login,
      body: {
        name: 'Signature cut',
        durationMin: 60,
        priceCents: 8000,
        depositCents: 0,
        ...serviceFields,
      },
    },
  );
  const business = await server.sendRequest('PATCH', `/businesses/${id}`, {
    login,
    body: {hours: DAILY_HOURS, ...businessFields},
  });
  return {owner, business, service};
}

export function createAppointment(server, {client, service, ...fields}) {
  return server.sendRequest('POST', '/bookings', {
    login: client.login,
    body: {id: randomUUID(), serviceId: service.id, ...fields},
  });
}
