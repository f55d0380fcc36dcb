import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button.tsx';
import { CHIP_RADIUS, useColors } from '../../ui/theme.ts';
import { MarkdownActionsContext } from './markdown-actions.ts';
import { PagedText } from './paged-text.tsx';

// A longer line wraps, because iOS does not draw a text that exceeds the GPU's texture size.
const MAX_LINE_WIDTH = 2400;

export function CodeBlock({ text }: { text: string }): ReactNode {
  const colors = useColors();
  const { onCopyCode } = use(MarkdownActionsContext);
  return (
    <View style={[styles.block, { backgroundColor: colors.background }]}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <PagedText spans={[{ text }]} variant="caption" isMonospace style={styles.text} />
      </ScrollView>
      <IconButton icon={Copy} label="Copy code" color="textSecondary" onPress={() => onCopyCode?.(text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', borderRadius: CHIP_RADIUS },
  content: { alignItems: 'center', paddingVertical: 12, paddingStart: 12 },
  text: { flexShrink: 0, maxWidth: MAX_LINE_WIDTH },
});
