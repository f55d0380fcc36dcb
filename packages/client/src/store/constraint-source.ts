import type { RecordLabel, UndeleteConstraintSource } from '@tracker/domain';
import { snakeCase } from 'change-case';
import sql, { raw } from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordReader } from './record-reader.ts';

export function createConstraintSource(reader: RecordReader): UndeleteConstraintSource {
  return {
    findLabels({ type, field, parentField }, parentIds) {
      return reader.executeSql<RecordLabel>(sql`
        SELECT id, ${raw(snakeCase(parentField))} AS parentId, ${raw(snakeCase(field))} AS label FROM ${raw(type)}
        WHERE parentId IN ${createSqlList(parentIds)}`);
    },

    findIssueKinds: () => reader.selectRecords(sql`SELECT document FROM records WHERE type = 'issue_kinds'`),

    async findUsedKindIds(kindIds, excludedIssueIds) {
      const rows = await reader.executeSql<{ kindId: string }>(sql`
        SELECT DISTINCT kind_id AS kindId FROM issues
        WHERE kind_id IN ${createSqlList(kindIds)} AND id NOT IN ${createSqlList(excludedIssueIds)}`);
      return rows.map((row) => row.kindId);
    },
  };
}
