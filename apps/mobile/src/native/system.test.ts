import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Linking, Platform } from 'react-native';
import type { Observable } from 'rxjs';

import { isForeground$ } from './app-state.ts';
import { getDeviceName, getServerUrl } from './build-config.ts';
import { clipboard } from './clipboard.ts';
import { isOnline$ } from './connectivity.ts';
import { playHaptic } from './haptics.ts';
import { openUrl } from './links.ts';
import { composeEmail } from './mail-composer.ts';
import { getRandomBytes } from './random-bytes.ts';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn(async () => true) }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

afterEach(() => jest.clearAllMocks());

describe('composeEmail', () => {
  const message = { recipient: 'tester@example.com', subject: 'Crash', body: 'Fixed' };

  test('the composer gets the message', async () => {
    (composeAsync as jest.Mock).mockResolvedValue({ status: 'sent' });

    await composeEmail(message);

    expect(composeAsync).toHaveBeenCalledWith({ recipients: ['tester@example.com'], subject: 'Crash', body: 'Fixed' });
  });

  test('no composer opens without a mail account', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

    expect(await composeEmail(message)).toBe('unavailable');
    expect(composeAsync).not.toHaveBeenCalled();
  });

  const resultsByStatus =
    Platform.OS === 'ios'
      ? { sent: 'sent', saved: 'not_sent', cancelled: 'not_sent', undetermined: 'unknown' }
      : { sent: 'unknown' };

  test.each(Object.entries(resultsByStatus))('the status %s gives the result %s', async (status, expectedResult) => {
    (composeAsync as jest.Mock).mockResolvedValue({ status });

    expect(await composeEmail(message)).toBe(expectedResult);
  });
});

describe('openUrl', () => {
  test('a handled URL resolves with true', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    expect(await openUrl('mailto:tester@example.com')).toBe(true);
  });

  test('a URL without a handler resolves with false', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));

    expect(await openUrl('mailto:tester@example.com')).toBe(false);
  });
});

describe('clipboard', () => {
  test('setText writes the text', async () => {
    await clipboard.setText('tester@example.com');

    expect(setStringAsync).toHaveBeenCalledWith('tester@example.com');
  });

  test('an unreadable clipboard reads as empty', async () => {
    jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('denied'));

    expect(await clipboard.getText()).toBe('');
  });
});

describe.each([
  { name: 'isOnline$', signal$: isOnline$, addListener: addNetworkStateListener as jest.Mock },
  { name: 'isForeground$', signal$: isForeground$, addListener: AppState.addEventListener as jest.Mock },
])('$name', ({ signal$, addListener }) => {
  test('unsubscribing removes the native listener', () => {
    signal$.subscribe().unsubscribe();

    expect(addListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});

function collectEmissions(signal$: Observable<boolean>, addListener: jest.Mock, events: unknown[]) {
  const values: boolean[] = [];
  const subscription = signal$.subscribe((value) => values.push(value));
  const emitEvent = addListener.mock.lastCall.at(-1);
  for (const event of events) emitEvent(event);
  subscription.unsubscribe();
  return values;
}

test('isOnline$ counts a network without internet as online', () => {
  const events = [{ isConnected: false }, { isConnected: true, isInternetReachable: false }];

  expect(collectEmissions(isOnline$, addNetworkStateListener as jest.Mock, events)).toEqual([false, true]);
});

test('isForeground$ counts the inactive state as foreground', () => {
  const events = ['background', 'inactive'];

  expect(collectEmissions(isForeground$, AppState.addEventListener as jest.Mock, events)).toEqual([true, false, true]);
});

describe('playHaptic', () => {
  test.each(['success', 'error'] as const)('%s plays the notification of that type', (haptic) => {
    playHaptic(haptic);

    expect(notificationAsync).toHaveBeenCalledWith(haptic);
  });

  test('the rejection on a device without haptics is handled', () => {
    const rejection = Promise.reject(new Error('unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    jest.mocked(selectionAsync).mockReturnValueOnce(rejection);

    playHaptic('selection');

    expect(catchSpy).toHaveBeenCalled();
  });
});

test('getRandomBytes reads the secure generator', () => {
  expect(getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

describe('build configuration', () => {
  beforeEach(() => {
    delete process.env.EXPO_PUBLIC_SERVER_URL;
    Object.assign(Constants, { expoConfig: { hostUri: 'metro.example.com:8081' }, deviceName: undefined });
  });

  test('EXPO_PUBLIC_SERVER_URL is the server address', () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://sync.example.com';

    expect(getServerUrl()).toBe('https://sync.example.com');
  });

  test("a development build finds the server on Metro's host", () => {
    expect(getServerUrl()).toBe('http://metro.example.com:3000');
  });

  test('a release build without a server address names the variable', () => {
    Object.assign(Constants, { expoConfig: {} });

    expect(getServerUrl).toThrow('EXPO_PUBLIC_SERVER_URL');
  });

  test('a release build refuses a server address without TLS', () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'http://sync.example.com';
    const developmentFlag = jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);

    expect(getServerUrl).toThrow('https://');
    developmentFlag.restore();
  });

  test('a device without a name is called "Phone"', () => {
    expect(getDeviceName()).toBe('Phone');
  });
});
