import { screen } from '@testing-library/react-native';
import { HttpError, NetworkError } from '@tracker/client';
import { VALID_CODE } from '@tracker/client/test';

import { launchApp, renderApp } from './render-app.tsx';
import { requestCode, submitCode } from './sign-in-actions.ts';
import { findButton, pressButton, setOnline } from './user-actions.ts';

function createHttpError(status: number, headers = {}) {
  return new HttpError({ status, headers: new Headers(headers), text: '{}' });
}

test.each([
  ["The server can't be reached. Check your connection.", new NetworkError('unreachable')],
  ['Too many attempts. Wait 30 minutes.', createHttpError(429, { 'Retry-After': '1800' })],
  ["The server couldn't send the e-mail.", createHttpError(503)],
  ['The server had a problem.', createHttpError(500)],
])('a failed code request shows "%s"', async (expectedCause, error) => {
  const { server } = await launchApp();
  jest.spyOn(server.authApi, 'requestCode').mockRejectedValue(error);

  await requestCode();

  expect(await screen.findByText("Couldn't sign in — try again")).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

test.each([
  ['000000', 'That code is wrong or has expired.'],
  ['123', 'Enter the 6 digits from the e-mail'],
])('the code %s shows "%s"', async (code, expectedMessage) => {
  await launchApp();
  await requestCode();

  await submitCode(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a code pasted with spaces signs in', async () => {
  await launchApp();
  await requestCode();

  await submitCode(` ${VALID_CODE.slice(0, 3)} ${VALID_CODE.slice(3)}\n`);

  expect(await findButton('New project')).toBeOnTheScreen();
});

test('after "Send a new code" the code is checked against the new challenge', async () => {
  const { server } = await launchApp();
  await requestCode();
  jest.spyOn(server.authApi, 'requestCode').mockResolvedValue({ challengeId: 'second' });
  const verifyCode = jest.spyOn(server.authApi, 'verifyCode');

  await pressButton('Send a new code');
  await submitCode(VALID_CODE);

  await findButton('New project');
  expect(verifyCode).toHaveBeenCalledWith(expect.objectContaining({ challengeId: 'second' }));
});

test('a revoked session returns to Sign-in with an explanation', async () => {
  const device = await renderApp();
  device.server.authApi.revokeSessions();

  await setOnline(device, true);

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});
