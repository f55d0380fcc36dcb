import { observeProjects } from '@tracker/client';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';

/** The unarchived projects, and the selected one even if it is archived. */
export function useProjectOptions(selectedProjectId?: string | null): Option<string>[] {
  const projects = useLiveQuery(observeProjects) ?? [];
  return projects
    .filter((project) => !project.archived || project.id === selectedProjectId)
    .map((project) => ({ value: project.id, label: project.name }));
}
