import type {Database} from 'better-sqlite3';
import type {Config} from '../common/config.ts';

/** A finished local copy, open for reading. */
export type Copy<Summary = unknown> = {
  db: Database;
  summary: Summary;
  version?: string;
  /** When the source was last known to match it, in epoch milliseconds. */
  checkedAt: number;
};

export type CopyContext = {
  config: Config;
  /** The current copy of a plan that this one needs. Throws while there is none. */
  need<Summary>(plan: CopyPlan<Summary>): Copy<Summary>;
  /** A plan's current copy, such as this plan's own previous one. */
  open<Summary>(plan: CopyPlan<Summary>): Copy<Summary> | undefined;
  progress(done: number, total: number): void;
};

/** How to make one local copy. `version` and `build` run in a worker thread. */
export type CopyPlan<Summary = unknown> = {
  name: string;
  /** `import.meta.url` of a module that exports this plan, alone or in a list. */
  module: string;
  /** Changes with the tables or the summary; a file of another layout is never read. */
  layout: string;
  checkEverySec: number;
  /** Copies that this one is derived from. It is checked again when they change. */
  needs?: CopyPlan[];
  /** The source's version. While it stays the same, nothing is reloaded. */
  version?(context: CopyContext): Promise<string>;
  /** Fills an empty database and returns JSON to keep with it. Throwing keeps the old copy. */
  build(db: Database, context: CopyContext): Promise<Summary>;
};
