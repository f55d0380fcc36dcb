import type { SessionManager } from '@tracker/client';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import appIcon from '../../../assets/icon.png';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { getSignInFailureCause } from './sign-in-errors.ts';
import { CodeStep, EmailStep } from './sign-in-steps.tsx';

type Step = { name: 'start' } | { name: 'email'; email: string } | { name: 'code'; email: string; challengeId: string };

function AppIdentity(): ReactNode {
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} style={styles.logo} />
      <AppText role="heading" variant="title">
        Solo Tracker
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        Projects, issues and a journal for one developer. Works offline and syncs between your devices.
      </AppText>
    </View>
  );
}

interface SignInScreenProps {
  sessionManager: SessionManager;
  reason: 'session_expired' | null;
}

export function SignInScreen({ sessionManager, reason }: SignInScreenProps): ReactNode {
  const { playHaptic } = useServices();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [isBusy, setIsBusy] = useState(false);
  const [failureCause, setFailureCause] = useState<string | null>(null);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setFailureCause(null);
    try {
      await sendRequest();
    } catch (error) {
      playHaptic('error');
      setFailureCause(getSignInFailureCause(error));
    }
    setIsBusy(false);
  }

  function requestCode(email: string): Promise<void> {
    return runRequest(async () => {
      const { challengeId } = await sessionManager.requestCode(email);
      if (step.name === 'code') toast('New code sent');
      setStep({ name: 'code', email, challengeId });
    });
  }

  function showPreviousStep(): void {
    setFailureCause(null);
    setStep(step.name === 'code' ? { name: 'email', email: step.email } : { name: 'start' });
  }

  return (
    <SafeAreaView style={styles.container}>
      <Screen contentStyle={styles.content}>
        <AppIdentity />
        {reason === 'session_expired' && step.name === 'start' && (
          <Card>
            <AppText>You were signed out. Your data is still on this device: sign in again to continue.</AppText>
          </Card>
        )}
        {failureCause !== null && (
          <View role="alert" aria-live="polite">
            <AppText variant="bodyStrong" color="danger">
              {"Couldn't sign in — try again"}
            </AppText>
            <AppText color="textSecondary">{failureCause}</AppText>
          </View>
        )}
        {step.name === 'start' && (
          <Button label="Sign in" variant="primary" onPress={() => setStep({ name: 'email', email: '' })} />
        )}
        {step.name === 'email' && <EmailStep initialEmail={step.email} isBusy={isBusy} onSubmit={requestCode} />}
        {step.name === 'code' && (
          <CodeStep
            email={step.email}
            isBusy={isBusy}
            onSubmit={(code) => runRequest(() => sessionManager.verifyCode(step.challengeId, code))}
            onResend={() => requestCode(step.email)}
          />
        )}
        {step.name !== 'start' && <Button label="Back" variant="plain" onPress={showPreviousStep} />}
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  identity: { alignItems: 'center', gap: 8, marginBottom: 20 },
  logo: { width: 72, height: 72, borderRadius: 16, marginBottom: 8 },
  centered: { textAlign: 'center', maxWidth: 320 },
});
