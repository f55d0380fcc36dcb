import { type BuildScope, type BuildSummary, observeBuildSummaries } from '@tracker/client';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { formatTimestampDay, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

function BuildRow({ scope, summary }: { scope: BuildScope; summary: BuildSummary }): ReactNode {
  const { build, deliverableNames, environmentNames } = summary;
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const getDeletion = useRecordDeletion('builds');
  const hasDeliverables = useFeature('deliverables');
  const hasEnvironments = useFeature('environments');
  return (
    <ListRow
      icon={Hammer}
      title={build.number}
      isMonospace
      subtitle={joinDetails(
        hasEnvironments && environmentNames.join(', '),
        hasDeliverables && deliverableNames.join(', '),
      )}
      detail={formatTimestampDay(build.builtAt, clock.getTime())}
      onPress={() => navigation.navigate('BuildEdit', { ...scope, buildId: build.id })}
      actions={[getDeletion(build.id, build.number).action]}
    />
  );
}

export function BuildsSection(scope: BuildScope): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useLiveQuery(observeBuildSummaries, scope, PREVIEW_LIMIT);
  return (
    <Section
      title="Builds"
      action={<AddButton label="Add build" onPress={() => navigation.navigate('BuildEdit', scope)} />}
    >
      <SectionPreview
        items={summaries}
        renderRow={(summary) => <BuildRow key={summary.build.id} scope={scope} summary={summary} />}
        emptyText="No builds logged yet."
        seeAllLabel="See all builds"
        onSeeAll={() => navigation.navigate('Builds', scope)}
      />
    </Section>
  );
}

export function BuildsScreen({ navigation, route }: ScreenProps<'Builds'>): ReactNode {
  const summaries = usePagedQuery(observeBuildSummaries, route.params);
  return (
    <SectionScreen
      {...summaries}
      title="Builds"
      getKey={({ build }) => build.id}
      renderRow={(summary) => <BuildRow scope={route.params} summary={summary} />}
      addAction={{ label: 'Add build', onPress: () => navigation.navigate('BuildEdit', route.params) }}
      emptyState={{ icon: Hammer, title: 'No builds yet' }}
    />
  );
}
