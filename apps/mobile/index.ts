import { createHttpAuthApi } from '@tracker/client';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app.tsx';
import { showAlert } from './src/native/alerts.ts';
import { isForeground$ } from './src/native/app-state.ts';
import { getDeviceName, getServerUrl } from './src/native/build-config.ts';
import { clipboard } from './src/native/clipboard.ts';
import { isOnline$ } from './src/native/connectivity.ts';
import { DatePicker } from './src/native/date-picker.tsx';
import { pickFiles, pickMedia } from './src/native/file-pickers.ts';
import { fileStore } from './src/native/file-store.ts';
import { viewFile } from './src/native/file-viewer.ts';
import { playHaptic } from './src/native/haptics.ts';
import { incomingShares$ } from './src/native/incoming-shares.ts';
import { keychain } from './src/native/keychain.ts';
import { incomingUrls$, openUrl } from './src/native/links.ts';
import { composeEmail } from './src/native/mail-composer.ts';
import { MediaThumbnail } from './src/native/media-thumbnail.tsx';
import { ButtonMenu, RowMenu } from './src/native/menus.tsx';
import { getRandomBytes } from './src/native/random-bytes.ts';
import { shareFile, shareText } from './src/native/share-sheet.ts';
import { sqliteDriver } from './src/native/sqlite-driver.ts';
import type { Services } from './src/services.ts';

const services: Services = {
  sqlite: sqliteDriver,
  keychain,
  fileStore,
  clock: { getTime: Date.now },
  fetch: (url, init) => fetch(url, init),
  createAuthApi: createHttpAuthApi,
  getRandomBytes,
  isOnline$,
  isForeground$,
  serverUrl: getServerUrl(),
  isHttpAllowed: __DEV__,
  deviceName: getDeviceName(),
  showAlert,
  playHaptic,
  pickFiles,
  pickMedia,
  viewFile,
  composeEmail,
  openUrl,
  shareFile,
  shareText,
  incomingShares$,
  incomingUrls$,
  clipboard,
  MediaThumbnail,
  ButtonMenu,
  RowMenu,
  DatePicker,
};

registerRootComponent(() => createElement(App, { services }));
