import { observeVersionSummaries } from '@tracker/client';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { VersionRow } from './version-row.tsx';

export function VersionsSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useLiveQuery(observeVersionSummaries, projectId, PREVIEW_LIMIT);
  return (
    <Section
      title="Versions"
      action={<AddButton label="Add version" onPress={() => navigation.navigate('VersionEdit', { projectId })} />}
    >
      <SectionPreview
        items={summaries}
        renderRow={(summary) => <VersionRow key={summary.version.id} {...summary} />}
        emptyText="Plan a version to get a to-do list."
        seeAllLabel="See all versions"
        onSeeAll={() => navigation.navigate('Versions', { projectId })}
      />
    </Section>
  );
}
