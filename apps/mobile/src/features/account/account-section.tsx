import { countUnsyncedRecords, eraseStoredFiles, getStoredFileUris } from '@tracker/client';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { formatCount } from '../../ui/format.ts';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';

export function AccountSection(): ReactNode {
  const { store, sessionManager } = useSession();
  const { showAlert, fileStore } = useServices();
  const runWrite = useWriteRunner();

  async function confirmErasure(): Promise<boolean> {
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(store);
    const changesText = formatCount(pendingCount + rejectedCount, 'pending change');
    const filesText = formatCount((await getStoredFileUris(store, fileStore)).size, 'attachment file');
    const isConfirmed = await showAlert({
      title: "Erase this device's data?",
      message: `Only on this device, and lost for good: ${changesText} and ${filesText}.`,
      actions: [{ label: 'Erase', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    return isConfirmed === true;
  }

  async function confirmSignOut(): Promise<void> {
    const choice = await showAlert({
      title: 'Sign out?',
      message: 'Your data stays on this device for your next sign-in, unless you erase it.',
      actions: [
        { label: 'Sign out and erase…', value: 'erase', isDestructive: true },
        { label: 'Sign out', value: 'keep' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === null || (choice === 'erase' && !(await confirmErasure()))) return;
    // The files go first, because the database holds the name of their directory.
    if (choice === 'erase') await eraseStoredFiles(store, fileStore);
    await sessionManager.signOut({ eraseData: choice === 'erase' });
  }

  return (
    <Section title="Account">
      <Button label="Sign out" variant="destructive" onPress={() => runWrite(confirmSignOut)} />
    </Section>
  );
}
