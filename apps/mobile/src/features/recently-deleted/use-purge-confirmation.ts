import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { runWithProgressToast } from './progress-toast.ts';
import { dismissUndoToast } from './use-undoable-deletion.ts';

/** Returns a function that asks with `title`, then runs a purge command. */
export function usePurgeConfirmation(): (title: string, runCommand: () => Promise<void>) => Promise<void> {
  const { showAlert } = useServices();
  const runWrite = useWriteRunner();

  return async (title, runCommand) => {
    const isConfirmed = await showAlert({
      title,
      message: "The text and files are erased from all your devices. This can't be undone.",
      actions: [{ label: 'Delete permanently', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;

    dismissUndoToast();
    await runWrite(() => runWithProgressToast('Deleting permanently…', runCommand));
  };
}
