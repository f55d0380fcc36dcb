import { createSmtpMailer } from './auth/mailer.ts';
import { parseConfig } from './config.ts';
import { startServer } from './start-server.ts';

try {
  const config = parseConfig(process.env);
  const { url } = await startServer(config, createSmtpMailer(config.smtpUrl, config.mailFrom));
  console.log(`Solo Tracker server listening on ${url}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
