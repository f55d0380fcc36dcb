import { observeIssueKinds, observeLastUsedProjectId } from '@tracker/client';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { useDiscardGuard } from '../../ui/form/use-discard-guard.ts';
import { EmptyState, LoadingState } from '../../ui/status-views.tsx';
import { useIssuePrefill } from '../capture/use-issue-prefill.ts';
import { EditorLoader } from '../records/editor-loader.tsx';
import { IssueForm } from './issue-form.tsx';

function MissingProject({ isPrefilled }: { isPrefilled: boolean }): ReactNode {
  const navigation = useAppNavigation();
  useDiscardGuard({ hasChanges: isPrefilled });
  return (
    <EmptyState
      icon={FolderKanban}
      title="Every issue belongs to a project"
      action={{ label: 'Create a project', onPress: () => navigation.navigate('ProjectEdit', {}) }}
    />
  );
}

export function IssueEditScreen({ route }: ScreenProps<'IssueEdit'>): ReactNode {
  const { issueId, captureId, reporterId, versionId = null } = route.params;
  const kinds = useLiveQuery(observeIssueKinds);
  const lastUsedProjectId = useLiveQuery(observeLastUsedProjectId);
  const prefill = useIssuePrefill(captureId);
  if (kinds === undefined || lastUsedProjectId === undefined || prefill === undefined) return <LoadingState />;

  return (
    <EditorLoader
      type="issues"
      id={issueId}
      renderForm={(issue) => {
        const projectId = issue?.projectId ?? route.params.projectId ?? prefill?.projectId ?? lastUsedProjectId;
        if (projectId === null) return <MissingProject isPrefilled={prefill !== null} />;
        return (
          <IssueForm
            issue={issue}
            kinds={kinds}
            newIssueDefaults={{ projectId, versionId }}
            prefill={prefill}
            selectedReporterId={reporterId}
          />
        );
      }}
    />
  );
}
