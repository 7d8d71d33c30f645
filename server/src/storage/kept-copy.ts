import {renameSync, utimesSync} from 'node:fs';
import type {CopyStatus} from '@city/contract';
import {Logger} from '@nestjs/common';
import pLimit from 'p-limit';
import {instantAt} from '../common/calendar.ts';
import type {Config} from '../common/config.ts';
import {copyFile, draftFile, openCopy} from './copy-file.ts';
import type {Copy, CopyPlan} from './copy-plan.ts';
import type {CopyOutcome} from './copy-worker.ts';
import {removeDatabase} from './database.ts';
import {isIntact} from './seal.ts';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 30 * 60 * 1000;

type Keeper = {refresh(): Promise<CopyOutcome>; swapped(): void};

/** The life of one local copy: its schedule, its retries and its swaps. */
export class KeptCopy {
  current?: Copy;
  progress?: CopyStatus['progress'];
  private readonly log = new Logger('Copies');
  private readonly oneAtATime = pLimit(1);
  private error?: string;
  private failures = 0;
  private timer?: NodeJS.Timeout;
  private stopped = false;

  constructor(
    readonly plan: CopyPlan,
    private readonly config: Config,
    private readonly keeper: Keeper,
  ) {
    if (!isIntact(copyFile(config, plan))) {
      removeDatabase(copyFile(config, plan));
    }
    this.current = openCopy(config, plan);
  }

  /** An expired copy that is standing in for a source that failed. */
  get stale(): boolean {
    return this.error !== undefined && this.dueInMs() <= 0;
  }

  /** Resolves once there is a fresh copy, or the first try at one has failed. */
  async start(): Promise<void> {
    if (this.dueInMs() > 0 && !this.plan.needs) {
      this.checkIn(this.dueInMs());
    } else {
      await this.check();
    }
  }

  check(): Promise<void> {
    return this.oneAtATime(async () => {
      try {
        this.accept(await this.keeper.refresh());
      } catch (error) {
        this.retryLater((error as Error).message);
      }
      this.progress = undefined;
    });
  }

  discard(): void {
    this.log.warn(`${this.plan.name} is damaged and will be loaded again`);
    this.close();
    removeDatabase(copyFile(this.config, this.plan));
    this.checkIn(0);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.close();
  }

  status(): CopyStatus {
    const {current, error, progress} = this;
    const settled = this.stale ? 'stale' : 'ready';
    const absent = error ? 'failed' : 'loading';
    return {
      name: this.plan.name,
      state: current ? settled : absent,
      checkedAt: current && instantAt(current.checkedAt),
      progress,
      error,
    };
  }

  private accept(outcome: CopyOutcome): void {
    const file = copyFile(this.config, this.plan);
    if (outcome === 'drafted') {
      // Windows cannot replace a file that is open.
      this.close();
      try {
        renameSync(draftFile(this.config, this.plan), file);
      } finally {
        this.current = openCopy(this.config, this.plan);
      }
      this.keeper.swapped();
    } else if (this.current) {
      this.current.checkedAt = Date.now();
      utimesSync(file, new Date(), new Date());
    }
    this.error = undefined;
    this.failures = 0;
    this.checkIn(this.dueInMs());
  }

  private retryLater(error: string): void {
    if (this.stopped) {
      return;
    }
    if (error !== this.error) {
      this.log.warn(`${this.plan.name} was not loaded: ${error}`);
    }
    this.error = error;
    this.checkIn(
      Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS),
    );
  }

  private dueInMs(): number {
    return (
      (this.current?.checkedAt ?? 0) +
      this.plan.checkEverySec * 1000 -
      Date.now()
    );
  }

  private checkIn(ms: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) {
      this.timer = setTimeout(() => this.check(), Math.max(ms, 0)).unref();
    }
  }

  private close(): void {
    this.current?.db.close();
    this.current = undefined;
  }
}
