import {
  exportIssuesCsv,
  exportJournalMarkdown,
  moveToRestoreDirectory,
  observeProjects,
  restoreBackup,
} from '@tracker/client';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshHandler, useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { RowCell, RowGroup } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useBackupSharing } from './use-backup-sharing.ts';
import { useLongTask } from './use-long-task.tsx';

const EXPORT_WORDING = { label: 'Exporting…', failureTitle: "Couldn't export" };

export function BackupScreen(): ReactNode {
  const store = useStore();
  const { fileStore, pickFiles, shareFile, showAlert } = useServices();
  const refreshRecords = useRefreshHandler();
  const hasJournal = useFeature('journal');
  const projects = useLiveQuery(observeProjects);
  const task = useLongTask();
  const shareBackup = useBackupSharing(task);

  async function restorePickedBackup(): Promise<void> {
    await task.runTask({ label: 'Restoring…', failureTitle: "Couldn't restore" }, async (options) => {
      const [file] = await pickFiles({ multiple: false });
      if (!file) return;
      const archiveUri = await moveToRestoreDirectory(fileStore, file.uri);
      // The restore must know what other devices have deleted permanently.
      await refreshRecords();
      const { recordCount, fileCount } = await restoreBackup(store, fileStore, archiveUri, options);
      const message =
        recordCount + fileCount === 0
          ? 'Everything in it was already here.'
          : `Brought back ${formatCount(recordCount, 'item')} and ${formatCount(fileCount, 'file')}.`;
      void showAlert({ title: 'Backup restored', message, cancelLabel: 'OK' });
    });
  }

  function shareJournal(): void {
    void task.runTask(EXPORT_WORDING, async (options) =>
      shareFile(await exportJournalMarkdown(store, fileStore, options), 'text/markdown'),
    );
  }

  function shareIssues(projectId: string): void {
    void task.runTask(EXPORT_WORDING, async (options) =>
      shareFile(await exportIssuesCsv(store, fileStore, projectId, options), 'text/csv'),
    );
  }

  return (
    <>
      <ScreenHeader title="Backup and export" />
      {task.progressScreen ?? (
        <ListScreen
          items={projects}
          getKey={(project) => project.id}
          renderItem={(project, position) => (
            <RowCell {...position}>
              <ListRow icon={FileSpreadsheet} title={project.name} onPress={() => shareIssues(project.id)} />
            </RowCell>
          )}
          header={
            <View style={styles.header}>
              <RowGroup>
                <ListRow
                  icon={FileArchive}
                  title="Back up everything"
                  subtitle="One ZIP file, with the attachments on this device"
                  onPress={shareBackup}
                />
                <ListRow
                  icon={ArchiveRestore}
                  title="Restore a backup"
                  subtitle="Brings back what is missing and keeps newer edits"
                  onPress={restorePickedBackup}
                />
              </RowGroup>
              {hasJournal && (
                <Section title="Export as Markdown">
                  <RowGroup>
                    <ListRow icon={NotebookPen} title="Journal" onPress={shareJournal} />
                  </RowGroup>
                </Section>
              )}
              <Section title="Export issues as CSV" />
            </View>
          }
          emptyState={<EmptySection text="Your projects will be listed here." />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
