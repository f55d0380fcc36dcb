import { type IssueListItem, observeIssueList } from '@tracker/client';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { usePagedQuery } from '../../data/use-live-query.ts';
import { useRecord } from '../../data/use-record.ts';
import { FieldButton } from '../../ui/form/field-button.tsx';
import { FieldFrame, type FieldProps } from '../../ui/form/field-frame.tsx';
import { joinDetails } from '../../ui/format.ts';
import { ControlledOptionSheet } from '../../ui/option-sheet.tsx';
import { getKindIcon } from '../issues/issue-styles.ts';
import { useStageNames } from '../stages/stage-styles.ts';

interface IssueSheetProps {
  title: string;
  projectId: string | undefined;
  selectedIssueId: string | null;
  excludedIssueId: string | undefined;
  onSelect(issue: IssueListItem | null): void;
  onClose(): void;
}

function IssueSheet({
  title,
  projectId,
  selectedIssueId,
  excludedIssueId,
  onSelect,
  onClose,
}: IssueSheetProps): ReactNode {
  const getStageName = useStageNames();
  const [searchText, setSearchText] = useState('');
  const { items = [], onEndReached } = usePagedQuery(observeIssueList, { projectId, searchText }, 'updated');
  const issues = items.filter((issue) => issue.id !== excludedIssueId);
  const options = issues.map((issue) => ({
    value: issue.id,
    label: issue.title,
    description: joinDetails(`${issue.projectName ?? ''} #${issue.number}`.trim(), getStageName(issue.stage)),
    icon: getKindIcon(issue.kindId),
  }));

  return (
    <ControlledOptionSheet<string | null>
      title={title}
      options={searchText ? options : [{ value: null, label: 'None' }, ...options]}
      selectedValue={selectedIssueId}
      search={{ value: searchText, onChange: setSearchText }}
      onEndReached={onEndReached}
      onSelect={(issueId) => onSelect(issues.find((issue) => issue.id === issueId) ?? null)}
      onClose={onClose}
    />
  );
}

interface IssuePickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Null offers the issues of every project. */
  projectId: string | null;
  excludedIssueId?: string;
  onChange?(issue: IssueListItem | null): void;
}

/** Edits an optional issue id. The database searches and pages the choices. */
export function IssuePickerField<Values extends FieldValues>({
  control,
  name,
  label,
  projectId,
  excludedIssueId,
  onChange,
}: IssuePickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedIssue = useRecord('issues', field.value);
  const [isOpen, setIsOpen] = useState(false);

  function selectIssue(issue: IssueListItem | null): void {
    field.onChange(issue?.id ?? null);
    onChange?.(issue);
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <FieldButton
        label={label}
        valueText={selectedIssue ? `#${selectedIssue.number} ${selectedIssue.title}` : undefined}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IssueSheet
          title={label}
          projectId={projectId ?? undefined}
          selectedIssueId={field.value}
          excludedIssueId={excludedIssueId}
          onSelect={selectIssue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
