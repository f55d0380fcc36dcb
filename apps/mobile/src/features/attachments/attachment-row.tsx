import { type AttachmentListItem, deleteAttachment } from '@tracker/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionableRow } from '../../ui/actionable-row.tsx';
import { AppText } from '../../ui/app-text.tsx';
import { joinDetails } from '../../ui/format.ts';
import { formatFileSize } from '../../ui/format-file-size.ts';
import { useServices } from '../../ui/services-context.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { AttachmentThumbnail } from './attachment-thumbnail.tsx';

const REMOTE_FILE_TEXT = 'Stored on another device';

export function AttachmentRow({ attachment }: { attachment: AttachmentListItem }): ReactNode {
  const { id, fileName, mimeType, sizeBytes, fileUri } = attachment;
  const { viewFile, showAlert } = useServices();
  const getDeletion = useRecordDeletion('attachments', deleteAttachment);
  const subtitle = joinDetails(formatFileSize(sizeBytes), fileUri === null && REMOTE_FILE_TEXT);

  function showNotice(title: string, message: string): void {
    void showAlert({ title, message, cancelLabel: 'OK' });
  }

  async function openFile(): Promise<void> {
    if (fileUri === null)
      return showNotice(REMOTE_FILE_TEXT, 'Files stay on the device where they were added. Open it there.');
    try {
      const isOpened = await viewFile(fileUri, mimeType);
      if (!isOpened) showNotice("Couldn't open this file", 'No app on this device can show this kind of file.');
    } catch {
      showNotice("Couldn't open this file", 'Please try again.');
    }
  }

  return (
    <ActionableRow
      label={`${fileName}, ${subtitle}`}
      actions={[getDeletion(id, fileName).action]}
      onPress={openFile}
      style={styles.row}
    >
      <AttachmentThumbnail {...attachment} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </ActionableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 8 },
  texts: { flex: 1 },
});
