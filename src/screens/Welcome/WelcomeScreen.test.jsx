import {onlineManager} from '@tanstack/react-query';
import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {WelcomeScreen} from './WelcomeScreen';
import {buildFixture} from '../../../test/fixtures';
import {
  buildFieldErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

async function submitIdentifier(identifier) {
  await userEvent.paste(
    screen.getByLabelText('E-mail or phone number'),
    identifier,
  );
  await pressButton('Send me a code');
}

it("requests a code with the phone's region", async () => {
  const requestCode = mockRoute('POST /auth/request');
  const {navigate} = renderScreen(WelcomeScreen);

  await submitIdentifier(' 718 555 0142 ');
  await waitFor(() => expect(navigate).toHaveBeenCalled());

  expect(requestCode.mock.lastCall[0].body).toEqual({
    identifier: '718 555 0142',
    countryCode: 'US',
  });
});

it('opens Code with the trimmed identifier', async () => {
  mockRoute('POST /auth/request');
  const {navigate} = renderScreen(WelcomeScreen);

  await submitIdentifier(' 718 555 0142 ');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('Code', {identifier: '718 555 0142'}),
  );
});

it("shows the server's field error in the app's words", async () => {
  mockRoute(
    'POST /auth/request',
    buildFieldErrorResponse({identifier: 'invalid_email'}),
  );
  renderScreen(WelcomeScreen);

  await submitIdentifier('maya@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter a full e-mail address/,
  );
});

it('keeps the input when the server is unreachable', async () => {
  mockRoute('POST /auth/request', NETWORK_FAILURE);
  renderScreen(WelcomeScreen);

  await submitIdentifier('maya@example.com');

  expect(await screen.findByText(/We can't reach Preen/)).toBeVisible();
  expect(screen.getByLabelText('E-mail or phone number')).toHaveDisplayValue(
    'maya@example.com',
  );
});

it('disables the button offline', () => {
  onlineManager.setOnline(false);
  renderScreen(WelcomeScreen);

  expect(screen.getByRole('button', {name: 'Send me a code'})).toBeDisabled();
});

it("opens the operator's terms", async () => {
  mockRoute(
    'GET /config',
    buildFixture('PublicConfig', {termsUrl: 'https://preen.example/terms'}),
  );
  const {platform} = renderScreen(WelcomeScreen);

  await userEvent.press(screen.getByRole('link', {name: 'Terms'}));

  await waitFor(() =>
    expect(platform.links.openUrl).toHaveBeenCalledWith(
      'https://preen.example/terms',
    ),
  );
});
