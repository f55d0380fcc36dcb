import { checkIssueKindDeletion, deleteIssueKind } from '@tracker/client';

import { useStore } from '../../data/session-context.ts';
import { VIOLATION_MESSAGES } from '../../ui/error-messages.ts';
import { useServices } from '../../ui/services-context.ts';
import { type RecordDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';

/** `useRecordDeletion` for issue kinds. A kind that cannot be deleted gets the reason in place of the confirmation. */
export function useIssueKindDeletion(): (kindId: string, name: string) => RecordDeletion {
  const store = useStore();
  const { showAlert, playHaptic } = useServices();
  const getDeletion = useRecordDeletion('issue_kinds', deleteIssueKind);

  return (kindId, name) => {
    const deletion = getDeletion(kindId, name);

    async function deleteUnlessBlocked(): Promise<boolean> {
      const violation = await checkIssueKindDeletion(store, kindId);
      if (!violation) return deletion.onDelete();

      playHaptic('error');
      await showAlert({ title: `Can't delete “${name}”`, message: VIOLATION_MESSAGES[violation], cancelLabel: 'OK' });
      return false;
    }

    return {
      ...deletion,
      onDelete: deleteUnlessBlocked,
      action: { ...deletion.action, onSelect: deleteUnlessBlocked },
    };
  };
}
