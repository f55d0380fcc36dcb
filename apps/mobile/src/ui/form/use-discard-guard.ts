import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../services-context.ts';
import { useWriteRunner } from '../use-write-runner.ts';

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** Adds the choice "Keep draft". */
  onKeep?(): Promise<void>;
  onDiscard?(): Promise<void> | undefined;
}

const DISCARD_ACTION = { label: 'Discard', value: 'discard', isDestructive: true };
const KEEP_ACTION = { label: 'Keep draft', value: 'keep' };

/** Asks before Cancel, Android Back or the iOS dismiss gesture discards edits. Returns a function that closes without asking. */
export function useDiscardGuard({ hasChanges, onKeep, onDiscard }: DiscardGuardOptions): () => void {
  const navigation = useNavigation();
  const { showAlert } = useServices();
  const runWrite = useWriteRunner();
  const [isFinished, setIsFinished] = useState(false);

  async function confirmClose(): Promise<boolean> {
    const choice = await showAlert({
      title: onKeep ? 'Keep your changes as a draft?' : 'Discard your changes?',
      actions: onKeep ? [DISCARD_ACTION, KEEP_ACTION] : [DISCARD_ACTION],
      cancelLabel: 'Keep editing',
    });
    if (choice === null) return false;
    if (choice === KEEP_ACTION.value && onKeep) return runWrite(onKeep);
    await onDiscard?.();
    return true;
  }

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    if (await confirmClose()) navigation.dispatch(data.action);
  });
  // An effect, so that the guard is off before the screen is removed.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}
