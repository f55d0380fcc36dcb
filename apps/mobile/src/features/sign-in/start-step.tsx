import type { SessionEndReason, SessionManager } from '@tracker/client';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useErasureConfirmation } from '../account/use-erasure-confirmation.ts';
import { formatServerUrl } from './server-step.tsx';

interface StartStepProps {
  sessionManager: SessionManager;
  reason: SessionEndReason | null;
  onSignIn(): void;
  onChangeServer(): void;
}

export function StartStep({ sessionManager, reason, onSignIn, onChangeServer }: StartStepProps): ReactNode {
  const runWrite = useWriteRunner();
  const confirmErasure = useErasureConfirmation(sessionManager);
  const [isBusy, setIsBusy] = useState(false);
  const serverName = formatServerUrl(sessionManager.getServerUrl());

  async function continueWithoutAccount(): Promise<void> {
    setIsBusy(true);
    await runWrite(() => sessionManager.continueWithoutAccount());
    setIsBusy(false);
  }

  return (
    <>
      {reason === 'session_expired' && (
        <Card>
          <AppText>You were signed out. Your data is still on this device: sign in again to continue.</AppText>
        </Card>
      )}
      {reason === 'account_deleted' && (
        <Card>
          <AppText>Your account no longer exists on the server. This device still has a copy of its data.</AppText>
          <Button label="Keep it without an account" isBusy={isBusy} onPress={continueWithoutAccount} />
          <Button
            label="Erase this copy"
            variant="destructive"
            onPress={() => confirmErasure("The server no longer has it, so this can't be undone.")}
          />
        </Card>
      )}
      {reason === null && sessionManager.hasLocalData() && (
        <Card>
          <AppText>
            What you wrote without an account is still on this device. You can add it to an account when you sign in.
          </AppText>
        </Card>
      )}
      <Button label="Sign in" variant="primary" onPress={onSignIn} />
      {reason !== 'account_deleted' && (
        <Button label="Use without an account" variant="plain" isBusy={isBusy} onPress={continueWithoutAccount} />
      )}
      <Touchable label={`Change server, ${serverName}`} onPress={onChangeServer} style={styles.server}>
        <AppText variant="caption" color="textSecondary" style={styles.serverText}>
          Server: {serverName} ·{' '}
          <AppText variant="caption" color="accent">
            Change
          </AppText>
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  server: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  serverText: { textAlign: 'center' },
});
