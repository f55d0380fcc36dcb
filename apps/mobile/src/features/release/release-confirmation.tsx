import { observeReleaseCheck, type ReleaseOptions, releaseVersion } from '@tracker/client';
import type { Version } from '@tracker/domain';
import Rocket from 'lucide-react-native/icons/rocket';
import { type ReactNode, useRef } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Screen } from '../../ui/screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { EmptyState, LoadingState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { ReleaseWarning } from '../versions/release-warning.tsx';

/** Releases `version` once the user confirms, after a warning if issues are open. */
export function ReleaseConfirmation({ version }: { version: Version }): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const runWrite = useWriteRunner();
  const check = useLiveQuery(observeReleaseCheck, version);
  // A ref, because a second tap can arrive before the next render.
  const isReleasingRef = useRef(false);

  async function writeRelease(options: ReleaseOptions): Promise<void> {
    if (isReleasingRef.current) return;
    isReleasingRef.current = true;
    if (await runWrite(() => releaseVersion(store, version.id, options))) playHaptic('success');
    else isReleasingRef.current = false;
  }

  if (!check) return <LoadingState />;
  if (check.openIssueCount > 0) return <ReleaseWarning {...check} version={version} onDecide={writeRelease} />;
  return (
    <Screen>
      <EmptyState
        icon={Rocket}
        title={`${version.label} has no open issues`}
        message="This marks it as released today. The steps that follow are optional."
        action={{ label: `Release ${version.label}`, onPress: () => writeRelease({ nextVersion: null }) }}
      />
    </Screen>
  );
}
