import {sql} from 'drizzle-orm';

/**
 * SQL for the UUID array `placeholderName`. The subquery hides the array's
 * length, for which PostgreSQL would plan every execution again.
 */
export function bindIdList(placeholderName) {
  return sql`(select ${sql.placeholder(placeholderName)}::uuid[])::uuid[]`;
}

export function isInIdList(column, placeholderName) {
  return sql`${column} = any(${bindIdList(placeholderName)})`;
}
