import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../src/auth/mailer.ts';

/** Starts an SMTP server on loopback that keeps the last sign-in code sent to each address. */
export async function startSmtpInbox() {
  const codesByEmail = new Map<string, string>();
  const refusedEmails = new Set<string>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _, callback) {
      callback(refusedEmails.has(address) ? new Error(`mailbox ${address} is unavailable`) : null);
    },
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        const [, code = ''] = /code is (\d{6})/.exec(message) ?? [];
        for (const { address } of envelope.rcptTo) codesByEmail.set(address, code);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  return {
    url,
    codesByEmail,
    refusedEmails,
    mailer: createSmtpMailer(url, 'sign-in@example.com'),
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
