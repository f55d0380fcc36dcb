import { AttachmentError, type AttachmentErrorCode, type AttachmentFailure } from '@tracker/client';
import { MAX_ATTACHMENT_SIZE_BYTES, MAX_ATTACHMENTS_PER_ISSUE } from '@tracker/domain';

import { getWriteErrorMessage } from '../../ui/error-messages.ts';
import { formatFileSize } from '../../ui/format-file-size.ts';
import { useServices } from '../../ui/services-context.ts';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Record<AttachmentErrorCode, ErrorText> = {
  file_too_large: {
    title: 'File too large',
    message: `A file can be up to ${formatFileSize(MAX_ATTACHMENT_SIZE_BYTES)}.`,
  },
  too_many_files: {
    title: 'Too many files',
    message: `An issue holds up to ${MAX_ATTACHMENTS_PER_ISSUE} files. Delete one to add another.`,
  },
  insufficient_storage: { title: 'Not enough space', message: 'Free up some storage, then try again.' },
  file_unreadable: { title: "Couldn't read the file", message: 'Download it to this device, then try again.' },
};

function getErrorText(error: unknown): ErrorText {
  if (error instanceof AttachmentError) return ERROR_TEXTS[error.code];
  return { title: "Couldn't attach", message: getWriteErrorMessage(error) };
}

/** States each cause once, with the names of its files. */
function summarizeFailures(failures: AttachmentFailure[]): ErrorText | null {
  const groups = new Map<string, ErrorText>();
  for (const { fileName, error } of failures) {
    const { title, message } = getErrorText(error);
    const group = groups.get(message);
    if (group) group.message += `, ${fileName}`;
    else groups.set(message, { title, message: `${message}\nNot attached: ${fileName}` });
  }

  const texts = [...groups.values()];
  if (texts.length <= 1) return texts[0] ?? null;
  return {
    title: `${failures.length} files weren't attached`,
    message: texts.map(({ title, message }) => `${title}. ${message}`).join('\n\n'),
  };
}

interface AttachmentAlerts {
  showFailures(failures: AttachmentFailure[]): void;
  /** Runs a write that adds attachments, tells the user if it failed, and resolves with whether it succeeded. */
  runAttachmentWrite(write: () => Promise<unknown>): Promise<boolean>;
}

export function useAttachmentAlerts(): AttachmentAlerts {
  const { showAlert, playHaptic } = useServices();

  function showError(text: ErrorText): void {
    playHaptic('error');
    void showAlert({ ...text, cancelLabel: 'OK' });
  }

  return {
    showFailures(failures) {
      const summary = summarizeFailures(failures);
      if (summary) showError(summary);
    },
    async runAttachmentWrite(write) {
      try {
        await write();
        return true;
      } catch (error) {
        showError(getErrorText(error));
        return false;
      }
    },
  };
}
