import {
  createAppointment,
  createBookableBusiness,
  createUser,
} from './factories.js';

export const DEPOSIT_CENTS = 2000;
export const PAY_LABEL = 'Pay $20 deposit';

/** A New York wall-clock time in January 2027. The default date is the Monday after START_TIME. */
export function buildInstant(time, date = '2027-01-18') {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}

/** A bookable business and a new `client`. With `hasDeposit`, the service takes DEPOSIT_CENTS. */
export async function createBookingScenario(
  server,
  {hasDeposit, ...fields} = {},
) {
  const scenario = await createBookableBusiness(server, fields);
  const {
    owner: {login},
    business,
    service,
  } = scenario;
  if (hasDeposit) {
    await server.sendRequest(
      'POST',
      `/businesses/${business.id}/stripe-onboarding-link`,
      {login},
    );
    await server.sendRequest(
      'POST',
      `/dev/businesses/${business.id}/complete-onboarding`,
    );
    await server.sendRequest('PATCH', `/services/${service.id}`, {
      login,
      body: {depositCents: DEPOSIT_CENTS},
    });
  }
  return {...scenario, client: await createUser(server)};
}

export async function createPaidAppointment(server, fields) {
  const hold = await createAppointment(server, fields);
  await server.sendRequest('POST', `/dev/payments/${hold.paymentId}/confirm`, {
    body: {cardNumber: '4242424242424242'},
  });
  return hold;
}

export function fetchAppointment(server, {login}, {id}) {
  return server.sendRequest('GET', `/bookings/${id}`, {login});
}

export async function listUpcomingAppointments(server, {login}) {
  return (await server.sendRequest('GET', '/bookings', {login})).items;
}

/** Opens Booking from the provider's profile. */
export async function openBooking(phone, {client, business, service}) {
  await phone.launchApp({
    login: client.login,
    link: `preen://businesses/${business.id}`,
  });
  await phone.tapButton(`Book ${service.name}`);
}

export function openBookingDetails(phone, {login}, {id}) {
  return phone.launchApp({login, link: `preen://bookings/${id}`});
}

/** A staff member, date, time, service or test card. */
export function findOption(phone, name) {
  return phone.page.getByRole('radio', {name, exact: true});
}

export async function selectOptions(phone, ...names) {
  for (const name of names) {
    await findOption(phone, name).click();
  }
}

export function tapSheetButton(phone, name) {
  return phone.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

/** @param {'Succeeds' | 'Declines'} cardName */
export async function payWithTestCard(phone, cardName) {
  await selectOptions(phone, cardName);
  await tapSheetButton(phone, PAY_LABEL);
}
