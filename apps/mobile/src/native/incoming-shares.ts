import type { IncomingShare, PickedFile } from '@tracker/client';
import { randomUUID } from 'expo-crypto';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';
import { concatMap, filter, merge, type Observable } from 'rxjs';

import { isForeground$ } from './app-state.ts';
import { fileStore } from './file-store.ts';
import { incomingUrls$ } from './links.ts';

const UNREADABLE_SHARE: IncomingShare = { text: '', files: [] };

function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'text' && shareType !== 'url';
}

async function getSharedFiles(payloads: SharePayload[]): Promise<PickedFile[]> {
  if (payloads.length === 0) return [];
  // An iOS share can mix files with a web address, which resolving would request. Its files are copies already.
  if (Platform.OS === 'ios') {
    return payloads.map(({ value, mimeType }) => ({
      uri: value,
      fileName: decodeURIComponent(value.slice(value.lastIndexOf('/') + 1)),
      mimeType: mimeType ?? null,
    }));
  }
  // Android copies each file while resolving, and writes the copy's URI as `file:/path`.
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName, contentMimeType }) =>
    contentUri
      ? { uri: contentUri.replace(/^file:\/+/, 'file:///'), fileName: originalName, mimeType: contentMimeType }
      : [],
  );
}

/** `clearSharedPayloads` deletes expo-sharing's copies, so each one is moved out first. */
async function moveToCache(file: PickedFile): Promise<PickedFile> {
  const uri = `${fileStore.cacheDirectoryUri}/incoming/${randomUUID()}`;
  // After a failure nothing is at `uri`, so attaching reports that file by name and keeps the others.
  await fileStore.moveFile(file.uri, uri).catch(() => {});
  return { ...file, uri };
}

async function takePendingShare(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  // Android reads only after a share, and expo-sharing gives no payload there for a single `text/plain` file.
  if (payloads.length === 0) return Platform.OS === 'android' ? UNREADABLE_SHARE : null;

  try {
    const texts = payloads.filter((payload) => !isFilePayload(payload)).map((payload) => payload.value);
    const files = await getSharedFiles(payloads.filter(isFilePayload));
    const share = { text: texts.join('\n'), files: await Promise.all(files.map(moveToCache)) };
    // expo-sharing reads only `EXTRA_TEXT` of a single `text/plain` intent, and only `EXTRA_STREAM` of any other.
    return Platform.OS === 'android' ? { ...share, mayBePartial: true } : share;
  } finally {
    clearSharedPayloads();
  }
}

const shareUrls$ = incomingUrls$.pipe(filter((url) => url.endsWith('://expo-sharing')));

// The iOS extension stores the share even when the system does not let it open the app.
const triggers$: Observable<unknown> =
  Platform.OS === 'ios' ? merge(shareUrls$, isForeground$.pipe(filter(Boolean))) : shareUrls$;

export const incomingShares$ = triggers$.pipe(
  concatMap(() => takePendingShare().catch(() => UNREADABLE_SHARE)),
  filter((share) => share !== null),
);
