import { Image } from 'expo-image';
import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus, type VideoThumbnail } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { MediaThumbnailProps } from '../services.ts';

const MAX_FRAME_SIZE = { maxWidth: 320, maxHeight: 320 };

/** iOS generates no thumbnail until the player has loaded its source. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve) => {
    const subscription = player.addListener('statusChange', ({ status }) => checkStatus(status));
    checkStatus(player.status);

    function checkStatus(status: VideoPlayerStatus): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      subscription.remove();
      resolve();
    }
  });
}

async function generateFirstFrame(uri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], MAX_FRAME_SIZE);
    if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for ${uri}`);
    return frame;
  } finally {
    player.release();
  }
}

function VideoFrame({ uri, size, onError }: MediaThumbnailProps): ReactNode {
  const [frame, setFrame] = useState<VideoThumbnail | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    generateFirstFrame(uri).then(setFrame, () => reportError());
  }, [uri]);
  return frame && <Image source={frame} contentFit="cover" style={{ width: size, height: size }} />;
}

export function MediaThumbnail(props: MediaThumbnailProps): ReactNode {
  const { uri, mediaType, size, onError } = props;
  if (mediaType === 'video') return <VideoFrame key={uri} {...props} />;
  return (
    // A copy in the disk cache would outlive the attachment.
    <Image
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={uri}
      contentFit="cover"
      onError={onError}
      style={{ width: size, height: size }}
    />
  );
}
