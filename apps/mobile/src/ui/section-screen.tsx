import type { ReactNode } from 'react';

import { RowCell } from './card.tsx';
import type { IconSource } from './icon.tsx';
import { ListScreen } from './list-screen.tsx';
import { ScreenHeader } from './screen-header.tsx';
import { AddButton } from './section.tsx';
import { EmptyState } from './status-views.tsx';

interface SectionScreenProps<Item> {
  title: string;
  /** Undefined while loading. */
  items: Item[] | undefined;
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  onEndReached(): void;
  addAction: { label: string; onPress(): void };
  emptyState: { icon: IconSource; title: string };
}

/** The screen that "See all" of a `SectionPreview` opens: the same rows, virtualized. */
export function SectionScreen<Item>({
  title,
  renderRow,
  addAction,
  emptyState,
  ...listProps
}: SectionScreenProps<Item>): ReactNode {
  return (
    <>
      <ScreenHeader title={title}>
        <AddButton {...addAction} />
      </ScreenHeader>
      <ListScreen
        {...listProps}
        renderItem={(item, position) => <RowCell {...position}>{renderRow(item)}</RowCell>}
        emptyState={<EmptyState {...emptyState} action={addAction} />}
      />
    </>
  );
}
