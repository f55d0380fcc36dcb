import { type DeploymentHistoryEntry, observeDeploymentHistory } from '@tracker/client';
import type { Environment } from '@tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Rocket from 'lucide-react-native/icons/rocket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useRecord } from '../../data/use-record.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell, RowGroup } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DetailHeading } from '../../ui/detail-heading.tsx';
import { formatTimestampDay, joinDetails } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { formatBuild } from './format-build.ts';
import { useLatestDeployments } from './use-latest-deployments.ts';

function HistoryRow({ projectId, entry }: { projectId: string; entry: DeploymentHistoryEntry }): ReactNode {
  const { environmentId, versionId, buildId, isRollback } = entry;
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const hasDeliverables = useFeature('deliverables');
  const getDeletion = useRecordDeletion('deployments');
  return (
    <ListRow
      icon={isRollback ? Undo2 : Rocket}
      title={formatBuild(entry)}
      isMonospace
      subtitle={joinDetails(isRollback && 'Rollback', hasDeliverables && entry.deliverableNames.join(', '), entry.note)}
      detail={formatTimestampDay(entry.deployedAt, clock.getTime())}
      onPress={() => navigation.navigate('BuildEdit', { projectId, versionId, buildId })}
      actions={[
        {
          label: 'Deploy again',
          icon: Undo2,
          onSelect: () => navigation.navigate('DeploymentEdit', { projectId, environmentId, buildId }),
        },
        getDeletion(entry.id, formatBuild(entry)).action,
      ]}
    />
  );
}

function EnvironmentOverview({ environment }: { environment: Environment }): ReactNode {
  const { clock } = useServices();
  const getLatestDeployments = useLatestDeployments(environment.projectId);
  const deployments = getLatestDeployments(environment.id);
  return (
    <>
      <DetailHeading title={environment.name} description={environment.description} />
      <TextConflictNotice recordId={environment.id} />
      {deployments.length > 0 && (
        <RowGroup>
          {deployments.map((deployment) => (
            <ListRow
              key={deployment.id}
              title={formatBuild(deployment)}
              isMonospace
              subtitle={joinDetails(
                deployment.deliverableNames.join(', '),
                `Since ${formatTimestampDay(deployment.deployedAt, clock.getTime())}`,
              )}
              trailing={<Chip label="Current" color="green" />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function DeploymentHistory({ environment }: { environment: Environment }): ReactNode {
  const navigation = useAppNavigation();
  const scope = { projectId: environment.projectId, environmentId: environment.id };
  const entries = usePagedQuery(observeDeploymentHistory, scope);
  return (
    <ListScreen
      {...entries}
      getKey={(entry) => entry.id}
      renderItem={(entry, position) => (
        <RowCell {...position}>
          <HistoryRow projectId={scope.projectId} entry={entry} />
        </RowCell>
      )}
      header={
        <View style={styles.header}>
          <EnvironmentOverview environment={environment} />
          <Button
            label="Log deployment"
            variant="primary"
            onPress={() => navigation.navigate('DeploymentEdit', scope)}
          />
          <Section title="History" />
        </View>
      }
      emptyState={<EmptySection text="Nothing has been deployed here yet." />}
    />
  );
}

export function EnvironmentDetailScreen({ navigation, route }: ScreenProps<'EnvironmentDetail'>): ReactNode {
  const { environmentId } = route.params;
  const environment = useRecord('environments', environmentId);
  const hasVersions = useFeature('versions');
  useCloseOnDeletion(environmentId);

  if (environment === undefined) return <LoadingState />;
  if (environment === null) return <MissingRecord type="environments" />;
  return (
    <>
      <ScreenHeader title="">
        <IconButton
          icon={Pencil}
          label="Edit environment"
          onPress={() => navigation.navigate('EnvironmentEdit', { projectId: environment.projectId, environmentId })}
        />
      </ScreenHeader>
      {hasVersions ? (
        <DeploymentHistory environment={environment} />
      ) : (
        <Screen>
          <EnvironmentOverview environment={environment} />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
