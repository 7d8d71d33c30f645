import {join} from 'node:path';
import {crc32} from 'node:zlib';
import {Logger, type OnApplicationShutdown} from '@nestjs/common';
import type {Database} from 'better-sqlite3';
import {digest} from '../common/digest.ts';
import {isDamage, openDatabase, removeDatabase} from './database.ts';
import {prepared} from './statements.ts';

const MIGRATIONS = [
  `CREATE TABLE replies (
     key TEXT PRIMARY KEY, fetchedAt INTEGER NOT NULL, bytes INTEGER NOT NULL,
     checksum INTEGER NOT NULL, body TEXT NOT NULL);
   CREATE INDEX replies_by_age ON replies (fetchedAt, bytes);`,
];
const MAX_BYTES = 256 * 1024 * 1024;
/** How long an expired reply may stand in for a source that fails. */
const KEEP_MS = 7 * 24 * 3600 * 1000;

export type Reply = {body: string; fetchedAt: number};

/** The city's replies, by a digest of their URL. A broken cache is only a miss. */
export class ReplyCache implements OnApplicationShutdown {
  private readonly log = new Logger('Cache');
  private readonly file: string;
  private db?: Database;
  private bytesSinceTrim = Infinity;

  constructor(
    dataDir: string,
    private readonly maxBytes: number = MAX_BYTES,
  ) {
    this.file = join(dataDir, 'cache.sqlite');
  }

  get(url: string): Reply | undefined {
    const row = this.attempt(db =>
      prepared<[string, number], Reply & {checksum: number}>(
        db,
        'SELECT body, fetchedAt, checksum FROM replies WHERE key = ? AND fetchedAt > ?',
      ).get(digest(url), Date.now() - KEEP_MS),
    );
    return row && row.checksum === crc32(row.body)
      ? {body: row.body, fetchedAt: row.fetchedAt}
      : undefined;
  }

  set(url: string, {body, fetchedAt}: Reply): void {
    const bytes = Buffer.byteLength(body);
    this.attempt(db => {
      prepared<unknown[]>(
        db,
        'REPLACE INTO replies VALUES (?, ?, ?, ?, ?)',
      ).run(digest(url), fetchedAt, bytes, crc32(body), body);
      this.bytesSinceTrim += bytes;
      if (this.bytesSinceTrim > this.maxBytes / 10) {
        this.trim(db);
      }
    });
  }

  onApplicationShutdown(): void {
    this.db?.close();
  }

  private trim(db: Database): void {
    db.prepare(
      `DELETE FROM replies WHERE rowid IN (
         SELECT rowid FROM (
           SELECT rowid, fetchedAt, sum(bytes) OVER (ORDER BY fetchedAt DESC, rowid DESC) AS kept FROM replies)
         WHERE kept > ? OR fetchedAt < ?)`,
    ).run(this.maxBytes * 0.9, Date.now() - KEEP_MS);
    this.bytesSinceTrim = 0;
  }

  private attempt<T>(work: (db: Database) => T): T | undefined {
    try {
      this.db ??= openDatabase(this.file, MIGRATIONS);
      return work(this.db);
    } catch (error) {
      this.log.warn(`Not used for one request: ${String(error)}`);
      if (isDamage(error)) {
        this.db?.close();
        this.db = undefined;
        removeDatabase(this.file);
      }
      return undefined;
    }
  }
}
