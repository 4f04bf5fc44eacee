import {sql} from 'drizzle-orm';

const MAX_CODE_POINT = sql`chr(1114111)`;

/**
 * SQL condition that `column` starts with `prefix`. Unlike LIKE, it has no
 * wildcards, and uses a text_pattern_ops index in a generic plan too.
 */
export function hasPrefix(column, prefix) {
  return sql`(${column} ~>=~ ${prefix} and ${column} ~<~ (${prefix} || ${MAX_CODE_POINT}))`;
}
