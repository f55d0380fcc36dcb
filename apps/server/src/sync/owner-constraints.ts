import type { ConstraintSource, IssueKind, IssueNumber, LabelConstraint, RecordLabel } from '@tracker/domain';
import { snakeCase } from 'change-case';
import type pg from 'pg';

import { runPreparedQuery } from './prepared-query.ts';
import type { RecordTables } from './record-tables.ts';

/** The queries of constraint resolution, inside a push transaction. Every statement is scoped by `owner_id`. */
export function createConstraintSource(client: pg.PoolClient, tables: RecordTables, ownerId: string): ConstraintSource {
  function selectRows<Row extends pg.QueryResultRow>(text: string, ...values: unknown[]): Promise<Row[]> {
    return runPreparedQuery(client, text, [ownerId, ...values]);
  }

  return {
    findIssuesByNumber(issues) {
      // LIMIT keeps the subquery an index lookup per issue, whatever the table statistics say.
      return selectRows<IssueNumber>(
        `SELECT stored.id, pushed.project_id AS "projectId", pushed.number::float8 AS number
         FROM unnest($2::uuid[], $3::bigint[]) AS pushed (project_id, number), LATERAL (
           SELECT id FROM issues
           WHERE owner_id = $1 AND project_id = pushed.project_id AND number = pushed.number LIMIT 1) AS stored`,
        issues.map((issue) => issue.projectId),
        issues.map((issue) => issue.number),
      );
    },

    async findMaxIssueNumbers(projectIds) {
      const rows = await selectRows<{ id: string; max_number: number | null }>(
        `SELECT id, (SELECT max(number) FROM issues WHERE owner_id = $1 AND project_id = project.id)::float8 AS max_number
         FROM unnest($2::uuid[]) AS project (id)`,
        projectIds,
      );
      return new Map(rows.map((row) => [row.id, row.max_number ?? 0]));
    },

    findLabels({ type, field, parentField }: LabelConstraint, parentIds) {
      return selectRows<RecordLabel>(
        `SELECT id, ${snakeCase(parentField)} AS "parentId", ${snakeCase(field)} AS label FROM ${type}
         WHERE owner_id = $1 AND ${snakeCase(parentField)} = ANY($2::uuid[]) AND NOT deleted`,
        parentIds,
      );
    },

    async findIssueKinds() {
      const rows = await selectRows<{ record: IssueKind }>(
        `SELECT ${tables.issue_kinds.jsonExpression}::json AS record FROM issue_kinds WHERE owner_id = $1 ORDER BY sort_order`,
      );
      return rows.map((row) => row.record);
    },

    async findUsedKindIds(kindIds, excludedIssueIds) {
      const rows = await selectRows<{ kind_id: string }>(
        `SELECT DISTINCT kind_id FROM issues
         WHERE owner_id = $1 AND kind_id = ANY($2::uuid[]) AND id NOT IN (SELECT unnest($3::uuid[])) AND NOT deleted`,
        kindIds,
        excludedIssueIds,
      );
      return rows.map((row) => row.kind_id);
    },
  };
}
