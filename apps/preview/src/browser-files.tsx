import type { PickedFile } from '@tracker/client';
import type { MediaThumbnailProps } from '@tracker/mobile/services';
import { type ReactNode, useEffect, useState } from 'react';

import { fileStore, getFile, writeBlob } from './file-store.ts';

async function copyToCache(file: File): Promise<PickedFile> {
  const uri = `${fileStore.cacheDirectoryUri}/${crypto.randomUUID()}`;
  await writeBlob(uri, file);
  return { uri, fileName: file.name, mimeType: file.type || null };
}

export async function pickFiles(options: { multiple: boolean; accept?: string }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], copyToCache));
}

export function pickMedia(): Promise<PickedFile[]> {
  return pickFiles({ multiple: true, accept: 'image/*,video/*' });
}

export async function viewFile(uri: string, mimeType: string): Promise<boolean> {
  // A blob URL has the preview's origin, so markup is shown as text rather than run.
  const type = /^text\/|[/+]xml$/.test(mimeType) ? 'text/plain;charset=utf-8' : mimeType;
  return window.open(URL.createObjectURL(new Blob([await getFile(uri)], { type }))) !== null;
}

export function MediaThumbnail({ uri, mediaType, size, onError }: MediaThumbnailProps): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    const urlPromise = getFile(uri).then((file) => URL.createObjectURL(file));
    void urlPromise.then(setObjectUrl);
    return () => void urlPromise.then((url) => URL.revokeObjectURL(url));
  }, [uri]);

  const props = { src: objectUrl, width: size, height: size, style: { objectFit: 'cover' }, onError } as const;
  return mediaType === 'video' ? <video {...props} muted /> : <img {...props} alt="" />;
}
