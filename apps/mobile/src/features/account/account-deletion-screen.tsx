import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactNode, useState } from 'react';

import { useRefreshHandler, useSession } from '../../data/session-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useBackupSharing } from '../transfer/use-backup-sharing.ts';
import { useLongTask } from '../transfer/use-long-task.tsx';
import { useRequestRunner } from './use-request-runner.ts';

export function AccountDeletionScreen(): ReactNode {
  const { sessionManager } = useSession();
  const { showAlert } = useServices();
  const refreshRecords = useRefreshHandler();
  const task = useLongTask();
  const shareBackup = useBackupSharing(task);
  const runRequest = useRequestRunner("Couldn't delete your account");
  const [runningStep, setRunningStep] = useState<'sync' | 'deletion' | null>(null);

  async function backUpAccount(): Promise<void> {
    // The backup must hold what other devices have written.
    setRunningStep('sync');
    await refreshRecords();
    setRunningStep(null);
    await shareBackup();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showAlert({
      title: 'Delete your account?',
      message: "Everything in it is erased from the server and from this device. This can't be undone.",
      actions: [{ label: 'Delete', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;

    setRunningStep('deletion');
    await runRequest(() => sessionManager.deleteAccount());
    setRunningStep(null);
  }

  return (
    <>
      <ScreenHeader title="Delete account" />
      {task.progressScreen ?? (
        <Screen>
          <Card>
            <AppText variant="headline">This erases your account for good</AppText>
            <AppText color="textSecondary">
              Your projects, issues and journal are removed from the server and from this device, with the attachment
              files on it.
            </AppText>
            <AppText color="textSecondary">
              Your other devices are signed out, and each can keep or erase its own copy.
            </AppText>
            <AppText color="textSecondary">A backup can be restored later, with or without an account.</AppText>
          </Card>
          <Button
            label="Back up first"
            variant="primary"
            icon={FileArchive}
            isBusy={runningStep === 'sync'}
            isDisabled={runningStep === 'deletion'}
            onPress={backUpAccount}
          />
          <Button
            label="Delete my account"
            variant="destructive"
            isBusy={runningStep === 'deletion'}
            isDisabled={runningStep === 'sync'}
            onPress={confirmDeletion}
          />
        </Screen>
      )}
    </>
  );
}
