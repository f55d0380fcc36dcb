import { restoreRecords } from '@tracker/client';
import type { RecordType } from '@tracker/domain';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { showActionToast } from '../../ui/action-toast.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { formatRecordCounts } from '../records/record-names.ts';
import { getRecordTypeLabel } from '../records/record-titles.ts';
import { runWithProgressToast } from './progress-toast.ts';

const UNDO_DURATION_MS = 8000;

/** One id, so that "Undo" always means the last deletion. */
const UNDO_TOAST_ID = 'undo';

export function dismissUndoToast(): void {
  toast.dismiss(UNDO_TOAST_ID);
}

/** Returns a function that restores deleted records, and resolves with whether it did. */
export function useRecordRestorer(): (rootIds: string[]) => Promise<boolean> {
  const store = useStore();
  const runWrite = useWriteRunner();
  return (rootIds) => {
    dismissUndoToast();
    return runWrite(() => runWithProgressToast('Restoring…', () => restoreRecords(store, rootIds)));
  };
}

/** Returns a function that offers Undo for records that were just deleted. */
export function useUndoToast(type: RecordType): (rootIds: string[]) => void {
  const restoreRoots = useRecordRestorer();

  return (rootIds) => {
    const subject =
      rootIds.length === 1 ? getRecordTypeLabel({ type }) : formatRecordCounts({ [type]: rootIds.length });
    showActionToast(`${subject} deleted`, {
      toastId: UNDO_TOAST_ID,
      label: 'Undo',
      onPress: () => restoreRoots(rootIds),
      durationMs: UNDO_DURATION_MS,
    });
  };
}

type UndoableDeletion = (rootIds: string[], runCommand: () => Promise<void>) => Promise<boolean>;

/** Returns a function that runs a delete command, then offers Undo. It resolves with whether it deleted. */
export function useUndoableDeletion(type: RecordType): UndoableDeletion {
  const runWrite = useWriteRunner();
  const showUndoToast = useUndoToast(type);

  return async (rootIds, runCommand) => {
    const isDeleted = await runWrite(() => runWithProgressToast('Deleting…', runCommand));
    if (isDeleted) showUndoToast(rootIds);
    return isDeleted;
  };
}
