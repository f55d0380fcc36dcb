import { type Tokens, tokensSchema } from '@tracker/domain';

import type { Keychain } from '../client-services.ts';

export async function loadTokens(keychain: Keychain): Promise<Tokens | null> {
  const secret = await keychain.getSecret();
  return secret === null ? null : tokensSchema.parse(JSON.parse(secret));
}

export function saveTokens(keychain: Keychain, tokens: Tokens): Promise<void> {
  return keychain.setSecret(JSON.stringify(tokens));
}
