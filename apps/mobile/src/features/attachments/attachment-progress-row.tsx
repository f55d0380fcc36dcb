import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useColors } from '../../ui/theme.ts';
import type { AttachmentProgress } from './use-attachment-sources.ts';

export function AttachmentProgressRow({ text, onCancel }: AttachmentProgress): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <AppText aria-live="polite" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <Button label="Cancel" accessibilityLabel="Cancel adding files" variant="plain" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingEnd: 4, marginBottom: 8 },
  text: { flex: 1 },
});
