import {
  createBookingScenario,
  openBooking,
  selectOptions,
} from '../support/booking.js';
import {
  BUSINESS_SETTINGS_LINK,
  inviteUser,
  pickTime,
  tapControl,
  TEAM_INVITES_LINK,
} from '../support/businessSteps.js';
import {
  addGuestBooking,
  addTeamMember,
  getInstantToday,
} from '../support/calendar.js';
import {createUser} from '../support/factories.js';
import {expect, test} from '../support/fixtures.js';

let scenario;
test.beforeEach(async ({server}) => {
  scenario = await createBookingScenario(server);
});

async function openTeam(phone) {
  await phone.launchApp({
    login: scenario.owner.login,
    link: BUSINESS_SETTINGS_LINK,
  });
  await phone.tapButton(/^Team/);
}

test('an invited user accepts, gets booked and completes the appointment', async ({
  phone,
  secondPhone: memberPhone,
  server,
}) => {
  const member = await createUser(server, {
    displayName: 'Tess Moon',
    handle: 'tess_moon',
  });
  await memberPhone.launchApp({login: member.login, link: TEAM_INVITES_LINK});
  await memberPhone.expectText('@tess_moon');

  await openTeam(phone);
  await phone.tapButton('Invite someone');
  await phone.fillField('Their handle', 'Tess Mo');
  await tapControl(phone, 'radio', /@tess_moon/);
  await phone.tapButton('Send invite');
  await phone.expectText('Invited');
  await memberPhone.tapButton('Join the team');
  await memberPhone.expectText('Welcome to Vale Hair');

  await openBooking(phone, scenario);
  await selectOptions(phone, /Tess/, '2:00 PM');
  await phone.tapButton('Confirm booking');
  await memberPhone.tapButton(/^Kim Lee/);
  await memberPhone.setClock('2027-01-14T14:00:00-05:00');
  await memberPhone.tapButton('Complete');

  await memberPhone.expectText(/^Completed$/);
});

test("a declined invite leaves the owner's open team list", async ({
  phone,
  secondPhone,
  server,
}) => {
  await inviteUser(server, {...scenario, user: scenario.client});
  await openTeam(phone);
  await phone.expectText('Invited');
  await secondPhone.launchApp({
    login: scenario.client.login,
    link: TEAM_INVITES_LINK,
  });

  await secondPhone.tapButton('Decline');
  await secondPhone.tapButton('Decline invite');

  await secondPhone.expectText('No invites yet');
  await phone.expectText('Work with others?');
});

test('an owner withdraws an invite', async ({phone, server}) => {
  await inviteUser(server, {...scenario, user: scenario.client});
  await openTeam(phone);
  await phone.tapButton(/^Kim Lee/);

  await phone.tapButton('Withdraw invite');
  await phone.expectText("They won't be able to accept it.");
  await phone.tapButton('Withdraw invite');

  await phone.expectText('Work with others?');
});

test("the owner's new hours reach a member's open calendar", async ({
  phone,
  server,
}) => {
  const {login} = await addTeamMember(server, scenario, 'Tess Moon');
  await phone.launchApp({login});
  await phone.expectText('No visits');

  await server.sendRequest('PATCH', `/businesses/${scenario.business.id}`, {
    login: scenario.owner.login,
    body: {hours: {}},
  });

  await phone.expectText('Day off');
});

test('removing a member leads to their appointments', async ({
  phone,
  server,
}) => {
  const member = await addTeamMember(server, scenario, 'Tess Moon');
  await addGuestBooking(server, scenario, {
    start: getInstantToday('11:00'),
    staffUserId: member.id,
  });
  await openTeam(phone);
  await phone.tapButton(/^Tess Moon/);

  await phone.tapButton('Remove from team');
  await phone.expectText('Remove Tess Moon?');
  await phone.tapButton('Remove from team');
  await phone.tapButton('Review');

  await expect(phone.findButton(/^Sam/)).toBeVisible();
});

test("a member's own hours narrow their slots", async ({phone, server}) => {
  const {id, login} = await addTeamMember(server, scenario, 'Tess Moon');
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton(/^My services and hours/);

  await tapControl(phone, 'switch', 'Same as the business');
  await pickTime(phone, /^Monday start/, '4:00 PM');
  await phone.tapButton('Save');
  await phone.expectText('Services and hours saved');

  const {days} = await server.sendRequest(
    'GET',
    `/services/${scenario.service.id}/slots`,
    {
      login,
      query: {startDate: '2027-01-18', endDate: '2027-01-18', staffUserId: id},
    },
  );
  expect(days[0].slots).toEqual(['2027-01-18T21:00:00.000Z']);
});
