import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { InputScrollView, useContentPadding } from './screen.tsx';
import { LoadingState } from './status-views.tsx';

export interface CellPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface ListScreenProps<Item> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  getKey(item: Item): string;
  renderItem(item: Item, position: CellPosition): ReactElement;
  /** Starts a new group wherever the key changes. `position` is then relative to the group. */
  getGroupKey?(item: Item): string;
  header?: ReactElement;
  footer?: ReactElement;
  /** Keeps a text input in `header` or `footer` above the keyboard. */
  hasInputRow?: boolean;
  emptyState: ReactElement;
  onEndReached?(): void;
  onRefresh?(): Promise<void>;
}

/** A screen that is one virtualized list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  getGroupKey,
  header,
  footer,
  hasInputRow,
  emptyState,
  onEndReached,
  onRefresh,
}: ListScreenProps<Item>): ReactNode {
  const padding = useContentPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function isSameGroup(item: Item, neighborIndex: number): boolean {
    const neighbor = items?.[neighborIndex];
    return neighbor !== undefined && getGroupKey?.(neighbor) === getGroupKey?.(item);
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        renderItem(item, { isFirst: !isSameGroup(item, index - 1), isLast: !isSameGroup(item, index + 1) })
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? emptyState : <LoadingState />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshList}
      // With FlashList's default, a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={hasInputRow ? InputScrollView : undefined}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
    />
  );
}
