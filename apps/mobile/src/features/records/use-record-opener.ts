import type { RecordStore } from '@tracker/client';
import { type AnyRecord, FEATURE_BY_RECORD_TYPE, isFeatureEnabled, type Settings } from '@tracker/domain';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { type AppNavigation, useAppNavigation } from '../../navigation/route-types.ts';

async function openBuild(navigation: AppNavigation, store: RecordStore, buildId: string): Promise<void> {
  const build = await store.findRecord('builds', buildId);
  const version = await store.findRecord('versions', build?.versionId ?? null);
  if (version) navigation.navigate('BuildEdit', { projectId: version.projectId, versionId: version.id, buildId });
  else toast("This build hasn't finished syncing");
}

async function openRecord(navigation: AppNavigation, store: RecordStore, record: AnyRecord): Promise<void> {
  const { id } = record;
  switch (record.type) {
    case 'settings':
      return navigation.navigate('Settings', undefined, { pop: true });
    case 'issue_kinds':
      return navigation.navigate('IssueKindEdit', { kindId: id });
    case 'reporters':
      return navigation.navigate('ReporterEdit', { reporterId: id });
    case 'projects':
      return navigation.navigate('ProjectDetail', { projectId: id });
    case 'deliverables':
      return navigation.navigate('DeliverableEdit', { projectId: record.projectId, deliverableId: id });
    case 'dependencies':
      return navigation.navigate('DependencyEdit', { projectId: record.projectId, dependencyId: id });
    case 'environments':
      return navigation.navigate('EnvironmentEdit', { projectId: record.projectId, environmentId: id });
    case 'versions':
      return navigation.navigate('VersionDetail', { versionId: id });
    case 'builds':
      return openBuild(navigation, store, id);
    case 'deployments':
      return openBuild(navigation, store, record.buildId);
    case 'issues':
      return navigation.navigate('IssueDetail', { issueId: id });
    case 'issue_notes':
    case 'stage_changes':
    case 'attachments':
    case 'email_logs':
      return navigation.navigate('IssueDetail', { issueId: record.issueId });
    case 'journal_entries':
      return navigation.navigate('JournalEdit', { entryId: id });
    case 'text_conflicts':
      return navigation.navigate('TextConflict', { conflictId: id });
  }
}

/** A deleted record has no screen, and neither has one whose feature is off. */
export function canOpenRecord(settings: Settings, record: AnyRecord): boolean {
  const feature = FEATURE_BY_RECORD_TYPE[record.type];
  return !record.deleted && (!feature || isFeatureEnabled(settings, feature));
}

/** Returns a function that opens a record of any type: its detail screen, else its editor, else its parent's screen. */
export function useRecordOpener(): (record: AnyRecord) => Promise<void> {
  const navigation = useAppNavigation();
  const store = useStore();
  return (record) => openRecord(navigation, store, record);
}
