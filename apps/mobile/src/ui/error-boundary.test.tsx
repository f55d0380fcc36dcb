import { screen } from '@testing-library/react-native';

import { createTestDevice, launchApp } from '../../test/render-app.tsx';
import { findButton, pressButton } from '../../test/user-actions.ts';

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  jest.spyOn(device.services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp(device);
});

afterEach(() => jest.restoreAllMocks());

test('a database that fails to open shows the error screen', async () => {
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('"Restart" starts the app again', async () => {
  await pressButton('Restart');

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
