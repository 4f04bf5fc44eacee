import {createGuestBooking} from '../factories/appointments.js';
import {updateBusiness} from '../factories/businesses.js';
import {createTeamMember, inviteUser} from '../factories/teamMembers.js';
import {createUser} from '../factories/users.js';
import {openBooking} from '../steps/booking.js';
import {openTeam, pickTime, TEAM_INVITES_LINK} from '../steps/business.js';
import {expect, test} from '../support/fixtures.js';
import {buildInstant, MONDAY, TODAY} from '../support/testData.js';

test('an invited user accepts, gets booked and completes the appointment', async ({
  phone,
  secondPhone: memberPhone,
  server,
  scenario,
}) => {
  const member = await createUser(server, {
    displayName: 'Tess Moon',
    handle: 'tess_moon',
  });
  await memberPhone.launchApp({login: member.login, link: TEAM_INVITES_LINK});
  await memberPhone.expectText('@tess_moon');

  await openTeam(phone, scenario.owner.login);
  await phone.tapButton('Invite someone');
  await phone.fillField('Their handle', 'Tess Mo');
  await phone.selectOptions(/@tess_moon/);
  await phone.tapButton('Send invite');
  await phone.expectText('Invited');
  await memberPhone.tapButton('Join the team');
  await memberPhone.expectText('Welcome to Vale Hair');

  await openBooking(phone, scenario);
  await phone.selectOptions(/Tess/, '2:00 PM');
  await phone.tapButton('Confirm booking');
  await memberPhone.tapButton(/^Kim Lee/);
  await memberPhone.setClock(buildInstant(TODAY, '14:00'));
  await memberPhone.tapButton('Complete');

  await memberPhone.expectText(/^Completed$/);
});

test("a declined invite leaves the owner's open team list", async ({
  phone,
  secondPhone,
  server,
  scenario,
}) => {
  await inviteUser(server, scenario, scenario.client);
  await openTeam(phone, scenario.owner.login);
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

test('an owner withdraws an invite', async ({phone, server, scenario}) => {
  await inviteUser(server, scenario, scenario.client);
  await openTeam(phone, scenario.owner.login);
  await phone.tapButton(/^Kim Lee/);

  await phone.tapButton('Withdraw invite');
  await phone.expectText("They won't be able to accept it.");
  await phone.tapButton('Withdraw invite');

  await phone.expectText('Work with others?');
});

test("the owner's new hours reach a member's open calendar", async ({
  phone,
  server,
  scenario,
}) => {
  const {login} = await createTeamMember(server, scenario, 'Tess Moon');
  await phone.launchApp({login});
  await phone.expectText('No visits');

  await updateBusiness(server, scenario, {hours: {}});

  await phone.expectText('Day off');
});

test('removing a member leads to their appointments', async ({
  phone,
  server,
  scenario,
}) => {
  const member = await createTeamMember(server, scenario, 'Tess Moon');
  await createGuestBooking(server, scenario, {
    start: buildInstant(TODAY, '11:00'),
    staffUserId: member.id,
  });
  await openTeam(phone, scenario.owner.login);
  await phone.tapButton(/^Tess Moon/);

  await phone.tapButton('Remove from team');
  await phone.expectText('Remove Tess Moon?');
  await phone.tapButton('Remove from team');
  await phone.tapButton('Review');

  await phone.expectButton(/^Sam/);
});

test("a member's own hours narrow their slots", async ({
  phone,
  server,
  scenario,
}) => {
  const {id, login} = await createTeamMember(server, scenario, 'Tess Moon');
  await phone.launchApp({login});
  await phone.tapTab('Profile');
  await phone.tapButton(/^My services and hours/);

  await phone.toggleSwitch('Same as the business');
  await pickTime(phone, /^Monday start/, '4:00 PM');
  await phone.tapButton('Save');
  await phone.expectText('Services and hours saved');

  const {days} = await server.sendRequest(
    'GET',
    `/services/${scenario.service.id}/slots`,
    {
      login,
      query: {startDate: MONDAY, endDate: MONDAY, staffUserId: id},
    },
  );
  expect(days[0].slots).toEqual([buildInstant(MONDAY, '16:00')]);
});
