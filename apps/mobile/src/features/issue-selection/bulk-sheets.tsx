import { type BulkIssueChanges, type IssueListItem, observeLabels } from '@tracker/client';
import { formatLabels, isSameLabel, normalizeSearchText, parseLabels, type Priority } from '@tracker/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { ControlledOptionSheet, OptionSheet } from '../../ui/option-sheet.tsx';
import { PRIORITY_OPTIONS } from '../issues/issue-styles.ts';
import { useVersionOptions } from '../issues/use-version-options.ts';
import { LABEL_LIMITS_MESSAGE, labelsTextSchema } from '../labels/labels-text-schema.ts';

interface BulkSheetProps {
  issues: IssueListItem[];
  onSelect(changes: BulkIssueChanges): void;
  onClose(): void;
}

export function PrioritySheet({ onSelect, onClose }: BulkSheetProps): ReactNode {
  return (
    <OptionSheet<Priority | undefined>
      title="Set priority"
      options={PRIORITY_OPTIONS}
      selectedValue={undefined}
      onSelect={(priority) => onSelect({ priority })}
      onClose={onClose}
    />
  );
}

/** `issues` must belong to one project. */
export function VersionSheet({ issues, onSelect, onClose }: BulkSheetProps): ReactNode {
  const versionOptions = useVersionOptions(issues[0]?.projectId ?? '');
  return (
    <OptionSheet<string | null | undefined>
      title="Set version"
      options={[{ value: null, label: 'None' }, ...versionOptions]}
      selectedValue={undefined}
      onSelect={(versionId) => onSelect({ versionId })}
      onClose={onClose}
    />
  );
}

export function LabelSheet({ issues, onSelect, onClose }: BulkSheetProps): ReactNode {
  const [text, setText] = useState('');
  const issueIds = issues.map(({ id }) => id);
  const knownLabels = useLiveQuery(observeLabels, null) ?? [];
  const appliedLabels = useLiveQuery(observeLabels, issueIds) ?? [];
  const typedLabels = parseLabels(text);
  const isValid = labelsTextSchema.safeParse(text).success;
  const isNew = typedLabels.length > 0 && !knownLabels.some((label) => isSameLabel(label, text.trim()));

  function matchesText(label: string): boolean {
    return normalizeSearchText(label).includes(normalizeSearchText(text.trim()));
  }

  const additions = [
    ...knownLabels.filter(matchesText).map((label) => [label]),
    ...(isNew && isValid ? [typedLabels] : []),
  ];
  const choices = [
    ...additions.map((addedLabels) => ({
      label: `Add “${formatLabels(addedLabels)}”`,
      icon: Plus,
      changes: { addedLabels },
    })),
    ...appliedLabels
      .filter(matchesText)
      .map((removedLabel) => ({ label: `Remove “${removedLabel}”`, icon: Minus, changes: { removedLabel } })),
  ];

  return (
    <ControlledOptionSheet<string | null>
      title="Set labels"
      options={choices.map(({ label, icon }) => ({ value: label, label, icon }))}
      selectedValue={null}
      search={{ label: 'Find or create a label', value: text, onChange: setText }}
      emptyText={isValid ? 'Type a name to create your first label.' : LABEL_LIMITS_MESSAGE}
      onSelect={(value) => onSelect(choices.find(({ label }) => label === value)?.changes ?? {})}
      onClose={onClose}
    />
  );
}
