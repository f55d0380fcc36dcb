import { filter, firstValueFrom } from 'rxjs';

import { syncDevices } from '../support/devices.ts';
import type { TestDevice } from '../support/test-device.ts';

/** For a device whose session the server refuses. Returns its session state. */
export async function syncUntilSignedOut(device: TestDevice) {
  await syncDevices(device);
  return firstValueFrom(device.sessionManager.state$.pipe(filter(({ status }) => status === 'signed_out')));
}
