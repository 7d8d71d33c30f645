import type {OnApplicationShutdown} from '@nestjs/common';
import type {CopyStatus} from '@city/contract';
import {Piscina} from 'piscina';
import type {Config} from '../common/config.ts';
import type {Copy, CopyPlan} from './copy-plan.ts';
import type {CopyOutcome, CopyProgress, CopyTask} from './copy-worker.ts';
import {isDamage} from './database.ts';
import {KeptCopy} from './kept-copy.ts';

export type Reading<T> = {value: T; fetchedAt: number; stale: boolean};

/** Keeps every local copy current. Loads run in other threads, so requests never wait for one. */
export class LocalCopies implements OnApplicationShutdown {
  /** Goes up whenever a copy is replaced, which outdates what was worked out from it. */
  generation = 0;
  private readonly kept = new Map<string, KeptCopy>();
  private readonly firstLoads = new Map<string, Promise<void>>();
  private readonly workers = new Piscina<CopyTask, CopyOutcome>({
    filename: new URL('./copy-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    // Loads mostly wait for the city, and a hung one must not hold up the rest.
    concurrentTasksPerWorker: 64,
    idleTimeout: 2000,
    atomics: 'disabled',
  });

  constructor(private readonly config: Config) {
    this.workers.on('message', ({name, done, total}: CopyProgress) => {
      const kept = this.kept.get(name);
      if (kept) {
        kept.progress = {done, total};
      }
    });
  }

  /** True once the first load of every copy has ended, well or badly. */
  get ready(): boolean {
    return this.firstLoads.size === 0;
  }

  async whenReady(): Promise<void> {
    await Promise.all(this.firstLoads.values());
  }

  keep(plan: CopyPlan): void {
    const {name, module, needs = []} = plan;
    if (this.kept.has(name) || !this.config.keepsCopies) {
      return;
    }
    needs.forEach(need => this.keep(need));
    const kept = new KeptCopy(plan, this.config, {
      refresh: () => this.workers.run({module, name, config: this.config}),
      swapped: () => this.outdate(name),
    });
    this.kept.set(name, kept);
    const firstLoad = Promise.all(
      needs.map(need => this.firstLoads.get(need.name)),
    )
      .then(() => kept.start())
      .finally(() => this.firstLoads.delete(name));
    this.firstLoads.set(name, firstLoad);
  }

  /** Nothing while there is no sound copy; the caller then asks the city. */
  read<Summary, T>(
    plan: CopyPlan<Summary>,
    read: (copy: Copy<Summary>) => T,
  ): Reading<T> | undefined {
    const kept = this.kept.get(plan.name);
    if (!kept?.current) {
      return undefined;
    }
    try {
      const value = read(kept.current as Copy<Summary>);
      return {value, fetchedAt: kept.current.checkedAt, stale: kept.stale};
    } catch (error) {
      if (!isDamage(error)) {
        throw error;
      }
      kept.discard();
      return undefined;
    }
  }

  statuses(): CopyStatus[] {
    return Array.from(this.kept.values(), kept => kept.status());
  }

  async onApplicationShutdown(): Promise<void> {
    this.kept.forEach(kept => kept.stop());
    await this.workers.destroy();
  }

  private outdate(name: string): void {
    this.generation++;
    for (const kept of this.kept.values()) {
      const started = !this.firstLoads.has(kept.plan.name);
      if (started && kept.plan.needs?.some(need => need.name === name)) {
        kept.check();
      }
    }
  }
}
