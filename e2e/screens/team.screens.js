import {
  BUSINESS_SETTINGS_LINK,
  inviteUser,
  tapControl,
  TEAM_INVITES_LINK,
} from '../support/businessSteps.js';
import {createUser} from '../support/factories.js';
import {LOGINS, test} from '../support/fixtures.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

async function inviteToDemoBusiness(server, user) {
  const owner = {login: LOGINS.owner};
  const {business} = await server.sendRequest('GET', '/me', owner);
  await inviteUser(server, {owner, business, user});
}

test('Team list and member', async ({phone, server, capturer}) => {
  await inviteToDemoBusiness(
    server,
    await createUser(server, {displayName: LONG_NAME}),
  );
  await phone.launchApp({login: LOGINS.owner, link: BUSINESS_SETTINGS_LINK});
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
  await phone.launchApp({
    login: LOGINS.soloProfessional,
    link: BUSINESS_SETTINGS_LINK,
  });
  await phone.tapButton(/^Team/);
  await phone.expectText('Work with others?');
  await capturer.captureScreen('team-solo');

  await phone.tapButton('Invite someone');
  await phone.fillField('Their handle', 'nobody_here');
  await phone.tapButton('Send invite');
  await phone.expectText('Nobody has that handle');
  await capturer.captureScreen('team-invite-invalid');

  await phone.fillField('Their handle', 'Maya');
  await tapControl(phone, 'radio', /Maya Reed/);
  await capturer.captureScreen('team-invite-full');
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
  await phone.findButton('Join the team').waitFor();
  await capturer.captureScreen('team-invites-full');
  await phone.tapButton('Decline');
  await capturer.captureScreen('team-invites-decline-sheet');

  await phone.openLink(BUSINESS_SETTINGS_LINK);
  await phone.expectText('For business owners');
  await capturer.captureScreen('business-settings-forbidden');
});
