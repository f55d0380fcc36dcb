import { type AnyRecord, getFieldValue, type RecordType } from '@tracker/domain';

/** A column of an entity table, and the record field that it stores. */
export interface Column {
  field: string;
  name: string;
  sqlType: string;
  isNullable: boolean;
}

/** A value of these types is a string without any character that JSON or an array literal escapes. */
const UNESCAPED_TYPES = ['uuid', 'timestamptz'];

/** PostgreSQL names an array type after its element type, with a leading underscore. */
function isArrayColumn({ sqlType }: Column): boolean {
  return sqlType.startsWith('_');
}

/** Returns a `format()` specifier and its argument. `to_json` is slow, so it is left out where nothing needs escaping. */
function getJsonFormat({ name, sqlType, isNullable }: Column): { specifier: string; argument: string } {
  const value =
    sqlType === 'timestamptz' ? `to_char("${name}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : `"${name}"`;

  if (isNullable) return { specifier: '%s', argument: `coalesce(to_json(${value}), 'null')` };
  if (UNESCAPED_TYPES.includes(sqlType)) return { specifier: '"%s"', argument: value };
  if (['json', 'jsonb', 'int4', 'int8'].includes(sqlType)) return { specifier: '%s', argument: value };
  return { specifier: '%s', argument: `to_json(${value})` };
}

/**
 * Returns an expression for the current row as the JSON text of a record. PostgreSQL builds it, because pg would shift
 * `date` values by time zone and return `bigint` as a string.
 */
export function buildJsonExpression(type: RecordType, columns: Column[]): string {
  const members = columns.map((column) => `"${column.field}":${getJsonFormat(column).specifier}`);
  const formatArguments = columns.map((column) => getJsonFormat(column).argument);
  return `format('{"type":"${type}",${members.join(',')}}', ${formatArguments.join(', ')})`;
}

/** Takes a start time as $1, followed by `getColumnValues`. The nth record gets `synced_at` = $1 + n ms. */
export function buildInsertStatement(type: RecordType, columns: Column[]): string {
  const values = columns.map((column, index) =>
    isArrayColumn(column)
      ? `unnest($${index + 3}::text[])::${column.sqlType}`
      : `unnest($${index + 3}::${column.sqlType}[])`,
  );
  return `
    INSERT INTO ${type} (synced_at, ${columns.map(({ name }) => `"${name}"`).join(', ')})
    SELECT $1::timestamptz + generate_series(1, $2) * interval '1 ms', ${values.join(', ')}`;
}

/** Takes the same parameters as `buildInsertStatement`. */
export function buildUpsertStatement(type: RecordType, columns: Column[]): string {
  const assignments = columns.map(({ name }) => `"${name}" = excluded."${name}"`);
  return `${buildInsertStatement(type, columns)}
    ON CONFLICT (owner_id, id) DO UPDATE SET synced_at = excluded.synced_at, ${assignments.join(', ')}`;
}

function toArrayParameter(column: Column, values: unknown[]): unknown {
  // `unnest` would flatten nested arrays. `toPostgres` makes pg send each as one text element.
  if (isArrayColumn(column)) return values.map((value) => ({ toPostgres: () => value }));
  // pg would escape each element, which these validated values never need.
  if (UNESCAPED_TYPES.includes(column.sqlType)) return `{${values.map((value) => value ?? 'NULL').join(',')}}`;
  return values;
}

/** Returns one array parameter per column. */
export function getColumnValues(columns: Column[], records: AnyRecord[]): unknown[] {
  return columns.map((column) =>
    toArrayParameter(
      column,
      records.map((record) => getFieldValue(record, column.field)),
    ),
  );
}
