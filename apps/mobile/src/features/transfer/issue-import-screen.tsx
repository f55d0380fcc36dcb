import {
  countUndoableIssues,
  GITHUB_EXPORT_COMMAND,
  type ImportedIssue,
  importIssues,
  type ImportTarget,
  type IssueFile,
  readImportFile,
  readIssueFile,
  undoLastImport,
} from '@tracker/client';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useMemo, useState } from 'react';
import { defer } from 'rxjs';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { useObservable } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { ImportPreview } from './import-preview.tsx';
import { useLongTask } from './use-long-task.tsx';

function LastImportCard({ onOpenProject, onUndo }: { onOpenProject?(): void; onUndo(): void }): ReactNode {
  const store = useStore();
  const issueCount = useObservable(useMemo(() => defer(() => countUndoableIssues(store)), [store]));
  if (!issueCount) return null;
  return (
    <Card>
      <AppText variant="headline">Imported {formatCount(issueCount, 'issue')}</AppText>
      <AppText color="textSecondary">Undoing removes them again, except those you have edited since.</AppText>
      {onOpenProject && <Button label="Open project" variant="primary" onPress={onOpenProject} />}
      <Button label="Undo import" onPress={onUndo} />
    </Card>
  );
}

function GithubInstructions(): ReactNode {
  const { clipboard } = useServices();

  async function copyCommand(): Promise<void> {
    await clipboard.setText(GITHUB_EXPORT_COMMAND);
    toast('Command copied');
  }

  return (
    <Section title="From GitHub">
      <Card>
        <AppText color="textSecondary">Run this in your repository, then choose issues.json.</AppText>
        <AppText variant="caption" isMonospace selectable>
          {GITHUB_EXPORT_COMMAND}
        </AppText>
        <Button label="Copy command" icon={Copy} onPress={copyCommand} />
      </Card>
    </Section>
  );
}

export function IssueImportScreen({ navigation }: ScreenProps<'IssueImport'>): ReactNode {
  const store = useStore();
  const { fileStore, pickFiles, showAlert } = useServices();
  const { progressScreen, runTask } = useLongTask();
  const [picked, setPicked] = useState<{ fileName: string; file: IssueFile } | null>(null);
  const [projectId, setProjectId] = useState<string | null>(null);

  function pickFile(): void {
    void runTask({ label: 'Reading the file…', failureTitle: "Couldn't read this file" }, async (options) => {
      const [file] = await pickFiles({ multiple: false });
      if (!file) return;
      const fileName = file.fileName ?? 'Issues';
      const bytes = await readImportFile(fileStore, file);
      setPicked({ fileName, file: await readIssueFile(bytes, fileName, options) });
    });
  }

  function startImport(target: ImportTarget, issues: ImportedIssue[]): void {
    void runTask({ label: 'Importing…', failureTitle: "Couldn't import everything" }, async (options) => {
      setPicked(null);
      setProjectId(null);
      setProjectId((await importIssues(store, fileStore, target, issues, options)).projectId);
    });
  }

  async function confirmUndo(): Promise<void> {
    const actions = [{ label: 'Remove issues', value: true, isDestructive: true }];
    if (!(await showAlert({ title: 'Undo the last import?', actions, cancelLabel: 'Cancel' }))) return;
    await runTask({ label: 'Undoing…', failureTitle: "Couldn't undo the import" }, async (options) => {
      const { removedCount, editedCount } = await undoLastImport(store, options);
      toast(
        `Removed ${formatCount(removedCount, 'issue')}${editedCount > 0 ? `, kept ${editedCount} you edited` : ''}`,
      );
    });
  }

  const content = picked ? (
    <ImportPreview fileName={picked.fileName} initialFile={picked.file} onImport={startImport} />
  ) : (
    <Screen>
      <LastImportCard
        onOpenProject={projectId ? () => navigation.navigate('ProjectDetail', { projectId }) : undefined}
        onUndo={confirmUndo}
      />
      <Card>
        <AppText>
          Choose GitHub JSON, a CSV export from Jira, Linear or GitLab, or any other CSV or TSV file. You see a preview
          first.
        </AppText>
        <Button label="Choose a file" variant={projectId ? 'secondary' : 'primary'} onPress={pickFile} />
      </Card>
      <GithubInstructions />
    </Screen>
  );
  return (
    <>
      <ScreenHeader title="Import issues" />
      {progressScreen ?? content}
    </>
  );
}
