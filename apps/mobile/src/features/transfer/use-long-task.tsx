import { TaskCancelledError, type TaskOptions } from '@tracker/client';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useColors } from '../../ui/theme.ts';
import { getTransferErrorMessage } from './transfer-errors.ts';

interface TaskState {
  label: string;
  percentage: number;
}

function TaskProgress({ label, percentage, onStop }: TaskState & { onStop(): void }): ReactNode {
  const colors = useColors();
  return (
    <Screen>
      <Card>
        <AppText variant="headline">{label}</AppText>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuenow={percentage}
          aria-valuemax={100}
          style={[styles.bar, { backgroundColor: colors.fill }]}
        >
          <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percentage}%` }]} />
        </View>
        <Button label="Stop" onPress={onStop} />
      </Card>
    </Screen>
  );
}

interface TaskWording {
  label: string;
  failureTitle: string;
}

export interface LongTask {
  /** Replaces the screen's content while a task runs. */
  progressScreen: ReactElement | null;
  /** Tells the user about a failure. Resolves with whether the task finished. */
  runTask(wording: TaskWording, runWork: (options: TaskOptions) => Promise<unknown>): Promise<boolean>;
}

/** Runs one cancellable task at a time. Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const { showAlert, playHaptic } = useServices();
  const [state, setState] = useState<TaskState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function stopTask(): void {
    controllerRef.current?.abort();
    setState((current) => current && { ...current, label: 'Stopping…' });
  }

  function showProgress(fraction: number): void {
    const percentage = Math.round(fraction * 100);
    setState((current) => (current && current.percentage !== percentage ? { ...current, percentage } : current));
  }

  return {
    progressScreen: state && <TaskProgress {...state} onStop={stopTask} />,
    async runTask({ label, failureTitle }, runWork) {
      if (controllerRef.current) return false;
      controllerRef.current = new AbortController();
      setState({ label, percentage: 0 });
      try {
        await runWork({ signal: controllerRef.current.signal, onProgress: showProgress });
        return true;
      } catch (error) {
        if (error instanceof TaskCancelledError) return false;
        playHaptic('error');
        void showAlert({ title: failureTitle, message: getTransferErrorMessage(error), cancelLabel: 'OK' });
        return false;
      } finally {
        controllerRef.current = null;
        setState(null);
      }
    },
  };
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
