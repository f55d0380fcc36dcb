import { fetchAuthSessions, revokeAuthSession } from '@tracker/client';
import type { AuthSession } from '@tracker/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { formatTimestamp } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useServices } from '../../ui/services-context.ts';
import { EmptyState } from '../../ui/status-views.tsx';
import { useAccountSession } from './use-account-session.ts';
import { getRequestErrorMessage, useRequestRunner } from './use-request-runner.ts';

function DeviceRow({ device, onSignedOut }: { device: AuthSession; onSignedOut(): Promise<void> }): ReactNode {
  const { httpClient } = useAccountSession();
  const { clock, showAlert } = useServices();
  const runRequest = useRequestRunner("Couldn't sign the device out");
  const [isBusy, setIsBusy] = useState(false);
  const name = device.deviceName || 'Unnamed device';

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await showAlert({
      title: `Sign out “${name}”?`,
      message: "It stops syncing at once. The data that is already on it isn't erased.",
      actions: [{ label: 'Sign out', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;

    setIsBusy(true);
    await runRequest(() => revokeAuthSession(httpClient, device.id).then(onSignedOut));
    setIsBusy(false);
  }

  if (device.isCurrent) return <ListRow icon={Smartphone} title={name} subtitle="This device" />;
  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={`Last used ${formatTimestamp(device.lastUsedAt, clock.getTime())}`}
      trailing={
        <Button
          label="Sign out"
          accessibilityLabel={`Sign out ${name}`}
          variant="plain"
          isBusy={isBusy}
          onPress={confirmSignOut}
        />
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { httpClient } = useAccountSession();
  const [result, setResult] = useState<{ devices?: AuthSession[]; error?: unknown }>({});
  const loadDevices = useCallback(
    () =>
      fetchAuthSessions(httpClient).then(
        (devices) => setResult({ devices }),
        (error: unknown) => setResult({ devices: [], error }),
      ),
    [httpClient],
  );
  useEffect(() => void loadDevices(), [loadDevices]);

  function retryLoading(): void {
    setResult({});
    void loadDevices();
  }

  return (
    <>
      <ScreenHeader title="Devices" />
      <ListScreen
        items={result.devices}
        getKey={(device) => device.id}
        renderItem={(device, position) => (
          <RowCell {...position}>
            <DeviceRow device={device} onSignedOut={loadDevices} />
          </RowCell>
        )}
        // A list that has loaded holds at least this device.
        emptyState={
          <EmptyState
            icon={CloudOff}
            title="Couldn't load your devices"
            message={getRequestErrorMessage(result.error)}
            action={{ label: 'Try again', onPress: retryLoading }}
          />
        }
        onRefresh={loadDevices}
      />
    </>
  );
}
