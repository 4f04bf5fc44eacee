import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {UserProfileScreen} from './UserProfileScreen';
import {buildFixture} from '../../../test/fixtures';
import {mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';

const PROFESSIONAL = buildFixture('User', {
  displayName: 'Nora Lind',
  role: 'pro',
  business: {},
});
const TEAM_MEMBER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const params = {userId: PROFESSIONAL.id};

it('requests the grid without waiting for the user', async () => {
  const listPosts = mockRoute(
    'GET /users/{id}/posts',
    () => new Promise(() => {}),
  );

  renderScreen(UserProfileScreen, {params});

  await waitFor(() => expect(listPosts).toHaveBeenCalled());
});

it('opens Booking with the professional as staff', async () => {
  mockRoute('GET /users/{id}', PROFESSIONAL);
  const {navigate} = renderScreen(UserProfileScreen, {params});

  await userEvent.press(await screen.findByLabelText('Book with Nora'));

  expect(navigate).toHaveBeenCalledWith('Booking', {
    businessId: PROFESSIONAL.business.id,
    staffUserId: PROFESSIONAL.id,
  });
});

it('replaces the actions with Unblock for a blocked user', async () => {
  mockRoute('GET /users/{id}', {...PROFESSIONAL, isBlocked: true});

  renderScreen(UserProfileScreen, {params});

  expect(await screen.findByLabelText('Unblock')).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['Business settings', {isOwner: true}, 'BusinessSettings', undefined],
  [
    'My services and hours',
    {isOwner: false},
    'TeamMember',
    {teamMemberId: TEAM_MEMBER_ID},
  ],
  ['Set up business', null, 'BusinessSetup', undefined],
])(
  "offers %s on a professional's own profile",
  async (label, business, expectedScreen, expectedParams) => {
    const currentUser = buildFixture('CurrentUser', {
      id: params.userId,
      role: 'pro',
      business,
      teamMemberId: TEAM_MEMBER_ID,
    });
    const {navigate} = renderScreen(UserProfileScreen, {params, currentUser});

    await userEvent.press(await screen.findByLabelText(label));

    expect(navigate).toHaveBeenCalledWith(expectedScreen, expectedParams);
  },
);
