import { type BuildScope, findVersionFacts } from '@tracker/client';
import { getCalendarDate } from '@tracker/domain';
import { type ReactNode, useMemo } from 'react';
import { defer } from 'rxjs';

import { useStore } from '../../data/session-context.ts';
import { useObservable } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { JournalForm } from '../journal/journal-form.tsx';
import { formatRetrospective } from '../journal/journal-templates.ts';
import { type FlowStep, StepHeading } from './step-heading.tsx';

/** The last step: saving and skipping both close the screen. */
export function JournalStep({ projectId, versionId, step }: BuildScope & { step: FlowStep }): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const writtenOn = getCalendarDate(useServices().clock.getTime());
  const facts = useObservable(useMemo(() => defer(() => findVersionFacts(store, versionId)), [store, versionId]));
  if (facts === undefined) return <LoadingState />;

  return (
    <JournalForm
      entry={null}
      initialValues={{ ...formatRetrospective(facts), category: null, writtenOn, projectId, versionId, issueId: null }}
      heading={<StepHeading step={{ ...step, onNext: navigation.goBack }} />}
    />
  );
}
