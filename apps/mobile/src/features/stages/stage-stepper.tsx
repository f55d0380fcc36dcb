import { getAdjacentStages, getVisibleStages, type Issue, type Stage, STAGES } from '@tracker/domain';
import { formatDistance } from 'date-fns/formatDistance';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { type ColorName, getTint, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { RESOLUTION_LABELS } from '../issues/issue-styles.ts';
import { STAGE_STYLES, useStageNames } from './stage-styles.ts';
import { useStageActions } from './use-stage-actions.ts';

function useStepColors(stage: Stage, currentStage: Stage): { backgroundColor: string; iconColor: ColorName } {
  const colors = useColors();
  const { color } = STAGE_STYLES[currentStage];
  if (stage === currentStage) return { backgroundColor: colors[color], iconColor: 'onAccent' };
  if (STAGES.indexOf(stage) < STAGES.indexOf(currentStage))
    return { backgroundColor: getTint(colors[color]), iconColor: color };
  return { backgroundColor: colors.fill, iconColor: 'textSecondary' };
}

function Step({ stage, currentStage, onPress }: { stage: Stage; currentStage: Stage; onPress(): void }): ReactNode {
  const getStageName = useStageNames();
  const { backgroundColor, iconColor } = useStepColors(stage, currentStage);
  return (
    <Touchable
      role="radio"
      aria-checked={stage === currentStage}
      label={getStageName(stage)}
      onPress={onPress}
      style={styles.step}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon source={STAGE_STYLES[stage].icon} color={iconColor} size={18} />
      </View>
    </Touchable>
  );
}

export function StageStepper({ issue, stageEnteredAt }: { issue: Issue; stageEnteredAt: string }): ReactNode {
  const colors = useColors();
  const currentTime = useCurrentTime();
  const getStageName = useStageNames();
  const { moveToStage, reopenIssue } = useStageActions(issue);
  const settings = useSettings();
  const stages = getVisibleStages(settings, [issue.stage]);
  const { previousStage, nextStage } = getAdjacentStages(issue.stage, settings);

  return (
    <Card style={styles.card}>
      <View role="radiogroup" style={styles.steps}>
        {stages.map((stage, index) => (
          <Fragment key={stage}>
            {index > 0 && <View style={[styles.connector, { backgroundColor: colors.separator }]} />}
            <Step stage={stage} currentStage={issue.stage} onPress={() => moveToStage(stage)} />
          </Fragment>
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.status}>
          <AppText variant="headline">{getStageName(issue.stage)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {issue.resolution
              ? RESOLUTION_LABELS[issue.resolution]
              : `for ${formatDistance(stageEnteredAt, currentTime)}`}
          </AppText>
        </View>
        <View style={styles.buttons}>
          {previousStage && (
            <Button
              label="Back"
              accessibilityLabel={`Back to ${getStageName(previousStage)}`}
              onPress={() => moveToStage(previousStage)}
            />
          )}
          {nextStage === null && <Button label="Reopen" onPress={reopenIssue} />}
          {nextStage === 'closed' && (
            <Button
              label="Close…"
              accessibilityLabel="Close issue"
              variant="primary"
              onPress={() => moveToStage(nextStage)}
              style={styles.advance}
            />
          )}
          {nextStage !== null && nextStage !== 'closed' && (
            <Button
              label={getStageName(nextStage)}
              accessibilityLabel={`Move to ${getStageName(nextStage)}`}
              variant="primary"
              trailingIcon={ArrowRight}
              onPress={() => moveToStage(nextStage)}
              style={styles.advance}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Six 48-point steps take the whole card width of a 320-point screen.
  card: { paddingHorizontal: 0, paddingTop: 8, gap: 8 },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '94%',
    minWidth: STAGES.length * TOUCH_TARGET_SIZE,
  },
  connector: { flex: 1, height: 2 },
  step: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  // The status takes the free width of a shared line. The buttons fill a line that they wrap onto.
  status: { flexGrow: 1000, flexShrink: 1 },
  buttons: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 8 },
  advance: { flexGrow: 1, flexShrink: 1 },
});
