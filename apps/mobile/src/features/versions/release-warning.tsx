import { checkRelease, type NextVersion, observeIssueList, type ReleaseCheck } from '@tracker/client';
import type { Version } from '@tracker/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, RowCell } from '../../ui/card.tsx';
import { formatCount, joinDetails } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { getKindIcon } from '../issues/issue-styles.ts';
import { useStageNames } from '../stages/stage-styles.ts';

interface ReleaseDecision {
  /** Null for "Release anyway". */
  nextVersion: NextVersion | null;
}

interface ReleaseWarningProps extends ReleaseCheck {
  version: Version;
  onDecide(decision: ReleaseDecision): void;
}

interface PendingWarning extends ReleaseWarningProps {
  onCancel(): void;
}

function ReleaseChoices({ version, openIssueCount, nextVersion, onDecide }: ReleaseWarningProps): ReactNode {
  const { showAlert } = useServices();

  function confirmVersionCreation(): Promise<boolean | null> {
    return showAlert({
      title: `Create version ${nextVersion.label}?`,
      message: 'The open issues move there. You can change its label later.',
      actions: [{ label: 'Create and move', value: true }],
      cancelLabel: 'Cancel',
    });
  }

  async function moveIssues(): Promise<void> {
    if (nextVersion.id !== null || (await confirmVersionCreation())) onDecide({ nextVersion });
  }

  return (
    <Card style={styles.choices}>
      <View style={styles.heading}>
        <Icon source={TriangleAlert} color="amber" />
        <AppText role="alert" aria-live="polite" variant="headline">
          {`${version.label} has ${formatCount(openIssueCount, 'open issue')}`}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {nextVersion.id === null
          ? 'No later version is planned yet, so moving creates one.'
          : `The next version is ${nextVersion.label}.`}
      </AppText>
      <Button label="Move to next version" variant="primary" onPress={moveIssues} />
      <Button label="Release anyway" onPress={() => onDecide({ nextVersion: null })} />
      <AppText variant="caption" color="textSecondary">{`Both choices release ${version.label}.`}</AppText>
    </Card>
  );
}

/** The choices precede the list, which can hold hundreds of issues. */
export function ReleaseWarning(props: ReleaseWarningProps): ReactNode {
  const getStageName = useStageNames();
  const issues = usePagedQuery(observeIssueList, { versionId: props.version.id, state: 'open' }, 'priority');
  return (
    <ListScreen
      {...issues}
      getKey={(issue) => issue.id}
      renderItem={({ title, number, kindId, stage }, position) => (
        <RowCell {...position}>
          <ListRow icon={getKindIcon(kindId)} title={title} subtitle={joinDetails(`#${number}`, getStageName(stage))} />
        </RowCell>
      )}
      header={
        <>
          <ReleaseChoices {...props} />
          <Section title="Open issues" />
        </>
      }
      emptyState={<EmptySection text="No issues are open any more." />}
    />
  );
}

interface ReleaseConfirmation {
  /** The screen content to show until the user decides, and null otherwise. */
  warning: ReactNode;
  /** Resolves at once for a version without open issues, and with null when the user does not release. */
  confirmRelease(version: Version): Promise<ReleaseDecision | null>;
}

export function useReleaseWarning(): ReleaseConfirmation {
  const store = useStore();
  const [warningProps, setWarningProps] = useState<PendingWarning | null>(null);

  async function confirmRelease(version: Version): Promise<ReleaseDecision | null> {
    const check = await checkRelease(store, version);
    if (check.openIssueCount === 0) return { nextVersion: null };

    const decision = await new Promise<ReleaseDecision | null>((onDecide) =>
      setWarningProps({ ...check, version, onDecide, onCancel: () => onDecide(null) }),
    );
    setWarningProps(null);
    return decision;
  }

  const warning = warningProps && (
    <>
      <ScreenHeader title="Release">
        <Button label="Edit" accessibilityLabel="Back to editing" variant="plain" onPress={warningProps.onCancel} />
      </ScreenHeader>
      <ReleaseWarning {...warningProps} />
    </>
  );
  return { warning, confirmRelease };
}

const styles = StyleSheet.create({
  choices: { marginBottom: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
