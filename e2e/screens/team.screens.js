import {inviteUser} from '../factories/teamMembers.js';
import {createUser, fetchUser} from '../factories/users.js';
import {
  BUSINESS_SETTINGS_LINK,
  launchBusinessSettings,
  openTeam,
  TEAM_INVITES_LINK,
} from '../steps/business.js';
import {LOGINS, test} from '../support/fixtures.js';
import {LONG_USER_NAME} from '../support/testData.js';

async function inviteToDemoBusiness(server, user) {
  const owner = await fetchUser(server, LOGINS.owner);
  await inviteUser(server, {owner, business: owner.business}, user);
}

test('Team list and member', async ({phone, server, capturer}) => {
  await inviteToDemoBusiness(
    server,
    await createUser(server, {displayName: LONG_USER_NAME}),
  );
  await launchBusinessSettings(phone, LOGINS.owner);
  await capturer.captureQueryStates('team', {
    pathPattern: /team-members$/,
    openScreen: () => phone.tapButton(/^Team/),
  });
  await phone.expectText('Invited');
  await capturer.captureScreen('team-full');

  await phone.tapButton(/Maximiliana/);
  await phone.expectText('Working hours');
  await capturer.captureScreen('team-member-invited');
  await phone.tapButton('Back');

  await phone.tapButton(/Theo Grant/);
  await phone.findButton('Remove from team').scrollIntoViewIfNeeded();
  await capturer.captureScreen('team-member-hours');
  await phone.tapButton('Remove from team');
  await capturer.captureScreen('team-member-remove-sheet');
  await phone.tapButton('Remove from team');
  await phone.expectText('Theo Grant is off your team list');
  await capturer.captureScreen('team-member-removed');
});

test('Team invite form', async ({phone, capturer}) => {
  await openTeam(phone, LOGINS.soloProfessional);
  await phone.expectText('Work with others?');
  await capturer.captureScreen('team-solo');

  await phone.tapButton('Invite someone');
  await phone.fillField('Their handle', 'nobody_here');
  await phone.tapButton('Send invite');
  await phone.expectText('Nobody has that handle');
  await capturer.captureScreen('team-invite-invalid');

  await phone.fillField('Their handle', 'Maya');
  await phone.selectOptions(/Maya Reed/);
  await capturer.captureScreen('team-invite-full');
  await capturer.captureOfflineScreen('team-invite-offline');
});

test('Team invites', async ({phone, server, capturer}) => {
  const user = await createUser(server, {role: 'pro', handle: 'kim_lee'});
  await capturer.captureQueryStates('team-invites', {
    pathPattern: /team-invites$/,
    openScreen: () =>
      phone.launchApp({login: user.login, link: TEAM_INVITES_LINK}),
  });
  await phone.expectText('No invites yet');
  await capturer.captureScreen('team-invites-empty');

  await inviteToDemoBusiness(server, user);
  await phone.expectButton('Join the team');
  await capturer.captureScreen('team-invites-full');
  await phone.tapButton('Decline');
  await capturer.captureScreen('team-invites-decline-sheet');

  await phone.openLink(BUSINESS_SETTINGS_LINK);
  await phone.expectText('For business owners');
  await capturer.captureScreen('business-settings-forbidden');
});

test("A member's own services and hours", async ({phone, capturer}) => {
  await phone.launchApp({login: LOGINS.teamMember});
  await phone.tapButton('More');
  await capturer.captureQueryStates('team-member', {
    pathPattern: /^\/team-members\//,
    openScreen: () => phone.tapButton('My services and hours'),
  });
  await phone.expectText('Working hours');
  await capturer.captureScreen('team-member-full');

  await phone.tapButton('Leave team');
  await capturer.captureScreen('team-member-leave-sheet');
  await phone.tapSheetButton('Leave team');
  await phone.expectText("You're no longer at");
  await capturer.captureScreen('team-member-left');
});
