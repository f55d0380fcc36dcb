import type { EmailMessage } from '@tracker/domain';
import { composeAsync, isAvailableAsync, type MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { ComposeResult } from '../services.ts';

const IOS_RESULTS: Record<`${MailComposerStatus}`, ComposeResult> = {
  sent: 'sent',
  saved: 'not_sent',
  cancelled: 'not_sent',
  undetermined: 'unknown',
};

export async function composeEmail({ recipient, subject, body }: EmailMessage): Promise<ComposeResult> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const { status } = await composeAsync({ recipients: [recipient], subject, body });
  // Android reports `sent` even after a cancel.
  return Platform.OS === 'ios' ? IOS_RESULTS[status] : 'unknown';
}
