import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useSyncStatus } from '../sync/use-sync-status.ts';

export function ProjectsEmptyState({ hasArchivedProjects }: { hasArchivedProjects: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const syncStatus = useSyncStatus();
  const isFirstSyncRunning = syncStatus?.isSyncing && syncStatus.lastSyncedAt === null && !syncStatus.failure;
  const action = { label: 'Create a project', onPress: () => navigation.navigate('ProjectEdit', {}) };

  if (isFirstSyncRunning) return <EmptyState icon={CloudDownload} title="Looking for your projects…" />;
  if (hasArchivedProjects)
    return <EmptyState icon={FolderKanban} title="All your projects are archived" action={action} />;

  return (
    <>
      <EmptyState icon={FolderKanban} title="No projects yet — create your first" action={action} />
      <RowGroup>
        <ListRow
          icon={Import}
          title="Import issues"
          subtitle="From GitHub, GitLab, Jira, Linear or a spreadsheet"
          onPress={() => navigation.navigate('IssueImport')}
        />
        <ListRow icon={ArchiveRestore} title="Start from a backup" onPress={() => navigation.navigate('Backup')} />
      </RowGroup>
    </>
  );
}
