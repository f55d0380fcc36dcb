import { VALID_CODE } from '@tracker/client/test';

import { enterText, pressButton } from './user-actions.ts';

export async function requestCode() {
  await pressButton('Sign in');
  await enterText('E-mail address', 'developer@example.com');
  await pressButton('Send code');
}

export async function submitCode(code = VALID_CODE) {
  await enterText('Code', code);
  await pressButton('Continue');
}
