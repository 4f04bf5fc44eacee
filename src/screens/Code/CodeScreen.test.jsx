import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {CodeScreen} from './CodeScreen';
import {
  buildErrorResponse,
  mockRoute,
  NETWORK_FAILURE,
} from '../../../test/mockApi';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';

const SESSION = {token: 'token', hasProfile: true};

function renderCodeScreen() {
  return renderScreen(CodeScreen, {params: {identifier: 'maya@example.com'}});
}

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

afterEach(() => jest.useRealTimers());

it('starts the session for a correct code', async () => {
  mockRoute('POST /auth/verify', SESSION);
  const {session} = renderCodeScreen();

  enterCode('123456');

  await waitFor(() =>
    expect(session.startSession.mock.lastCall[0]).toEqual(SESSION),
  );
});

it.each([
  '123 456',
  ' 123-456\n',
  '123456 is your Preen code. It expires in 10 minutes.',
])('reads the code from pasted text %j', async text => {
  const verifyCode = mockRoute('POST /auth/verify', SESSION);
  renderCodeScreen();

  enterCode(text);

  await waitFor(() =>
    expect(verifyCode.mock.lastCall[0].body.code).toBe('123456'),
  );
});

it('clears a wrong code', async () => {
  mockRoute('POST /auth/verify', buildErrorResponse(401, 'invalid_code'));
  renderCodeScreen();

  enterCode('123456');

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('announces a wrong code to screen readers', async () => {
  mockRoute('POST /auth/verify', buildErrorResponse(401, 'invalid_code'));
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderCodeScreen();

  enterCode('123456');
  await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining("That code isn't right"),
  );
});

it('counts down a lock', async () => {
  mockRoute(
    'POST /auth/verify',
    buildErrorResponse(429, 'sign_in_locked', {retryAfterSeconds: 899}),
  );
  renderCodeScreen();

  enterCode('123456');

  expect(
    await screen.findByText(/ask for a new code in 14:\d\d/),
  ).toBeVisible();
});

it('resends the same code on Retry', async () => {
  const verifyCode = mockRoute('POST /auth/verify', NETWORK_FAILURE);
  renderCodeScreen();
  enterCode('123456');

  await pressButton('Retry');

  await waitFor(() =>
    expect(verifyCode.mock.calls.map(([{body}]) => body.code)).toEqual([
      '123456',
      '123456',
    ]),
  );
});

it('offers a new code after 30 seconds', async () => {
  jest.useFakeTimers();
  renderCodeScreen();
  expect(
    screen.getByRole('button', {name: 'Send a new code in 0:30'}),
  ).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});

it('clears a partial code when a new one is sent', async () => {
  jest.useFakeTimers();
  mockRoute('POST /auth/request');
  renderCodeScreen();
  enterCode('123');
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  fireEvent.press(screen.getByRole('button', {name: 'Send a new code'}));
  await screen.findByText('We sent you a new code.');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});
