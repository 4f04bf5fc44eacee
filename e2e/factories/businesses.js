import {createUser} from './users.js';

const DAILY_HOURS = Object.fromEntries(
  [0, 1, 2, 3, 4, 5, 6].map(weekday => [
    weekday,
    [{start: '09:00', end: '17:00'}],
  ]),
);

/** A business at the preview's location, without hours or services. */
export function createBusiness(server, owner) {
  return server.sendRequest('POST', '/businesses', {
    login: owner.login,
    body: {
      name: 'Vale Hair',
      categories: ['hair'],
      address: '160 Grand St, Brooklyn, NY 11249',
      phone: '+17185550199',
      lat: 40.7143,
      lng: -73.9614,
    },
  });
}

export function fetchBusiness(server, {owner, business}) {
  return server.sendRequest('GET', `/businesses/${business.id}`, {
    login: owner.login,
  });
}

export function updateBusiness(server, {owner, business}, changes) {
  return server.sendRequest('PATCH', `/businesses/${business.id}`, {
    login: owner.login,
    body: changes,
  });
}

export function createService(server, {owner, business}, fields) {
  return server.sendRequest('POST', `/businesses/${business.id}/services`, {
    login: owner.login,
    body: {
      name: 'Signature cut',
      durationMin: 60,
      priceCents: 8000,
      depositCents: 0,
      ...fields,
    },
  });
}

export function updateService(server, {owner, service}, changes) {
  return server.sendRequest('PATCH', `/services/${service.id}`, {
    login: owner.login,
    body: changes,
  });
}

/** A new owner's business, open 09:00–17:00 daily, with one 60-minute service. */
export async function createBookableBusiness(
  server,
  {business: businessFields, service: serviceFields} = {},
) {
  const owner = await createUser(server, {
    role: 'pro',
    displayName: 'Rosa Vale',
  });
  const ownership = {owner, business: await createBusiness(server, owner)};
  const service = await createService(server, ownership, serviceFields);
  const business = await updateBusiness(server, ownership, {
    hours: DAILY_HOURS,
    ...businessFields,
  });
  return {owner, business, service};
}

export function completePayoutOnboarding(server, business) {
  return server.sendRequest(
    'POST',
    `/dev/businesses/${business.id}/complete-onboarding`,
  );
}

export async function enablePayouts(server, {owner, business}) {
  await server.sendRequest(
    'POST',
    `/businesses/${business.id}/stripe-onboarding-link`,
    {login: owner.login},
  );
  await completePayoutOnboarding(server, business);
}
