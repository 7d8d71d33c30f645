import {mkdir, open} from 'node:fs/promises';
import {dirname} from 'node:path';
import {parentPort} from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import type {Config} from '../common/config.ts';
import {copyFile, draftFile, labelCopy, openCopy} from './copy-file.ts';
import type {Copy, CopyContext, CopyPlan} from './copy-plan.ts';
import {removeDatabase} from './database.ts';
import {seal} from './seal.ts';

export type CopyTask = {module: string; name: string; config: Config};
export type CopyOutcome = 'unchanged' | 'drafted';
export type CopyProgress = {name: string; done: number; total: number};

async function findPlan({module, name}: CopyTask): Promise<CopyPlan> {
  const exported = Object.values<CopyPlan | CopyPlan[]>(await import(module));
  const plan = exported
    .flat()
    .find(value => value?.name === name && value.module === module);
  if (!plan) {
    throw new Error(`${module} does not export the plan ${name}`);
  }
  return plan;
}

async function writeDraft(
  plan: CopyPlan,
  context: CopyContext,
  version: string | undefined,
): Promise<void> {
  const file = draftFile(context.config, plan);
  await mkdir(dirname(file), {recursive: true});
  removeDatabase(file);
  const db = new Sqlite(file);
  try {
    // A draft that is cut short is thrown away, so one flush at the end is enough.
    db.pragma('journal_mode = MEMORY');
    db.pragma('synchronous = OFF');
    const summary = await plan.build(db, context);
    labelCopy(db, {layout: plan.layout, version, summary});
    db.close();
    const handle = await open(file, 'r+');
    await handle.sync().finally(() => handle.close());
    seal(file, copyFile(context.config, plan));
  } catch (error) {
    db.close();
    removeDatabase(file);
    throw error;
  }
}

/** Checks one copy and, if its source changed, writes a draft of the next one. */
export default async function refreshCopy(
  task: CopyTask,
): Promise<CopyOutcome> {
  const plan = await findPlan(task);
  const opened: (Copy | undefined)[] = [];
  const context: CopyContext = {
    config: task.config,
    need(other) {
      const copy = context.open(other);
      if (!copy) {
        throw new Error(`it waits for ${other.name}`);
      }
      return copy;
    },
    open(other) {
      const copy = openCopy(task.config, other);
      opened.push(copy);
      return copy;
    },
    progress(done, total) {
      parentPort?.postMessage({
        name: plan.name,
        done,
        total,
      } satisfies CopyProgress);
    },
  };
  try {
    const version = await plan.version?.(context);
    if (version !== undefined && version === context.open(plan)?.version) {
      return 'unchanged';
    }
    await writeDraft(plan, context, version);
    return 'drafted';
  } catch (error) {
    // SQLite's own error type loses its message on the way between threads.
    throw new Error((error as Error).message);
  } finally {
    opened.forEach(copy => copy?.db.close());
  }
}
