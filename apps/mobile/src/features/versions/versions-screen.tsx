import { observeVersionSummaries } from '@tracker/client';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { VersionRow } from './version-row.tsx';

export function VersionsScreen({ navigation, route }: ScreenProps<'Versions'>): ReactNode {
  const summaries = usePagedQuery(observeVersionSummaries, route.params.projectId);
  return (
    <SectionScreen
      {...summaries}
      title="Versions"
      getKey={({ version }) => version.id}
      renderRow={(summary) => <VersionRow {...summary} />}
      addAction={{ label: 'Add version', onPress: () => navigation.navigate('VersionEdit', route.params) }}
      emptyState={{ icon: Tag, title: 'No versions yet' }}
    />
  );
}
