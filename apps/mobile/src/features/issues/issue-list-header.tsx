import type { IssueSort } from '@tracker/client';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactNode } from 'react';

import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import type { Option } from '../../ui/option-sheet.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton } from '../../ui/section.tsx';

const SORT_OPTIONS: Option<IssueSort>[] = [
  { value: 'updated', label: 'Last updated' },
  { value: 'priority', label: 'Priority' },
  { value: 'number', label: 'Number' },
];

interface IssueListHeaderProps {
  /** Precedes the list's own buttons. */
  action: ReactNode;
  sort: IssueSort;
  onChangeSort(sort: IssueSort): void;
  onStartSelection(): void;
  onAddIssue(): void;
}

export const IssueListHeader = memo(function IssueListHeader({
  action,
  sort,
  onChangeSort,
  onStartSelection,
  onAddIssue,
}: IssueListHeaderProps): ReactNode {
  return (
    <ScreenHeader title="Issues">
      {action}
      <IconButton icon={ListChecks} label="Select issues" onPress={onStartSelection} />
      <MenuButton
        icon={ArrowUpDown}
        label="Sort issues"
        items={SORT_OPTIONS.map(({ value, label }) => ({
          label,
          isChecked: value === sort,
          onSelect: () => onChangeSort(value),
        }))}
      />
      <AddButton label="New issue" onPress={onAddIssue} />
    </ScreenHeader>
  );
});
