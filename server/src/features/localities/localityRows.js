import {setImmediate} from 'node:timers/promises';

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

function takeBatch(rowIterator) {
  return Array.from(
    {length: BATCH_SIZE},
    () => rowIterator.next().value,
  ).filter(Boolean);
}

/** `rows` is any iterable. Each batch is read while PostgreSQL inserts the previous one. */
export async function insertLocalities(tx, rows) {
  const rowIterator = rows[Symbol.iterator]();
  let batch = takeBatch(rowIterator);
  while (batch.length > 0) {
    [batch] = await Promise.all([
      setImmediate().then(() => takeBatch(rowIterator)),
      insertBatch(tx, batch),
    ]);
  }
}
