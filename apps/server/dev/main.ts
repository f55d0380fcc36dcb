import { parseArgs } from 'node:util';

import type { Mailer } from '../src/auth/mailer.ts';
import { startDevelopmentServer } from './development-server.ts';

const { values: options } = parseArgs({ options: { host: { type: 'string', default: 'localhost' } } });

const consoleMailer: Mailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

try {
  await startDevelopmentServer(options.host, 3000, consoleMailer);
  console.log('Server:          http://localhost:3000 (sign-in codes are printed here)');
  console.log('Metro (phone):   http://localhost:8081');
  console.log('Browser preview: http://localhost:8082');
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
