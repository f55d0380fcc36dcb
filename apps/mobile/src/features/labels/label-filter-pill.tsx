import { observeLabels } from '@tracker/client';
import { removeDuplicateLabels } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { FilterPill } from '../../ui/pill.tsx';

interface LabelFilterPillProps {
  value: string | undefined;
  onChange(label: string | undefined): void;
}

/** Renders nothing until an issue has a label. */
export function LabelFilterPill({ value, onChange }: LabelFilterPillProps): ReactNode {
  const knownLabels = useLiveQuery(observeLabels, null) ?? [];
  // The selected label stays listed after its last issue has lost it.
  const labels = value === undefined ? knownLabels : removeDuplicateLabels([value, ...knownLabels]);
  if (labels.length === 0) return null;

  const options = labels.map((label) => ({ value: label, label }));
  return <FilterPill title="Label" anyLabel="All labels" options={options} value={value} onChange={onChange} />;
}
