import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType });
}

/** expo-sharing sends only files. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
