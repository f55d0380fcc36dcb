import { observeDeliverables } from '@tracker/client';
import type { Deliverable } from '@tracker/domain';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';

import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

function DeliverableRow({ deliverable }: { deliverable: Deliverable }): ReactNode {
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('deliverables');
  const { id: deliverableId, projectId, name } = deliverable;
  return (
    <ListRow
      icon={Package}
      title={name}
      subtitle={deliverable.kind}
      onPress={() => navigation.navigate('DeliverableEdit', { projectId, deliverableId })}
      actions={[getDeletion(deliverableId, name).action]}
    />
  );
}

export function DeliverablesSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const deliverables = useLiveQuery(observeDeliverables, projectId, PREVIEW_LIMIT);
  return (
    <Section
      title="Deliverables"
      action={
        <AddButton label="Add deliverable" onPress={() => navigation.navigate('DeliverableEdit', { projectId })} />
      }
    >
      <SectionPreview
        items={deliverables}
        renderRow={(deliverable) => <DeliverableRow key={deliverable.id} deliverable={deliverable} />}
        emptyText="What you ship, such as an app, a library or a CLI."
        seeAllLabel="See all deliverables"
        onSeeAll={() => navigation.navigate('Deliverables', { projectId })}
      />
    </Section>
  );
}

export function DeliverablesScreen({ navigation, route }: ScreenProps<'Deliverables'>): ReactNode {
  const deliverables = usePagedQuery(observeDeliverables, route.params.projectId);
  return (
    <SectionScreen
      {...deliverables}
      title="Deliverables"
      getKey={(deliverable) => deliverable.id}
      renderRow={(deliverable) => <DeliverableRow deliverable={deliverable} />}
      addAction={{ label: 'Add deliverable', onPress: () => navigation.navigate('DeliverableEdit', route.params) }}
      emptyState={{ icon: Package, title: 'No deliverables yet' }}
    />
  );
}
