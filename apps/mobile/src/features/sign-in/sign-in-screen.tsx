import type { SessionEndReason, SessionManager } from '@tracker/client';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { useServices } from '../../ui/services-context.ts';
import { ServerStep } from './server-step.tsx';
import { getSignInFailureCause } from './sign-in-errors.ts';
import { SignInLayout } from './sign-in-layout.tsx';
import { CodeStep, EmailStep } from './sign-in-steps.tsx';
import { StartStep } from './start-step.tsx';

type Step =
  | { name: 'start' | 'server' }
  | { name: 'email'; email: string }
  | { name: 'code'; email: string; challengeId: string };

interface SignInScreenProps {
  sessionManager: SessionManager;
  reason: SessionEndReason | null;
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
    <SignInLayout
      title="Solo Tracker"
      message="Projects, issues and a journal for one developer. Works offline and syncs between your devices."
    >
      {failureCause !== null && (
        <View role="alert" aria-live="polite">
          <AppText variant="bodyStrong" color="danger">
            {"Couldn't sign in — try again"}
          </AppText>
          <AppText color="textSecondary">{failureCause}</AppText>
        </View>
      )}
      {step.name === 'start' && (
        <StartStep
          sessionManager={sessionManager}
          reason={reason}
          onSignIn={() => setStep({ name: 'email', email: '' })}
          onChangeServer={() => setStep({ name: 'server' })}
        />
      )}
      {step.name === 'server' && <ServerStep sessionManager={sessionManager} onDone={showPreviousStep} />}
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
    </SignInLayout>
  );
}
