import { createBackup } from '@tracker/client';

import { useStore } from '../../data/session-context.ts';
import { useServices } from '../../ui/services-context.ts';
import type { LongTask } from './use-long-task.tsx';

/** Returns a function that writes a backup and opens the share sheet with it. */
export function useBackupSharing({ runTask }: LongTask): () => Promise<boolean> {
  const store = useStore();
  const { fileStore, shareFile } = useServices();
  return () =>
    runTask({ label: 'Backing up…', failureTitle: "Couldn't back up" }, async (options) =>
      shareFile(await createBackup(store, fileStore, options), 'application/zip'),
    );
}
