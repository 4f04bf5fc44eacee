import {getTableColumns, sql} from 'drizzle-orm';

import {buildSearchKey} from './searchKeys.js';
import {localities} from '../../db/schema/localities.js';

const BATCH_SIZE = 5000;

export function buildPostcodeRow(fields) {
  return {
    searchKey: buildSearchKey(fields.postcode),
    isAlias: false,
    ...fields,
  };
}

/** Serializes imports until `tx` ends. Reads continue. */
export function lockLocalities(tx) {
  return tx.execute(sql`lock table ${localities} in share row exclusive mode`);
}

// One array parameter for each column: a VALUES list is far slower to build.
async function insertBatch(tx, rows) {
  const columnArrays = Object.entries(getTableColumns(localities)).map(
    ([key, column]) =>
      sql`${sql.param(rows.map(row => row[key]))}::${sql.raw(column.getSQLType())}[]`,
  );
  await tx
    .insert(localities)
    .select(sql`select * from unnest(${sql.join(columnArrays, sql`, `)})`);
}

/** `rows` is any iterable. */
export async function insertLocalities(tx, rows) {
  let batch = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      await insertBatch(tx, batch);
      batch = [];
    }
  }
  await insertBatch(tx, batch);
}
