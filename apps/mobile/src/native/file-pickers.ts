import type { PickedFile } from '@tracker/client';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, fileName: name ?? null, mimeType: mimeType ?? null }));
}

/** The system's photo picker runs outside the app, so it needs no permission. */
export async function pickMedia(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // A lower quality recompresses screenshots and drops a GIF's animation.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? null,
    mimeType: mimeType ?? null,
  }));
}
