import type { NewFields, Project } from '@tracker/domain';

import type { RecordStore } from '../store/record-store.ts';

export function createProject(store: RecordStore, fields: NewFields<'projects'>): Promise<Project> {
  return store.runTransaction((transaction) => transaction.insertRecord('projects', fields));
}

export function updateProject(
  store: RecordStore,
  projectId: string,
  changes: Partial<NewFields<'projects'>>,
): Promise<Project> {
  return store.runTransaction(async (transaction) =>
    transaction.updateRecord(await transaction.getRecord('projects', projectId), changes),
  );
}
