import { longTextSchema, MAX_LONG_TEXT_LENGTH } from '@tracker/domain';
import * as z from 'zod';

import { useFeature } from '../../data/settings-context.ts';
import { useServices } from '../../ui/services-context.ts';
import { useAttachmentAlerts } from './use-attachment-alerts.ts';

const unlimitedTextSchema = z.string().default('');

/** The schema of an issue's long text. It has no length limit while a longer text can become an attachment. */
export function useAttachableTextSchema(): typeof longTextSchema {
  return useFeature('attachments') ? unlimitedTextSchema : longTextSchema;
}

/**
 * Returns a function for a text that exceeds its field's limit. It offers to attach the text as a file, runs
 * `saveWithAttachment` if the user accepts, and resolves with whether that succeeded.
 */
export function useLongTextOffer(): (
  fieldLabel: string,
  saveWithAttachment: () => Promise<unknown>,
) => Promise<boolean> {
  const { showAlert } = useServices();
  const { runAttachmentWrite } = useAttachmentAlerts();

  return async (fieldLabel, saveWithAttachment) => {
    const isAccepted = await showAlert({
      title: `${fieldLabel} too long`,
      message: `It can hold up to ${MAX_LONG_TEXT_LENGTH.toLocaleString()} characters. You can keep the whole text as a file on this issue instead.`,
      actions: [{ label: 'Attach as a file', value: true }],
      cancelLabel: 'Keep editing',
    });
    return isAccepted === true && runAttachmentWrite(saveWithAttachment);
  };
}
