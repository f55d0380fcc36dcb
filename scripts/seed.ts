import { emailAddressSchema } from '@tracker/domain';
import { startDevelopmentServer } from '@tracker/server/dev';

import { insertSampleData } from './insert-sample-data.ts';
import { seedAccount } from './seed-account.ts';

try {
  const { data: email } = emailAddressSchema.safeParse(process.argv[2]);
  if (!email) throw new Error('Usage: npm run seed -- <email>');

  // A second server process on the development database, so that the sign-in code can be read here.
  const codesByEmail = new Map<string, string>();
  const server = await startDevelopmentServer('127.0.0.1', 0, {
    sendSignInCode: async (address, code) => void codesByEmail.set(address, code),
  });
  await seedAccount({ url: server.url, codesByEmail }, email, (store) => store.runTransaction(insertSampleData));
  await server.close();
  console.log(`Added the sample projects to ${email}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
