import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {ProfileSetupScreen} from './ProfileSetupScreen';
import {buildFixture} from '../../../test/fixtures';
import {buildErrorResponse, mockRoute} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const PHOTO = {
  type: 'photo',
  uri: 'file:///avatar.jpg',
  width: 800,
  height: 800,
};

function renderWithName(displayName) {
  const result = renderScreen(ProfileSetupScreen, {
    params: {role: 'pro', nextScreen: 'BusinessSetup'},
    platform: {mediaPicker: {pickMedia: async () => [PHOTO]}},
  });
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  return result;
}

it('suggests a handle from the name', async () => {
  renderWithName("Zoë O'Neil");

  expect(await screen.findByLabelText('Handle')).toHaveDisplayValue(
    'zoe_oneil',
  );
});

it('reports a taken handle while the user types', async () => {
  mockRoute('GET /handles/{handle}', {handle: 'nora', isAvailable: false});
  renderWithName('Nora');

  expect(
    await screen.findByText('That handle is taken. Try another.'),
  ).toBeVisible();
});

it('rejects a short handle at the field', async () => {
  renderWithName('Al');

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 3 to 30 letters, numbers or underscores.',
  );
});

it("continues to the role's next screen", async () => {
  mockRoute('POST /me', buildFixture('CurrentUser'));
  const {session} = renderWithName('Nora Lind');

  await pressButton('Continue');

  await waitFor(() =>
    expect(session.completeOnboarding).toHaveBeenCalledWith('BusinessSetup'),
  );
});

it('uploads the avatar once across a failed and a repeated submission', async () => {
  const uploadMedia = mockRoute('POST /media', {
    items: [buildFixture('Upload', {key: 'avatar-key'})],
  });
  const createProfile = mockRoute(
    'POST /me',
    buildErrorResponse(409, 'handle_taken'),
  );
  renderWithName('Nora Lind');
  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await pressButton('Continue');
  await pressButton('Continue');

  await waitFor(() =>
    expect(createProfile.mock.calls.map(([{body}]) => body.avatarKey)).toEqual([
      'avatar-key',
      'avatar-key',
    ]),
  );
  expect(uploadMedia).toHaveBeenCalledTimes(1);
});
