import type { MarkdownSpan } from '@tracker/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { useColors } from '../../ui/theme.ts';
import { MarkdownSpans } from './markdown-spans.tsx';

/** The first of `rows` is the header. */
export function MarkdownTable({ rows }: { rows: MarkdownSpan[][][] }): ReactNode {
  const colors = useColors();
  return (
    <ScrollView horizontal>
      <View>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { borderColor: colors.separator }]}>
            {cells.map((spans, columnIndex) => (
              <AppText key={columnIndex} variant={rowIndex === 0 ? 'captionStrong' : 'caption'} style={styles.cell}>
                <MarkdownSpans spans={spans} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { width: 128, paddingVertical: 8, paddingEnd: 12 },
});
