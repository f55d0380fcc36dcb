import {
  addFileAttachments,
  createIssue,
  createIssueWithTextAttachment,
  type IssueChanges,
  type IssuePrefill,
  type NewIssueFields,
  type TextFile,
  updateIssue,
  updateIssueWithTextAttachment,
} from '@tracker/client';
import { type Issue, issueFieldsSchema, longTextSchema, parseLabels } from '@tracker/domain';
import type * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { showActionToast } from '../../ui/action-toast.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useAttachmentAlerts } from '../attachments/use-attachment-alerts.ts';
import { useAttachableTextSchema, useLongTextOffer } from '../attachments/use-long-text-offer.ts';
import { labelsTextSchema } from '../labels/labels-text-schema.ts';
import { openInIssuesTab } from './open-in-issues-tab.ts';

const issueFormSchema = issueFieldsSchema
  .pick({
    projectId: true,
    title: true,
    kindId: true,
    priority: true,
    versionId: true,
    affectedVersionId: true,
    reporterId: true,
    description: true,
  })
  .extend({ labelsText: labelsTextSchema });

export type IssueFormValues = z.output<typeof issueFormSchema>;

interface IssueSaver {
  /** Accepts a description over the limit while `saveIssue` can offer to attach it. */
  schema: typeof issueFormSchema;
  /** The `onSave` of a `FormScreen`. */
  saveIssue(values: IssueFormValues, changes: Partial<IssueFormValues>): Promise<unknown>;
}

/** Returns null for a description within the length limit. */
function createOverflowFile(description = ''): TextFile | null {
  return longTextSchema.safeParse(description).success ? null : { fileName: 'Description.txt', text: description };
}

/** `issue` is null for a new issue, which gets the files of `prefill` as attachments. */
export function useIssueSaver(issue: Issue | null, prefill: IssuePrefill | null): IssueSaver {
  const navigation = useAppNavigation();
  const store = useStore();
  const { fileStore } = useServices();
  const hasAttachments = useFeature('attachments');
  const offerAttachment = useLongTextOffer();
  const { showFailures } = useAttachmentAlerts();

  async function completeCapture(issueId: string): Promise<void> {
    if (!prefill) return;
    if (hasAttachments) showFailures(await addFileAttachments(store, fileStore, issueId, prefill.files));
    // The editor of a share or link closes onto whichever screen was open, which need not list the issue.
    showActionToast('Issue saved', {
      toastId: 'issue-saved',
      label: 'Open issue',
      onPress: () => openInIssuesTab(navigation, issueId),
    });
  }

  async function saveNewIssue(fields: NewIssueFields): Promise<unknown> {
    const file = createOverflowFile(fields.description);
    if (!file) return completeCapture((await createIssue(store, fields)).id);

    return offerAttachment('Description', async () => {
      const { issueId } = await createIssueWithTextAttachment(store, fileStore, { ...fields, description: '' }, file);
      await completeCapture(issueId);
    });
  }

  function saveChanges(issueId: string, changes: IssueChanges): Promise<unknown> {
    const file = createOverflowFile(changes.description);
    if (!file) return updateIssue(store, issueId, changes);

    return offerAttachment('Description', () =>
      updateIssueWithTextAttachment(store, fileStore, issueId, { ...changes, description: undefined }, file),
    );
  }

  return {
    schema: issueFormSchema.extend({ description: useAttachableTextSchema() }),
    saveIssue({ labelsText, ...fields }, { labelsText: changedLabelsText, ...changes }) {
      const labels = parseLabels(labelsText);
      if (!issue) return saveNewIssue({ ...fields, labels });
      return saveChanges(issue.id, changedLabelsText === undefined ? changes : { ...changes, labels });
    },
  };
}
