import {
  createIssue,
  createIssueWithTextAttachment,
  updateIssue,
  updateIssueWithTextAttachment,
} from '@tracker/client';
import { type Issue, issueFieldsSchema } from '@tracker/domain';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useServices } from '../../ui/services-context.ts';
import { useLongTextOffer } from '../attachments/use-long-text-offer.ts';

const issueFormSchema = issueFieldsSchema.pick({
  projectId: true,
  title: true,
  kindId: true,
  priority: true,
  versionId: true,
  reporterId: true,
  description: true,
});

const unlimitedDescriptionSchema = issueFormSchema.extend({ description: z.string().default('') });

type IssueFormValues = z.output<typeof issueFormSchema>;

interface IssueSaver {
  /** Accepts a description over the limit while `saveIssue` can offer to attach it. */
  schema: typeof issueFormSchema;
  /** The `onSave` of a `FormScreen`. */
  saveIssue(values: IssueFormValues, changes: Partial<IssueFormValues>): Promise<unknown>;
}

/** `issue` is null for a new issue. */
export function useIssueSaver(issue: Issue | null): IssueSaver {
  const store = useStore();
  const { fileStore } = useServices();
  const hasAttachments = useFeature('attachments');
  const offerAttachment = useLongTextOffer();

  return {
    schema: hasAttachments ? unlimitedDescriptionSchema : issueFormSchema,
    saveIssue(values, changes) {
      if (issueFormSchema.shape.description.safeParse(values.description).success)
        return issue ? updateIssue(store, issue.id, changes) : createIssue(store, values);

      const file = { fileName: 'Description.txt', text: values.description };
      return offerAttachment('Description', () =>
        issue
          ? updateIssueWithTextAttachment(store, fileStore, issue.id, { ...changes, description: undefined }, file)
          : createIssueWithTextAttachment(store, fileStore, { ...values, description: '' }, file),
      );
    },
  };
}
