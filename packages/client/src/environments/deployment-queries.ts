import {
  compareVersionLabels,
  type Deployment,
  isFeatureEnabled,
  isRollback,
  selectLatestDeployments,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';

import { getDeliverables } from '../deliverables/deliverable-queries.ts';
import { getSettings } from '../settings/settings-queries.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { INDEXED_VERSIONS } from '../versions/version-queries.ts';
import { getEnvironments } from './environment-queries.ts';

const OBSERVED_TYPES = ['deployments', 'builds', 'versions', 'deliverables', 'environments', 'settings'] as const;

interface DeployedBuild extends Pick<Deployment, 'id' | 'buildId' | 'environmentId' | 'deployedAt' | 'note'> {
  buildNumber: string;
  builtAt: string;
  versionId: string;
  versionLabel: string;
  deliverableIds: string[];
}

export interface DeploymentSummary extends DeployedBuild {
  deliverableNames: string[];
}

/** Newest first. */
async function findDeployedBuilds(reader: RecordReader, condition: Sql): Promise<DeployedBuild[]> {
  // `+` drops the column's TEXT affinity, with which SQLite would not use the index on the expression `build_id`.
  const rows = await reader.executeSql<Omit<DeployedBuild, 'deliverableIds'> & { deliverableIds: string }>(sql`
    SELECT deployments.id, build_id AS buildId, environment_id AS environmentId, deployed_at AS deployedAt, note,
      number AS buildNumber, built_at AS builtAt, version_id AS versionId, label AS versionLabel,
      deliverable_ids AS deliverableIds
    FROM ${INDEXED_VERSIONS} CROSS JOIN builds ON version_id = versions.id CROSS JOIN deployments ON build_id = +builds.id
    WHERE ${condition} ORDER BY deployed_at DESC, deployments.created_at DESC, deployments.id DESC`);
  return rows.map((row) => ({ ...row, deliverableIds: JSON.parse(row.deliverableIds) }));
}

async function addDeliverableNames(
  reader: RecordReader,
  projectId: string,
  deployments: DeployedBuild[],
): Promise<DeploymentSummary[]> {
  const deliverables = await getDeliverables(reader, projectId);
  return deployments.map((deployment) => ({
    ...deployment,
    deliverableNames: deliverables.filter(({ id }) => deployment.deliverableIds.includes(id)).map(({ name }) => name),
  }));
}

async function getLatestDeployments(reader: RecordReader, projectId: string): Promise<DeploymentSummary[]> {
  const deployments = await findDeployedBuilds(reader, sql`project_id = ${projectId}`);
  const hasDeliverables = isFeatureEnabled(await getSettings(reader), 'deliverables');
  const latestDeployments = selectLatestDeployments(
    hasDeliverables ? deployments : deployments.map((deployment) => ({ ...deployment, deliverableIds: [] })),
  );
  return addDeliverableNames(reader, projectId, latestDeployments);
}

/**
 * What each of a project's environments runs, newest first. An entry names the deliverables it is the latest for. While
 * deliverables are off, each environment has one entry.
 */
export function observeLatestDeployments(store: RecordStore, projectId: string): Observable<DeploymentSummary[]> {
  return store.observeQuery(OBSERVED_TYPES, () => getLatestDeployments(store, projectId));
}

export interface DeploymentHistoryEntry extends DeploymentSummary {
  isRollback: boolean;
}

/** Newest first. */
export function observeDeploymentHistory(
  store: RecordStore,
  { projectId, environmentId }: { projectId: string; environmentId: string },
  limit: number,
): Observable<DeploymentHistoryEntry[]> {
  return store.observeQuery(OBSERVED_TYPES, async () => {
    const deployments = await findDeployedBuilds(
      store,
      sql`project_id = ${projectId} AND environment_id = ${environmentId}`,
    );
    const page = await addDeliverableNames(store, projectId, deployments.slice(0, limit));
    return page.map((entry, index) => ({ ...entry, isRollback: isRollback(entry, deployments.slice(index + 1)) }));
  });
}

export interface VersionAvailability {
  environmentId: string;
  environmentName: string;
  /** `partial`: only some of the environment's deliverables have the version. */
  status: 'deployed' | 'partial' | 'absent';
  /** The environment's latest deployments that have the version. */
  deployments: DeploymentSummary[];
}

/** One entry per environment of the version's project. A higher version is taken to contain the lower ones. */
export function observeVersionAvailability(
  store: RecordStore,
  versionId: string | null,
): Observable<VersionAvailability[]> {
  return store.observeQuery(OBSERVED_TYPES, async () => {
    const version = await store.findRecord('versions', versionId);
    if (!version) return [];

    const latestDeployments = await getLatestDeployments(store, version.projectId);
    const environments = await getEnvironments(store, version.projectId);
    return environments.map(({ id: environmentId, name: environmentName }): VersionAvailability => {
      const current = latestDeployments.filter((deployment) => deployment.environmentId === environmentId);
      const deployments = current.filter(({ versionLabel }) => compareVersionLabels(versionLabel, version.label) >= 0);
      const availability = { environmentId, environmentName, deployments };
      if (deployments.length === 0) return { ...availability, status: 'absent' };
      return { ...availability, status: deployments.length < current.length ? 'partial' : 'deployed' };
    });
  });
}
