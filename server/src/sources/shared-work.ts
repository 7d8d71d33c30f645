import {SourceError} from './source-error.ts';

type Running<T> = {
  result: Promise<T>;
  controller: AbortController;
  waiting: number;
};

/** Runs identical requests once. One is cancelled when nobody waits for it, or at its own deadline. */
export class SharedWork<T> {
  private readonly running = new Map<string, Running<T>>();

  constructor(private readonly deadlineMs: number) {}

  async join(
    key: string,
    waitMs: number,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const job = this.running.get(key) ?? this.start(key, work);
    let timer: NodeJS.Timeout | undefined;
    const givenUp = new Promise<never>((_, reject) => {
      timer = setTimeout(
        () => reject(new SourceError('timeout', 'it took too long')),
        waitMs,
      );
    });
    job.waiting++;
    try {
      return await Promise.race([job.result, givenUp]);
    } finally {
      clearTimeout(timer);
      if (--job.waiting === 0) {
        this.running.delete(key);
        job.controller.abort();
      }
    }
  }

  private start(
    key: string,
    work: (signal: AbortSignal) => Promise<T>,
  ): Running<T> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), this.deadlineMs);
    const result = work(controller.signal).finally(() => clearTimeout(timer));
    const job = {result, controller, waiting: 0};
    this.running.set(key, job);
    return job;
  }
}
