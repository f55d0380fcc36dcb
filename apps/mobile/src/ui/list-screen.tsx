import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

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
  /** A new `renderItem` or `getGroupKey` renders every cell, so a list with a search field passes constant ones. */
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

  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => {
      function isSameGroup(neighbor: Item | undefined): boolean {
        return neighbor !== undefined && getGroupKey?.(neighbor) === getGroupKey?.(item);
      }
      return renderItem(item, { isFirst: !isSameGroup(items?.[index - 1]), isLast: !isSameGroup(items?.[index + 1]) });
    },
    [items, renderItem, getGroupKey],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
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
