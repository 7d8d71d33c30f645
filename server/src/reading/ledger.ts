import type {Day, SourceInfo} from '@city/contract';
import {Refusal} from '../common/refusal.ts';
import type {SourceError} from '../sources/source-error.ts';
import type {Reading} from '../storage/local-copies.ts';

export type Entry = {
  source: SourceInfo;
  fetchedAt?: number;
  stale: boolean;
  unreadRows: number;
  dataThrough?: Day;
  error?: SourceError;
};

/** How each source fared while one answer was put together. Its worst outcome stands. */
export class Ledger {
  provisional?: true;
  private readonly bySource = new Map<string, Entry>();

  get entries(): Entry[] {
    return [...this.bySource.values()];
  }

  entry(source: SourceInfo): Entry {
    const entry = this.bySource.get(source.id) ?? {
      source,
      stale: false,
      unreadRows: 0,
    };
    this.bySource.set(source.id, entry);
    return entry;
  }

  note<T>(source: SourceInfo, {value, fetchedAt, stale}: Reading<T>): T {
    const entry = this.entry(source);
    entry.fetchedAt = Math.min(entry.fetchedAt ?? Infinity, fetchedAt);
    entry.stale ||= stale;
    return value;
  }

  unavailable(): Refusal {
    const failed = this.entries.filter(({error}) => error);
    const names =
      failed.map(({source}) => source.name).join('; ') ||
      'part of the period is missing';
    return failed.some(({error}) => error?.kind === 'timeout')
      ? new Refusal(
          504,
          'source-timeout',
          `The city took too long to answer (${names}).`,
        )
      : new Refusal(
          502,
          'source-failed',
          `The city's data could not be read (${names}).`,
        );
  }
}
