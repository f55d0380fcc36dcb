import { screen } from '@testing-library/react-native';

import { createTestDevice, launchApp, renderApp } from './render-app.tsx';
import { requestCode, submitCode } from './sign-in-actions.ts';
import { enterText, findButton, openTab, pressButton, setOnline } from './user-actions.ts';

async function enterServerAddress(address: string) {
  await pressButton('Change server');
  await enterText('Server address', address);
  await pressButton('Use this server');
}

test('every request goes to the entered server', async () => {
  const device = await launchApp();

  await enterServerAddress('own.example.com');
  await requestCode();
  await submitCode();
  await openTab('Settings');
  await setOnline(device, true);

  await screen.findByText('Up to date');
  expect(device.server.requestUrls.filter((url) => !url.startsWith('https://own.example.com/'))).toEqual([]);
});

test.each([
  ['ftp://own.example.com', 'Enter an address like sync.example.com'],
  ['http://own.example.com', 'The address must start with https://'],
  ['own.example.com', /^No answer/],
])('the unreachable address %s shows "%s"', async (address, expectedMessage) => {
  const { server } = await launchApp();
  server.setReachable(false);

  await enterServerAddress(address);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('"Use the default server" replaces an entered address', async () => {
  await launchApp();
  await enterServerAddress('own.example.com');
  await pressButton('Change server, own.example.com');

  await pressButton('Use the default server');

  expect(await findButton('Change server, sync.example.com')).toBeOnTheScreen();
});

test('an older server pauses sync with a message', async () => {
  const device = createTestDevice();
  device.server.schemaVersion--;
  await renderApp(undefined, device);

  await openTab('Settings');
  await setOnline(device, true);

  expect(await screen.findByText(/^Paused until the server is updated/)).toBeOnTheScreen();
});
