import {sql} from 'drizzle-orm';

function formatColumn(column) {
  return column.dataType === 'date'
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/**
 * SQL that aggregates `columns` into one array of objects, with instants as ISO
 * 8601 text. For hundreds of rows, parsing it is faster than mapping each value.
 */
export function aggregateJsonRows(columns, {orderBy}) {
  const separator = sql`, `;
  const pairs = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${formatColumn(column)}`,
  );
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, separator)}) order by ${sql.join(orderBy, separator)}), '[]')`;
}
