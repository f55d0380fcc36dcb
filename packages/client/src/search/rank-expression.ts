/** Returns the SQL for the index of the value of `column` in `orderedValues`, which must be constants. */
export function buildRankExpression(column: string, orderedValues: readonly string[]): string {
  return `CASE ${column} ${orderedValues.map((value, index) => `WHEN '${value}' THEN ${index}`).join(' ')} END`;
}
