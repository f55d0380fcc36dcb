import type { Relation } from '@tracker/domain';
import { snakeCase } from 'change-case';

import type { RecordTables } from './record-tables.ts';

/** `IS TRUE` makes PostgreSQL hash the ids once. A join or `= ANY($2)` could compare every row with every id. */
function buildIsTargetCondition(idExpression: string): string {
  return `(${idExpression} IN (SELECT unnest($2::uuid[]))) IS TRUE`;
}

/** OFFSET keeps the lateral subquery an index lookup per parent, whatever the table statistics say. */
function buildChildSource({ type, field }: Relation): string {
  return `
    unnest($2::uuid[]) AS parent_id,
    LATERAL (SELECT * FROM ${type} WHERE owner_id = $1 AND ${snakeCase(field)} = parent_id OFFSET 0) AS child`;
}

/** Optional references have no index, so this reads each of the owner's rows once. */
function buildOptionalReferenceSource({ type, field, isArray }: Relation): string {
  const isReferenced = isArray
    ? `EXISTS (SELECT FROM unnest(${snakeCase(field)}) AS target_id WHERE ${buildIsTargetCondition('target_id')})`
    : buildIsTargetCondition(snakeCase(field));
  const wasReferenced = `cleared_references ? '${field}' AND EXISTS (
    SELECT FROM jsonb_array_elements_text(cleared_references -> '${field}') AS target_id
    WHERE ${buildIsTargetCondition('target_id::uuid')})`;
  return `${type} WHERE owner_id = $1 AND (${isReferenced} OR ${wasReferenced})`;
}

/** Selects the records of the owner $1 that reference one of the ids in $2, in time linear in rows plus ids. */
export function buildReferenceStatement(tables: RecordTables, relation: Relation): string {
  const source = relation.onDelete === 'clear' ? buildOptionalReferenceSource(relation) : buildChildSource(relation);
  return `SELECT ${tables[relation.type].jsonExpression}::json AS record FROM ${source} ORDER BY synced_at`;
}
