import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 3000;

/** Returns EXPO_PUBLIC_SERVER_URL, or in development the server on the machine that runs Metro. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!__DEV__ && !configuredUrl?.startsWith('https://'))
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL for a release build');
  if (configuredUrl) return configuredUrl;

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('EXPO_PUBLIC_SERVER_URL must be set for a build that runs without Metro');
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export function getDeviceName(): string {
  return (Constants.deviceName ?? 'Phone').slice(0, 100);
}
