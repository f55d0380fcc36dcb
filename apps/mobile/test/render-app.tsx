import { render, screen } from '@testing-library/react-native';
import { openSessionManager, type RecordStore } from '@tracker/client';
import { createTestClientServices, FakeServer, signIn } from '@tracker/client/test';
import { View } from 'react-native';
import { BehaviorSubject } from 'rxjs';

import { App } from '../src/app.tsx';
import type { AlertOptions, Services } from '../src/services.ts';
import { createFakeNativeServices } from './fake-native-services.tsx';
import { FakeAlertHost, FakeButtonMenu, FakeDatePicker, FakeRowMenu, type OpenAlert } from './fake-native-ui.tsx';
import { trackOpenDatabases } from './tracked-sqlite-driver.ts';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone with fake native services, real SQLite, and an in-memory server. */
export function createTestDevice(server = new FakeServer()) {
  const alert$ = new BehaviorSubject<OpenAlert | null>(null);

  function showAlert<Value>(options: AlertOptions<Value>) {
    return new Promise<Value | null>((resolve) => {
      function closeAlert(value: unknown) {
        alert$.next(null);
        resolve(value as Value);
      }
      alert$.next({ ...options, close: closeAlert });
    });
  }

  const clientServices = createTestClientServices(server);
  const services = {
    ...clientServices,
    sqlite: trackOpenDatabases(clientServices.sqlite),
    ...createFakeNativeServices(),
    showAlert,
    playHaptic: jest.fn(),
    ButtonMenu: FakeButtonMenu,
    RowMenu: FakeRowMenu,
    DatePicker: FakeDatePicker,
  } satisfies Services;
  return { server, services, alert$ };
}

/** Starts the app on `device`, in whatever state that device is. */
export async function launchApp(device = createTestDevice()) {
  await render(
    <View>
      <App services={device.services} />
      <FakeAlertHost alert$={device.alert$} />
    </View>,
  );
  return device;
}

/** Ends the app as a killed process does, with no chance to write on exit, and starts it again. */
export async function relaunchApp(device: TestDevice) {
  await device.services.sqlite.closeDatabases();
  await screen.unmount();
  await launchApp(device);
}

/** Signs `device` in without the UI, runs `writeRecords` between two syncs, and closes its database again. */
export async function writeOnDevice<Result>(
  device: TestDevice,
  writeRecords?: (store: RecordStore) => Promise<Result>,
) {
  const sessionManager = await openSessionManager(device.services);
  const { store, syncEngine } = await signIn(sessionManager);
  await syncEngine.syncNow();
  const result = await writeRecords?.(store);
  await syncEngine.syncNow();
  await sessionManager.close();
  return result as Result;
}

/** Starts the app signed in, on the Projects tab, with the records that `insertFixture` wrote. */
export async function renderApp<Fixture>(
  insertFixture?: (store: RecordStore) => Promise<Fixture>,
  device = createTestDevice(),
) {
  const fixture = await writeOnDevice(device, insertFixture);
  await launchApp(device);
  await screen.findByRole('button', { name: 'New project' });
  return { ...device, fixture };
}
