/**
 * Returns `(db, parameters) => rows` for the query that `buildQuery(db)` writes
 * with `sql.placeholder`. `db` may be a transaction. `name` must be unique.
 */
export function definePreparedQuery(name, buildQuery) {
  const statementByDb = new WeakMap();
  return (db, parameters) => {
    if (!statementByDb.has(db)) {
      statementByDb.set(db, buildQuery(db).prepare(name));
    }
    return statementByDb.get(db).execute(parameters);
  };
}
