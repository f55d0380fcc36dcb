import { createTransport } from 'nodemailer';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

// Below the app's request timeout, so that the user is told that mail failed. Nodemailer's defaults are minutes.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: email,
        subject: 'Your Solo Tracker sign-in code',
        text: `Your sign-in code is ${code}\n\nIt works once and expires in 10 minutes.\nIf you didn't ask for it, you can ignore this message.\n`,
      });
    },
  };
}
