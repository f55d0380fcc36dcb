import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';
import { Button } from './button.tsx';
import { Card, RowGroup } from './card.tsx';
import { IconButton } from './icon-button.tsx';
import { TOUCH_TARGET_SIZE } from './theme.ts';

const PREVIEW_ROW_COUNT = 5;

/** The query limit for `SectionPreview`. The extra row tells it that there are more. */
export const PREVIEW_LIMIT = PREVIEW_ROW_COUNT + 1;

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return <IconButton icon={Plus} label={label} onPress={onPress} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <View style={styles.actions}>{action}</View>
      </View>
      {children}
    </View>
  );
}

export function EmptySection({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}

interface SectionPreviewProps<Item> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  /** Returns a keyed row. */
  renderRow(item: Item): ReactNode;
  emptyText: string;
  seeAllLabel: string;
  onSeeAll(): void;
}

/** The first few rows of a list on a detail screen, with "See all" when there are more. */
export function SectionPreview<Item>({
  items,
  renderRow,
  emptyText,
  seeAllLabel,
  onSeeAll,
}: SectionPreviewProps<Item>): ReactNode {
  if (!items) return null;
  if (items.length === 0) return <EmptySection text={emptyText} />;
  return (
    <RowGroup>
      {items.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
      {items.length > PREVIEW_ROW_COUNT && (
        <Button label="See all" accessibilityLabel={seeAllLabel} variant="plain" onPress={onSeeAll} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -4,
    paddingStart: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
