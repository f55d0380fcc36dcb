import { changeIssueStage, reopenIssue, setAllowStageSkip } from '@tracker/client';
import { findStageViolation, type Issue, type Stage, type StageChange } from '@tracker/domain';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { showActionToast } from '../../ui/action-toast.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useStageNames } from './stage-styles.ts';

const STAGE_TOAST_ID = 'stage-change';

interface StageActions {
  /** Explains a blocked skip, and asks for the resolution when `stage` is closed. */
  moveToStage(stage: Stage): Promise<void>;
  reopenIssue(): Promise<void>;
}

export function useStageActions(issue: Pick<Issue, 'id' | 'stage'>): StageActions {
  const store = useStore();
  const settings = useSettings();
  const navigation = useAppNavigation();
  const { showAlert, playHaptic } = useServices();
  const runWrite = useWriteRunner();
  const getStageName = useStageNames();

  async function offerStageSkipping(stage: Stage): Promise<boolean> {
    playHaptic('error');
    const isAccepted = await showAlert({
      title: 'Stage skipping is off',
      message: `Issues move one stage at a time, so this one can't go straight from ${getStageName(issue.stage)} to ${getStageName(stage)}.`,
      actions: [{ label: 'Turn on skipping', value: true }],
      cancelLabel: 'Cancel',
    });
    return isAccepted === true && runWrite(() => setAllowStageSkip(store, true));
  }

  function offerNote({ id: stageChangeId, to }: StageChange): void {
    showActionToast(`Now in ${getStageName(to)}`, {
      toastId: STAGE_TOAST_ID,
      label: 'Add a note',
      onPress: () => navigation.push('StageNoteEdit', { stageChangeId }),
    });
  }

  function askForResolution(): void {
    // The toast of the previous move would otherwise name the wrong stage once the issue is closed.
    toast.dismiss(STAGE_TOAST_ID);
    navigation.navigate('IssueClose', { issueId: issue.id });
  }

  async function writeStage(write: () => Promise<StageChange | null>): Promise<void> {
    await runWrite(async () => {
      const stageChange = await write();
      playHaptic('success');
      if (stageChange) offerNote(stageChange);
    });
  }

  return {
    async moveToStage(stage) {
      if (stage === issue.stage) return;
      const transition = { stage, resolution: null };
      const isSkipBlocked = findStageViolation(issue.stage, transition, settings) === 'stage_skip_disabled';
      if (isSkipBlocked && !(await offerStageSkipping(stage))) return;

      if (stage === 'closed') askForResolution();
      else await writeStage(() => changeIssueStage(store, issue.id, transition));
    },
    reopenIssue: () => writeStage(() => reopenIssue(store, issue.id)),
  };
}
