import {
  cancelAppointment,
  completeAppointment,
  createAppointment,
  createGuestBooking,
  createPaidAppointment,
} from './appointments.js';
import {
  createBookableBusiness,
  createService,
  enablePayouts,
  updateService,
} from './businesses.js';
import {createTeamMember, removeTeamMember} from './teamMembers.js';
import {createUser} from './users.js';
import {buildInstant, MONDAY, TODAY} from '../support/testData.js';

export const DEPOSIT_CENTS = 2000;

/** A bookable business and a new `client`. With `hasDeposit`, the service takes DEPOSIT_CENTS. */
export async function createBookingScenario(
  server,
  {hasDeposit, ...fields} = {},
) {
  const scenario = await createBookableBusiness(server, fields);
  if (hasDeposit) {
    await enablePayouts(server, scenario);
    await updateService(server, scenario, {depositCents: DEPOSIT_CENTS});
  }
  return {...scenario, client: await createUser(server)};
}

/** A booking scenario with the client's `appointment`, today at `time`. */
export async function createUpcomingScenario(server, time = '11:00') {
  const scenario = await createBookingScenario(server);
  const appointment = await createAppointment(server, {
    client: scenario.client,
    service: scenario.service,
    start: buildInstant(TODAY, time),
  });
  return {...scenario, appointment};
}

/** A booking scenario whose `appointment` has just been completed. */
export async function createCompletedScenario(server) {
  const scenario = await createUpcomingScenario(server);
  await completeAppointment(server, scenario.owner, scenario.appointment);
  return scenario;
}

/** The client pays a deposit for 15:00 today, then cancels too late for a refund. */
export async function createLateCancellation(server, scenario) {
  await enablePayouts(server, scenario);
  const appointment = await createPaidAppointment(server, {
    client: scenario.client,
    service: await createService(server, scenario, {
      name: 'Color',
      depositCents: DEPOSIT_CENTS,
    }),
    start: buildInstant(TODAY, '15:00'),
  });
  return cancelAppointment(server, scenario.client, appointment);
}

/** A new client takes the slot at `time` on MONDAY. */
export async function bookAsAnotherClient(server, {service}, time) {
  await createAppointment(server, {
    client: await createUser(server),
    service,
    start: buildInstant(MONDAY, time),
  });
}

/** A guest booking for 11:00 today, with a team member who has since been removed. */
export async function createUnassignedAppointment(
  server,
  scenario,
  {staffName = 'Tess Moon', ...fields} = {},
) {
  const member = await createTeamMember(server, scenario, staffName);
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
    staffUserId: member.id,
    ...fields,
  });
  await removeTeamMember(server, scenario, member);
}
