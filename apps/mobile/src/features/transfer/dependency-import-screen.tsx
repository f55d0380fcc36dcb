import {
  type DependencyChange,
  getDependencyChanges,
  MANIFEST_FILE_NAMES,
  parseManifest,
  readImportFile,
} from '@tracker/client';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { DependencyChangeList } from './dependency-change-list.tsx';
import { useLongTask } from './use-long-task.tsx';

const READ_WORDING = { label: 'Reading the manifest…', failureTitle: "Couldn't read this manifest" };

export function DependencyImportScreen({ route }: ScreenProps<'DependencyImport'>): ReactNode {
  const { projectId } = route.params;
  const store = useStore();
  const { fileStore, pickFiles, clipboard, showAlert } = useServices();
  const { progressScreen, runTask } = useLongTask();
  const [changes, setChanges] = useState<DependencyChange[] | null>(null);

  async function compareManifest(bytes: Uint8Array, fileName: string): Promise<void> {
    const entries = parseManifest(bytes, fileName);
    if (entries.length > 0) setChanges(await getDependencyChanges(store, projectId, entries));
    else
      void showAlert({
        title: 'No dependencies found',
        message: `Check that this is the whole ${fileName}.`,
        cancelLabel: 'OK',
      });
  }

  function pickManifest(): void {
    void runTask(READ_WORDING, async () => {
      const [file] = await pickFiles({ multiple: false });
      if (file) await compareManifest(await readImportFile(fileStore, file), file.fileName ?? '');
    });
  }

  function pasteManifest(fileName: string): void {
    void runTask(READ_WORDING, async () =>
      compareManifest(new TextEncoder().encode(await clipboard.getText()), fileName),
    );
  }

  if (changes) return <DependencyChangeList projectId={projectId} changes={changes} />;
  return (
    <>
      <ScreenHeader title="Import" />
      {progressScreen ?? (
        <Screen>
          <Card>
            <AppText>Choose a manifest in one of the formats below. You see the changes first.</AppText>
            <Button label="Choose a file" variant="primary" onPress={pickManifest} />
          </Card>
          <Section title="Or paste copied text as">
            <RowGroup>
              {MANIFEST_FILE_NAMES.map((fileName) => (
                <ListRow
                  key={fileName}
                  icon={ClipboardPaste}
                  title={fileName}
                  isMonospace
                  onPress={() => pasteManifest(fileName)}
                />
              ))}
            </RowGroup>
          </Section>
        </Screen>
      )}
    </>
  );
}
