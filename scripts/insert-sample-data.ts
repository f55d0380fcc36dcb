import type { RecordTransaction } from '@tracker/client';
import { getCalendarDate, STAGES } from '@tracker/domain';

import {
  SAMPLE_PROJECTS,
  SAMPLE_REPORTERS,
  type SampleIssue,
  type SampleProject,
  type SampleVersion,
} from './sample-projects.ts';

const DAY_MS = 86_400_000;
const PROJECT_CREATION_DAY = -90;

/** By index in `STAGES`, the typical days from an issue's creation to its entering that stage. */
const STAGE_ENTRY_DAYS = [0, 2.4, 3.2, 4.6, 8.4, 10];

interface ProjectContext {
  transaction: RecordTransaction;
  projectId: string;
  /** Ids of reporters, environments and versions. */
  idsByName: Map<string | undefined, string>;
  deliverableIds: string[];
}

function getTimestamp(day: number): string {
  return new Date(Date.now() + day * DAY_MS).toISOString();
}

function getDate(day: number): string {
  return getCalendarDate(new Date(getTimestamp(day)));
}

function getMetadata(createdDay: number, updatedDay = createdDay): { createdAt: string; updatedAt: string } {
  return { createdAt: getTimestamp(createdDay), updatedAt: getTimestamp(updatedDay) };
}

function insertVersion(context: ProjectContext, { targetDay, builds = [], ...fields }: SampleVersion): void {
  const { transaction, projectId, idsByName, deliverableIds } = context;
  const targetDate = getDate(targetDay);
  const releasedAt = fields.status === 'released' ? targetDate : null;
  const version = transaction.insertRecord('versions', {
    ...fields,
    projectId,
    targetDate,
    releasedAt,
    ...getMetadata(PROJECT_CREATION_DAY),
  });
  idsByName.set(version.label, version.id);

  for (const { number, day, environments } of builds) {
    const builtAt = getTimestamp(day);
    const build = transaction.insertRecord('builds', { versionId: version.id, number, builtAt, deliverableIds });
    for (const environmentId of environments.flatMap((name) => idsByName.get(name) ?? [])) {
      transaction.insertRecord('deployments', { buildId: build.id, environmentId, deployedAt: builtAt });
    }
  }
}

/** Each issue has its own pace, which never puts a stage change in the future. */
function getStageEntryDay(createdDay: number, issueNumber: number, stageIndex: number): number {
  const durationFactor = Math.min(0.6 + (issueNumber % 4) * 0.3, -createdDay / 12);
  return createdDay + (STAGE_ENTRY_DAYS[stageIndex] ?? 0) * durationFactor;
}

function insertIssue({ transaction, projectId, idsByName }: ProjectContext, sample: SampleIssue, number: number): void {
  const { day, version, reporter, notes = [], stage = 'reported', ...fields } = sample;
  const stepCount = STAGES.indexOf(stage);
  const { id: issueId } = transaction.insertRecord('issues', {
    ...fields,
    ...getMetadata(day, getStageEntryDay(day, number, stepCount)),
    projectId,
    number,
    stage,
    resolution: stage === 'closed' ? 'fixed' : null,
    versionId: idsByName.get(version),
    reporterId: idsByName.get(reporter),
  });
  for (const [index, to] of STAGES.slice(1, stepCount + 1).entries()) {
    transaction.insertRecord('stage_changes', {
      issueId,
      from: STAGES[index],
      to,
      at: getTimestamp(getStageEntryDay(day, number, index + 1)),
    });
  }
  for (const body of notes) transaction.insertRecord('issue_notes', { issueId, body, ...getMetadata(day / 2) });
}

function insertProject(transaction: RecordTransaction, sample: SampleProject, reporterIds: [string, string][]): void {
  const { name, description } = sample;
  const { id: projectId } = transaction.insertRecord('projects', {
    name,
    description,
    ...getMetadata(PROJECT_CREATION_DAY),
  });
  const deliverableIds = sample.deliverables.map(
    (fields) => transaction.insertRecord('deliverables', { ...fields, projectId }).id,
  );
  const context: ProjectContext = { transaction, projectId, idsByName: new Map(reporterIds), deliverableIds };

  for (const fields of sample.dependencies) transaction.insertRecord('dependencies', { ...fields, projectId });
  for (const name of sample.environments)
    context.idsByName.set(name, transaction.insertRecord('environments', { projectId, name }).id);
  for (const version of sample.versions) insertVersion(context, version);
  for (const [index, issue] of sample.issues.entries()) insertIssue(context, issue, index + 1);
  for (const { day, ...fields } of sample.journalEntries) {
    transaction.insertRecord('journal_entries', {
      ...fields,
      projectId,
      writtenAt: getTimestamp(day),
      writtenOn: getDate(day),
    });
  }
}

export function insertSampleData(transaction: RecordTransaction): void {
  const reporterIds = SAMPLE_REPORTERS.map((fields): [string, string] => [
    fields.name,
    transaction.insertRecord('reporters', fields).id,
  ]);
  for (const project of SAMPLE_PROJECTS) insertProject(transaction, project, reporterIds);
}
