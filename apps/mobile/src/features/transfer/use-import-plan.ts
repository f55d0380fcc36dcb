import { convertIssueFile, type ImportPlan, type IssueFile, type ParsedIssues, planIssueImport } from '@tracker/client';
import { useEffect, useState } from 'react';

import { useStore } from '../../data/session-context.ts';

export type ImportPreviewData = ParsedIssues & ImportPlan;

interface PlanState {
  preview?: ImportPreviewData;
  error?: unknown;
}

/** Converts and plans the import whenever the mapping or the project changes. Both results are absent meanwhile. */
export function useImportPlan(file: IssueFile, projectId: string | null): PlanState {
  const store = useStore();
  const [state, setState] = useState<PlanState & { file?: IssueFile; projectId?: string | null }>({});

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };

    async function computePlan(): Promise<PlanState> {
      try {
        const parsedIssues = await convertIssueFile(file, options);
        return {
          preview: { ...parsedIssues, ...(await planIssueImport(store, projectId, parsedIssues.issues, options)) },
        };
      } catch (error) {
        return { error };
      }
    }

    void computePlan().then((result) => {
      if (!controller.signal.aborted) setState({ ...result, file, projectId });
    });
    return () => controller.abort();
  }, [store, file, projectId]);

  return state.file === file && state.projectId === projectId ? state : {};
}
