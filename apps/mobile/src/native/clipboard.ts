import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services.ts';

export const clipboard: Clipboard = {
  getText: () => getStringAsync().catch(() => ''),
  async setText(text) {
    await setStringAsync(text);
  },
};
