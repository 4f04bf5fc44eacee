import {
  createAppointment,
  createBookableBusiness,
  createUser,
} from './factories.js';

export const LONG_NAME =
  'Maximiliana Featherstonehaugh-Cholmondeley of Williamsburgh';

/** The deep link of the business that `login` owns or belongs to. */
export async function getBusinessLink(server, login) {
  const {business} = await server.sendRequest('GET', '/me', {login});
  return `preen://businesses/${business.id}`;
}

/** A new client's appointment at a new business, today at 11:00. */
export async function createUpcomingScenario(server) {
  const {owner, business, service} = await createBookableBusiness(server);
  const client = await createUser(server);
  const appointment = await createAppointment(server, {
    client,
    service,
    start: '2027-01-14T16:00:00.000Z',
  });
  return {owner, business, client, appointment};
}

/** Moves the server's clock to the end of a new appointment, and completes it. */
export async function createCompletedScenario(server) {
  const scenario = await createUpcomingScenario(server);
  await server.setClock(scenario.appointment.end);
  await server.sendRequest(
    'POST',
    `/bookings/${scenario.appointment.id}/complete`,
    {
      login: scenario.owner.login,
    },
  );
  return scenario;
}

export async function launchSettings(phone, login) {
  await phone.launchApp({login, link: 'preen://settings'});
  await phone.expectText(`Signed in as ${login}`);
}
