import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { useServices } from '../../ui/services-context.ts';
import { TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';

/** The position of a screen among the steps that follow a release. */
export interface FlowStep {
  versionLabel: string;
  index: number;
  count: number;
  onNext(): void;
}

interface StepHeadingProps {
  step: FlowStep;
  /** Whether skipping the step discards edits. */
  isDirty?: boolean;
  isSkippable?: boolean;
}

export function StepHeading({ step, isDirty = false, isSkippable = true }: StepHeadingProps): ReactNode {
  const colors = useColors();
  const { showAlert } = useServices();

  async function skipStep(): Promise<void> {
    const actions = [{ label: 'Discard', value: true, isDestructive: true }];
    if (
      !isDirty ||
      (await showAlert({ title: 'Skip and discard your changes?', actions, cancelLabel: 'Keep editing' }))
    )
      step.onNext();
  }

  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Icon source={CircleCheck} color="green" />
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="bodyStrong">{`${step.versionLabel} is released`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`Step ${step.index + 1} of ${step.count}`}
          </AppText>
        </View>
        {isSkippable && <Button label="Skip" variant="plain" onPress={skipStep} />}
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: step.count }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: index <= step.index ? colors.accent : colors.separator }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginBottom: 4 },
  line: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 4 },
  fill: { flex: 1 },
  segments: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
