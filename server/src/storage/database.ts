import {mkdirSync, rmSync} from 'node:fs';
import {dirname} from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';

export const isDamage = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError &&
  /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

export function removeDatabase(file: string): void {
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    rmSync(file + suffix, {force: true});
  }
}

/** Opens a database and runs the migrations that it has not had yet. */
export function openDatabase(file: string, migrations: string[]): Database {
  mkdirSync(dirname(file), {recursive: true});
  const db = new Sqlite(file);
  try {
    db.pragma('journal_mode = WAL');
    db.pragma('synchronous = NORMAL');
    db.transaction(() => {
      const applied = db.pragma('user_version', {simple: true}) as number;
      migrations.slice(applied).forEach(sql => db.exec(sql));
      db.pragma(`user_version = ${migrations.length}`);
    }).immediate();
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}
