import {statSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';
import type {Config} from '../common/config.ts';
import type {Copy, CopyPlan} from './copy-plan.ts';

type Label<Summary> = {layout: string; version?: string; summary: Summary};

export const copyFile = (config: Config, plan: CopyPlan): string =>
  join(config.dataDir, 'copies', `${plan.name}.sqlite`);

export const draftFile = (config: Config, plan: CopyPlan): string =>
  `${copyFile(config, plan)}.draft`;

export function labelCopy(db: Database, label: Label<unknown>): void {
  db.exec('CREATE TABLE copy_label (json TEXT NOT NULL)');
  db.prepare('INSERT INTO copy_label VALUES (?)').run(JSON.stringify(label));
}

/** Nothing if the file is missing, unreadable or of another layout. */
export function openCopy<Summary>(
  config: Config,
  plan: CopyPlan<Summary>,
): Copy<Summary> | undefined {
  const file = copyFile(config, plan);
  let db: Database | undefined;
  try {
    db = new Sqlite(file, {readonly: true});
    // A copy never changes, so its read lock is taken once, not for each query.
    db.pragma('locking_mode = EXCLUSIVE');
    // The default, 16 MB for each of many copies, repeats what the system caches.
    db.pragma('cache_size = -4000');
    const json = db.prepare('SELECT json FROM copy_label').pluck().get();
    const {layout, version, summary} = JSON.parse(
      json as string,
    ) as Label<Summary>;
    if (layout === plan.layout) {
      return {db, summary, version, checkedAt: statSync(file).mtimeMs};
    }
  } catch {
    // Every copy can be rebuilt, so an unreadable one counts as absent.
  }
  db?.close();
  return undefined;
}
