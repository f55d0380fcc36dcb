import { observeVersions } from '@tracker/client';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { VERSION_STATUS_STYLES } from '../versions/version-status.ts';

export function useVersionOptions(projectId: string): Option<string>[] {
  const versions = useLiveQuery(observeVersions, projectId) ?? [];
  return versions.map(({ id, label, status }) => ({
    value: id,
    label,
    isMonospace: true,
    description: VERSION_STATUS_STYLES[status].label,
  }));
}
