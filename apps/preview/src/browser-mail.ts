import type { EmailMessage } from '@tracker/domain';
import type { ComposeResult } from '@tracker/mobile/services';

import { showAlert } from './browser-ui.tsx';

/** Shows the message and sends nothing. Its buttons give the results of a phone's composer. */
export async function composeEmail({ recipient, subject, body = '' }: EmailMessage): Promise<ComposeResult> {
  const result = await showAlert<ComposeResult>({
    title: 'Mail composer (preview)',
    message: `To: ${recipient}\nSubject: ${subject}\n\n${body}`.trim(),
    actions: [
      { label: 'Send', value: 'sent' },
      { label: 'Simulate an unknown result', value: 'unknown' },
      { label: 'Simulate no mail account', value: 'unavailable' },
    ],
    cancelLabel: 'Cancel',
  });
  return result ?? 'not_sent';
}
