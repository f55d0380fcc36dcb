import { Linking } from 'react-native';

// `canOpenURL` is not asked first, because it answers false for a scheme that the app's manifest does not list.
export function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
