import type { AttachmentListItem } from '@tracker/client';
import FileIcon from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../ui/icon.tsx';
import { useServices } from '../../ui/services-context.ts';
import { CHIP_RADIUS, useColors } from '../../ui/theme.ts';

const THUMBNAIL_SIZE = 44;
const MEDIA_TYPES = ['image', 'video'] as const;

const FILE_ICONS: { pattern: RegExp; icon: IconSource }[] = [
  { pattern: /^image\//, icon: ImageIcon },
  { pattern: /^video\//, icon: Film },
  { pattern: /^audio\//, icon: FileMusic },
  { pattern: /^text\/|json|xml|pdf|rtf|msword/, icon: FileText },
  { pattern: /zip|x-tar|compressed/, icon: FileArchive },
];

/** The picture of an image or a video that is on this device and can be decoded, else an icon for the file's type. */
export function AttachmentThumbnail({ fileUri, mimeType }: AttachmentListItem): ReactNode {
  const colors = useColors();
  const { MediaThumbnail } = useServices();
  // A URI rather than a flag, because FlashList recycles this component for other files.
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const mediaType = MEDIA_TYPES.find((type) => mimeType.startsWith(`${type}/`));
  const hasPicture = mediaType !== undefined && fileUri !== null && fileUri !== undecodableUri;

  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }]}>
      {hasPicture ? (
        <MediaThumbnail
          uri={fileUri}
          mediaType={mediaType}
          size={THUMBNAIL_SIZE}
          onError={() => setUndecodableUri(fileUri)}
        />
      ) : (
        <Icon source={FILE_ICONS.find(({ pattern }) => pattern.test(mimeType))?.icon ?? FileIcon} />
      )}
      {hasPicture && mediaType === 'video' && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon source={Play} color="text" size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CHIP_RADIUS,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', padding: 4, borderRadius: 10 },
});
