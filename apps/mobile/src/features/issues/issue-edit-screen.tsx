import { observeIssueKinds, observeLastUsedProjectId } from '@tracker/client';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { EmptyState, LoadingState } from '../../ui/status-views.tsx';
import { EditorLoader } from '../records/editor-loader.tsx';
import { IssueForm } from './issue-form.tsx';

export function IssueEditScreen({ navigation, route }: ScreenProps<'IssueEdit'>): ReactNode {
  const { issueId, reporterId, versionId = null } = route.params;
  const kinds = useLiveQuery(observeIssueKinds);
  const lastUsedProjectId = useLiveQuery(observeLastUsedProjectId);
  if (kinds === undefined || lastUsedProjectId === undefined) return <LoadingState />;

  return (
    <EditorLoader
      type="issues"
      id={issueId}
      renderForm={(issue) => {
        const projectId = issue?.projectId ?? route.params.projectId ?? lastUsedProjectId;
        if (projectId !== null)
          return (
            <IssueForm
              issue={issue}
              kinds={kinds}
              newIssueDefaults={{ projectId, versionId }}
              selectedReporterId={reporterId}
            />
          );
        return (
          <EmptyState
            icon={FolderKanban}
            title="Every issue belongs to a project"
            action={{ label: 'Create a project', onPress: () => navigation.navigate('ProjectEdit', {}) }}
          />
        );
      }}
    />
  );
}
