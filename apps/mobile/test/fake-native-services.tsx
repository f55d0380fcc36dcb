import type { IncomingShare, PickedFile } from '@tracker/client';
import { Image, Platform } from 'react-native';
import { Subject } from 'rxjs';

import type { ComposeResult, MediaThumbnailProps } from '../src/services.ts';

function FakeMediaThumbnail({ uri, mediaType, onError }: MediaThumbnailProps) {
  return <Image testID={`${mediaType}-thumbnail`} source={{ uri }} onError={onError} />;
}

/** By default the user cancels every picker and sends every e-mail, which only iOS can report. */
export function createFakeNativeServices() {
  let clipboardText = '';
  return {
    pickFiles: jest.fn(async (): Promise<PickedFile[]> => []),
    pickMedia: jest.fn(async (): Promise<PickedFile[]> => []),
    viewFile: jest.fn(async () => true),
    composeEmail: jest.fn(async (): Promise<ComposeResult> => (Platform.OS === 'ios' ? 'sent' : 'unknown')),
    openUrl: jest.fn(async () => true),
    shareFile: jest.fn<Promise<void>, [uri: string, mimeType: string]>().mockResolvedValue(),
    shareText: jest.fn<Promise<void>, [text: string]>().mockResolvedValue(),
    incomingShares$: new Subject<IncomingShare>(),
    incomingUrls$: new Subject<string>(),
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text: string) => void (clipboardText = text),
    },
    MediaThumbnail: FakeMediaThumbnail,
  };
}
