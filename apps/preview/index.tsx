import './src/browser-ui.css';

import { createHttpAuthApi } from '@tracker/client';
import { App } from '@tracker/mobile/app';
import type { Services } from '@tracker/mobile/services';
import { registerRootComponent } from 'expo';

import { incomingShares$, incomingUrls$ } from './src/browser-capture.ts';
import { MediaThumbnail, pickFiles, pickMedia, viewFile } from './src/browser-files.tsx';
import { composeEmail } from './src/browser-mail.ts';
import { shareFile, shareText } from './src/browser-sharing.ts';
import { isForeground$, isOnline$ } from './src/browser-signals.ts';
import { ButtonMenu, DatePicker, RowMenu, showAlert } from './src/browser-ui.tsx';
import { fileStore } from './src/file-store.ts';
import { keychain } from './src/keychain.ts';
import { sqliteDriver } from './src/sqlite-driver.ts';

const services: Services = {
  sqlite: sqliteDriver,
  keychain,
  fileStore,
  clock: { getTime: () => Date.now() },
  fetch: (url, init) => fetch(url, init),
  createAuthApi: createHttpAuthApi,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  isOnline$,
  isForeground$,
  // End-to-end tests pass their own server as `?server=`.
  serverUrl: new URLSearchParams(location.search).get('server') ?? 'http://localhost:3000',
  isHttpAllowed: true,
  deviceName: 'Browser preview',
  showAlert,
  playHaptic: () => {},
  pickFiles,
  pickMedia,
  viewFile,
  composeEmail,
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener');
    return true;
  },
  shareFile,
  shareText,
  incomingShares$,
  incomingUrls$,
  clipboard: {
    getText: () => navigator.clipboard.readText().catch(() => ''),
    setText: (text) => navigator.clipboard.writeText(text),
  },
  MediaThumbnail,
  ButtonMenu,
  RowMenu,
  DatePicker,
};

registerRootComponent(() => <App services={services} />);
