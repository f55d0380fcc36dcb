import { countDrafts, countUnsyncedRecords, getStoredFileUris } from '@tracker/client';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { useSession } from '../../data/session-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { formatServerUrl } from '../sign-in/server-step.tsx';
import { useErasureConfirmation } from './use-erasure-confirmation.ts';

function SignedInRows(): ReactNode {
  const { store, sessionManager } = useSession();
  const { showAlert, fileStore } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useWriteRunner();
  const confirmErasure = useErasureConfirmation(sessionManager);

  async function describeUnsyncedData(): Promise<string> {
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(store);
    const changesText = formatCount(pendingCount + rejectedCount, 'pending change');
    const filesText = formatCount((await getStoredFileUris(store, fileStore)).size, 'attachment file');
    const draftsText = formatCount(await countDrafts(store), 'draft');
    return `Only on this device, and lost for good: ${draftsText}, ${changesText} and ${filesText}.`;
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
    if (choice === 'keep') await sessionManager.signOut({ eraseData: false });
    if (choice === 'erase') await confirmErasure(await describeUnsyncedData());
  }

  async function confirmMigration(): Promise<void> {
    const isConfirmed = await showAlert({
      title: 'Add it to your account?',
      message: "What you wrote without an account joins what's here, and syncs to your other devices.",
      actions: [{ label: 'Add', value: true }],
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await sessionManager.acceptMigration();
  }

  return (
    <RowGroup>
      <ListRow icon={Server} title="Server" subtitle={formatServerUrl(sessionManager.getServerUrl())} />
      <ListRow icon={Smartphone} title="Devices" onPress={() => navigation.navigate('Devices')} />
      {sessionManager.hasLocalData() && (
        <ListRow
          icon={CloudUpload}
          title="Add this device's earlier data"
          subtitle="Written without an account"
          onPress={() => runWrite(confirmMigration)}
        />
      )}
      <ListRow icon={UserX} title="Delete account" onPress={() => navigation.navigate('AccountDeletion')} />
      <Button label="Sign out" variant="destructive" onPress={() => runWrite(confirmSignOut)} />
    </RowGroup>
  );
}

function WithoutAccountRows(): ReactNode {
  const { sessionManager } = useSession();
  const runWrite = useWriteRunner();
  const confirmErasure = useErasureConfirmation(sessionManager);
  return (
    <RowGroup>
      <ListRow
        icon={LogIn}
        title="Sign in to sync"
        subtitle="Your data is only on this device"
        onPress={() => runWrite(() => sessionManager.signOut({ eraseData: false }))}
      />
      <Button
        label="Erase all data"
        variant="destructive"
        onPress={() =>
          confirmErasure('Everything you wrote without an account is lost for good, unless you have a backup.')
        }
      />
    </RowGroup>
  );
}

export function AccountSection(): ReactNode {
  const { syncEngine } = useSession();
  return <Section title="Account">{syncEngine ? <SignedInRows /> : <WithoutAccountRows />}</Section>;
}
