import type { MarkdownBlock, MarkdownListItem } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { useColors } from '../../ui/theme.ts';
import { CodeBlock } from './code-block.tsx';
import { ChecklistItem, ListItem } from './list-items.tsx';
import { MarkdownSpans } from './markdown-spans.tsx';
import { MarkdownTable } from './markdown-table.tsx';
import { PagedText } from './paged-text.tsx';

function getItemLabel([firstBlock]: MarkdownBlock[]): string {
  return firstBlock && 'spans' in firstBlock ? firstBlock.spans.map((span) => span.text).join('') : 'Checklist item';
}

function List({ items, startNumber }: { items: MarkdownListItem[]; startNumber: number | null }): ReactNode {
  return (
    <View>
      {items.map(({ checkbox, blocks }, index) =>
        checkbox ? (
          <ChecklistItem key={index} checkbox={checkbox} label={getItemLabel(blocks)}>
            <MarkdownBlocks blocks={blocks} />
          </ChecklistItem>
        ) : (
          <ListItem key={index} marker={startNumber === null ? '•' : `${startNumber + index}.`}>
            <MarkdownBlocks blocks={blocks} />
          </ListItem>
        ),
      )}
    </View>
  );
}

const Block = memo(function Block({ block }: { block: MarkdownBlock }): ReactNode {
  const colors = useColors();
  switch (block.type) {
    case 'paragraph':
      return <PagedText spans={block.spans} />;
    case 'heading':
      return (
        <AppText role="heading" variant={block.level <= 2 ? 'headline' : 'bodyStrong'} selectable>
          <MarkdownSpans spans={block.spans} />
        </AppText>
      );
    case 'code':
      return <CodeBlock text={block.text} />;
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor: colors.separator }]}>
          <MarkdownBlocks blocks={block.blocks} />
        </View>
      );
    case 'list':
      return <List items={block.items} startNumber={block.startNumber} />;
    case 'table':
      return <MarkdownTable rows={block.rows} />;
    case 'rule':
      return <View style={[styles.rule, { backgroundColor: colors.separator }]} />;
  }
}, isEqual);

export function MarkdownBlocks({ blocks }: { blocks: MarkdownBlock[] }): ReactNode {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  quote: { borderStartWidth: 4, paddingStart: 12 },
  rule: { height: 1, marginVertical: 4 },
});
