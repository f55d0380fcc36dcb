import { logEmail } from '@tracker/client';
import { type EmailMessage, formatMailtoUrl } from '@tracker/domain';
import { useRef } from 'react';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import type { ComposeResult, Services } from '../../services.ts';
import { useServices } from '../../ui/services-context.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';

export interface ReporterEmail extends EmailMessage {
  reporterId: string;
  /** Each gets an EmailLog once the message is sent. */
  issueIds: string[];
}

async function offerMailAlternatives(
  { showAlert, clipboard, openUrl }: Services,
  message: EmailMessage,
): Promise<ComposeResult> {
  const copyAction = { label: 'Copy address', value: 'copy' };
  const alertOptions = { message: `You can still write to ${message.recipient}.`, cancelLabel: 'Cancel' };
  let choice = await showAlert({
    ...alertOptions,
    title: 'No mail account set up on this device',
    actions: [{ label: 'Open another mail app', value: 'open' }, copyAction],
  });

  if (choice === 'open') {
    if (await openUrl(formatMailtoUrl(message))) return 'unknown';
    choice = await showAlert({ ...alertOptions, title: 'No other mail app found', actions: [copyAction] });
  }
  if (choice === 'copy') {
    await clipboard.setText(message.recipient);
    toast('Address copied');
  }
  return 'not_sent';
}

/** Resolves with whether the message was sent. Where the platform cannot tell, the user does. */
async function sendMessage(services: Services, message: EmailMessage): Promise<boolean> {
  let result = await services.composeEmail(message);
  if (result === 'unavailable') result = await offerMailAlternatives(services, message);
  if (result !== 'unknown') return result === 'sent';

  const isSent = await services.showAlert({
    title: 'Did you send it?',
    message: "A sent e-mail is noted in the issue's history.",
    actions: [{ label: 'Yes, sent', value: true }],
    cancelLabel: 'Not sent',
  });
  return isSent === true;
}

/** Returns a function that opens the mail composer, logs a sent message, and resolves with whether it logged one. */
export function useReporterEmail(): (email: ReporterEmail) => Promise<boolean> {
  const store = useStore();
  const services = useServices();
  const runWrite = useWriteRunner();
  // A ref, because a second tap can arrive before the next render. iOS rejects a second composer.
  const isComposingRef = useRef(false);

  return async ({ reporterId, issueIds, ...message }) => {
    if (isComposingRef.current) return false;
    isComposingRef.current = true;
    try {
      const isSent = await sendMessage(services, message);
      return isSent && (await runWrite(() => logEmail(store, { reporterId, issueIds, subject: message.subject })));
    } catch {
      services.playHaptic('error');
      void services.showAlert({ title: "Couldn't send the e-mail", message: 'Please try again.', cancelLabel: 'OK' });
      return false;
    } finally {
      isComposingRef.current = false;
    }
  };
}
