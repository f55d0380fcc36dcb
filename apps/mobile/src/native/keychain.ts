import type { Keychain } from '@tracker/client';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const SERVICE = 'solo-tracker.tokens';

export const keychain: Keychain = {
  async getSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setSecret(secret) {
    // THIS_DEVICE_ONLY keeps the tokens out of backups, so two phones never share a session.
    const result = await setGenericPassword('tokens', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`the keychain refused to store the item ${SERVICE}`);
  },
  async removeSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
