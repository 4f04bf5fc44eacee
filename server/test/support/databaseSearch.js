import {sql} from 'drizzle-orm';

import {testServer} from './testServer.js';

/** Returns the tables, in any schema, with a row that contains one of `texts` in any case. */
export async function findTablesContaining(...texts) {
  const {rows: tables} = await testServer.db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({schemaname, tablename}) => sql`
      select ${`${schemaname}.${tablename}`}::text as table_name
      from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as searched_row
      where lower(searched_row::text) like any (${sql.param(texts.map(text => `%${text.toLowerCase()}%`))})`,
  );
  const {rows} = await testServer.db.execute(sql.join(searches, sql` union `));
  return rows.map(row => row.table_name).sort();
}
