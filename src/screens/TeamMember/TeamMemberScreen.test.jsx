import {randomUUID} from 'node:crypto';

import {screen, userEvent} from '@testing-library/react-native';

import {TeamMemberScreen} from './TeamMemberScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

const INACTIVE_SERVICE_ID = randomUUID();
const TEAM_MEMBER = buildFixture('TeamMember', {
  status: 'active',
  serviceIds: [INACTIVE_SERVICE_ID],
  business: {name: 'Vale Hair', services: [{name: 'Gloss', durationMin: 45}]},
});

function renderOwnMembership() {
  const currentUser = buildFixture('CurrentUser', {id: TEAM_MEMBER.userId});
  mockRoute('GET /me', currentUser);
  mockRoute('GET /team-members/{id}', TEAM_MEMBER);
  renderScreen(TeamMemberScreen, {
    currentUser,
    params: {teamMemberId: TEAM_MEMBER.id},
  });
}

it('keeps inactive services when the active ones change', async () => {
  const updateMember = mockRoute('PATCH /team-members/{id}', TEAM_MEMBER);
  renderOwnMembership();

  await userEvent.press(await screen.findByRole('checkbox', {name: /Gloss/}));
  await userEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('Services and hours saved');
  expect(updateMember.mock.lastCall[0].body).toEqual({
    serviceIds: [INACTIVE_SERVICE_ID, TEAM_MEMBER.business.services[0].id],
    hours: null,
  });
});

it('leaves the team after stating the consequence', async () => {
  const formerMember = {...TEAM_MEMBER, status: 'removed'};
  mockRoute('POST /team-members/{id}/leave', () => {
    mockRoute('GET /team-members/{id}', formerMember);
    return formerMember;
  });
  renderOwnMembership();

  await userEvent.press(await screen.findByLabelText('Leave team'));
  await screen.findByText(/appointments stay with the owner/);
  await userEvent.press(screen.getByLabelText('Leave team'));

  expect(
    await screen.findByText("You're no longer at Vale Hair"),
  ).toBeVisible();
});
