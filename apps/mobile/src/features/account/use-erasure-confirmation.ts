import type { SessionManager } from '@tracker/client';

import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';

/** Returns a function that asks, with `message` saying what is lost, then signs out and erases the data. */
export function useErasureConfirmation(sessionManager: SessionManager): (message: string) => Promise<void> {
  const { showAlert } = useServices();
  const runWrite = useWriteRunner();
  return async (message) => {
    const isConfirmed = await showAlert({
      title: "Erase this device's data?",
      message,
      actions: [{ label: 'Erase', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await runWrite(() => sessionManager.signOut({ eraseData: true }));
  };
}
