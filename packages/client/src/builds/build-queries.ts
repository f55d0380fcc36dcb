import {
  type Build,
  type Deliverable,
  type DeploymentDraft,
  type Environment,
  suggestNextLabel,
} from '@tracker/domain';
import { type Observable, take } from 'rxjs';
import sql, { raw } from 'sql-template-tag';

import { getDeliverables } from '../deliverables/deliverable-queries.ts';
import { getEnvironments } from '../environments/environment-queries.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

const NEWEST_FIRST = raw('ORDER BY built_at DESC, created_at DESC, id DESC');

export interface BuildSummary {
  build: Build;
  deliverableNames: string[];
  /** Each environment once, in the order of the build's first deployment to it. */
  environmentNames: string[];
}

/** The parents of a build. */
export interface BuildScope {
  projectId: string;
  versionId: string;
}

export interface PreviousBuild extends Pick<Build, 'deliverableIds'> {
  environmentIds: string[];
}

export interface BuildChoices {
  suggestedNumber: string;
  /** The project's newest deployed build, or its newest build when none is deployed. */
  previousBuild: PreviousBuild | null;
  deliverables: Deliverable[];
  environments: Environment[];
}

/** A version's builds, newest first. */
export function observeBuildSummaries(
  store: RecordStore,
  { projectId, versionId }: BuildScope,
  limit: number,
): Observable<BuildSummary[]> {
  return store.observeQuery(['builds', 'deployments', 'deliverables', 'environments'], async () => {
    const builds = await store.findRecords(
      'builds',
      sql`WHERE version_id = ${versionId} ${NEWEST_FIRST} LIMIT ${limit}`,
    );
    const deliverables = await getDeliverables(store, projectId);
    const targets = await store.executeSql<{ buildId: string; name: string }>(sql`
      SELECT build_id AS buildId, name FROM deployments CROSS JOIN environments ON environments.id = environment_id
      WHERE build_id IN ${createSqlList(builds.map((build) => build.id))}
      GROUP BY build_id, environment_id ORDER BY min(deployed_at), name`);

    return builds.map((build) => ({
      build,
      deliverableNames: deliverables.filter(({ id }) => build.deliverableIds.includes(id)).map(({ name }) => name),
      environmentNames: targets.filter(({ buildId }) => buildId === build.id).map(({ name }) => name),
    }));
  });
}

/** Newest first. */
export async function getBuildNumbers(reader: RecordReader, versionId: string): Promise<string[]> {
  const rows = await reader.executeSql<{ number: string }>(
    sql`SELECT number FROM builds WHERE version_id = ${versionId} ${NEWEST_FIRST}`,
  );
  return rows.map((row) => row.number);
}

/** Continues from the version's newest build, or from the project's when the version has none. */
async function suggestBuildNumber(reader: RecordReader, { projectId, versionId }: BuildScope): Promise<string> {
  const usedNumbers = await getBuildNumbers(reader, versionId);
  const [projectBuild] = await reader.findRecords(
    'builds',
    sql`WHERE version_id IN (SELECT id FROM versions WHERE project_id = ${projectId}) ${NEWEST_FIRST} LIMIT 1`,
  );
  return suggestNextLabel(usedNumbers[0] ?? projectBuild?.number ?? '0', usedNumbers);
}

async function findPreviousBuild(reader: RecordReader, projectId: string): Promise<PreviousBuild | null> {
  // `+` drops the column's TEXT affinity, with which SQLite would not use the index on the expression `build_id`.
  const [build] = await reader.findRecords(
    'builds',
    sql`WHERE version_id IN (SELECT id FROM versions WHERE project_id = ${projectId})
      ORDER BY EXISTS (SELECT 1 FROM deployments WHERE build_id = +builds.id) DESC, built_at DESC, id DESC LIMIT 1`,
  );
  if (!build) return null;

  const targets = await reader.executeSql<{ id: string }>(
    sql`SELECT DISTINCT environment_id AS id FROM deployments WHERE build_id = ${build.id}`,
  );
  return { deliverableIds: build.deliverableIds, environmentIds: targets.map((target) => target.id) };
}

export function observeBuildChoices(store: RecordStore, scope: BuildScope): Observable<BuildChoices> {
  return store.observeQuery(['builds', 'deployments', 'deliverables', 'environments'], async () => ({
    previousBuild: await findPreviousBuild(store, scope.projectId),
    suggestedNumber: await suggestBuildNumber(store, scope),
    deliverables: await getDeliverables(store, scope.projectId),
    environments: await getEnvironments(store, scope.projectId),
  }));
}

/** A build's deployments, oldest first. Emits once, because an editor compares its edits with this state. */
export function observeInitialDeployments(store: RecordStore, buildId: string | null): Observable<DeploymentDraft[]> {
  const query = sql`
    SELECT id, environment_id AS environmentId, deployed_at AS deployedAt, note FROM deployments
    WHERE build_id = ${buildId} ORDER BY deployed_at, id`;
  return store.observeQuery([], () => store.executeSql<DeploymentDraft>(query)).pipe(take(1));
}

export interface ProjectBuild extends Pick<Build, 'id' | 'builtAt'> {
  buildNumber: string;
  versionLabel: string;
}

/** The builds of all of a project's versions, newest first. */
export function observeProjectBuilds(store: RecordStore, projectId: string): Observable<ProjectBuild[]> {
  return store.observeQuery(['builds', 'versions'], () =>
    store.executeSql<ProjectBuild>(sql`
      SELECT builds.id, built_at AS builtAt, number AS buildNumber, label AS versionLabel
      FROM versions CROSS JOIN builds ON version_id = versions.id
      WHERE project_id = ${projectId} ORDER BY built_at DESC, builds.id DESC`),
  );
}
