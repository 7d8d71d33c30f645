import type {Database, Statement} from 'better-sqlite3';

const compiled = new WeakMap<Database, Map<string, Statement>>();

/** Compiling a query takes longer than running it on an index, so each is compiled once. */
export function prepared<Params extends unknown[] | object, Row = unknown>(
  db: Database,
  sql: string,
): Statement<Params, Row> {
  const statements = compiled.get(db) ?? new Map<string, Statement>();
  const statement = statements.get(sql) ?? db.prepare(sql);
  compiled.set(db, statements.set(sql, statement));
  return statement as Statement<Params, Row>;
}
