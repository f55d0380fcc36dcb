import { observeReportersToNotify } from '@tracker/client';
import type { Version } from '@tracker/domain';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useRecord } from '../../data/use-record.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { LoadingState } from '../../ui/status-views.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { ReleaseNotesEditor } from '../release-notes/release-notes-editor.tsx';
import { NotificationList } from '../reporters/notification-lists.tsx';
import { BuildStep } from './build-step.tsx';
import { JournalStep } from './journal-step.tsx';
import { ReleaseConfirmation } from './release-confirmation.tsx';
import { type FlowStep, StepHeading } from './step-heading.tsx';

const STEP_NAMES = ['notes', 'build', 'reporters', 'journal'] as const;

function ReportersStep({
  versionId,
  step,
  isComplete,
}: {
  versionId: string;
  step: FlowStep;
  isComplete: boolean;
}): ReactNode {
  return (
    <>
      <ScreenHeader title="Notify reporters">
        <Button label={step.index + 1 < step.count ? 'Next' : 'Done'} variant="plain" onPress={step.onNext} />
      </ScreenHeader>
      <NotificationList versionId={versionId} heading={<StepHeading step={step} isSkippable={!isComplete} />} />
    </>
  );
}

/** The optional steps after a release. Each writes in one transaction of its own. */
function ReleaseSteps({ version, hasReporters }: { version: Version; hasReporters: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const hasJournal = useFeature('journal');
  const isEnabledByStep = { notes: true, build: true, reporters: hasReporters, journal: hasJournal };
  // State, so that notifying the last reporter does not remove the current step.
  const [stepNames] = useState(() => STEP_NAMES.filter((name) => isEnabledByStep[name]));
  const [index, setIndex] = useState(0);
  const stepName = stepNames[index];
  const step = { versionLabel: version.label, index, count: stepNames.length, onNext: () => setIndex(index + 1) };
  const scope = { projectId: version.projectId, versionId: version.id };

  // "Cancel" would suggest that leaving undoes the release.
  useLayoutEffect(() => {
    navigation.setOptions({ headerLeft: () => <Button label="Close" variant="plain" onPress={navigation.goBack} /> });
  }, [navigation]);
  // An effect, so that the last step's discard guard is gone before the screen is removed.
  useEffect(() => {
    if (!stepName) navigation.goBack();
  }, [stepName, navigation]);

  return (
    <>
      {/* Removes the previous step's header button while this step loads. */}
      <ScreenHeader key={index} title="" />
      {stepName === 'notes' && <ReleaseNotesEditor versionId={version.id} step={step} />}
      {stepName === 'build' && <BuildStep {...scope} step={step} />}
      {stepName === 'reporters' && <ReportersStep versionId={version.id} step={step} isComplete={!hasReporters} />}
      {stepName === 'journal' && <JournalStep {...scope} step={step} />}
    </>
  );
}

function ReleasedVersionFlow({ version }: { version: Version }): ReactNode {
  const notifications = useLiveQuery(observeReportersToNotify, version.id);
  return notifications ? <ReleaseSteps version={version} hasReporters={notifications.length > 0} /> : <LoadingState />;
}

export function ReleaseScreen({ route }: ScreenProps<'Release'>): ReactNode {
  const version = useRecord('versions', route.params.versionId);
  // Retained, so that a remote edit or delete of the version does not discard what the user typed in a step.
  const [releasedVersion, setReleasedVersion] = useState<Version | null>(null);
  if (!releasedVersion && version?.status === 'released') setReleasedVersion(version);

  if (releasedVersion) return <ReleasedVersionFlow version={releasedVersion} />;
  if (version === undefined) return <LoadingState />;
  if (version === null) return <MissingRecord type="versions" />;
  return (
    <>
      <ScreenHeader title="Release" />
      <ReleaseConfirmation version={version} />
    </>
  );
}
