import type {Day, Provenance, SourceInfo} from '@city/contract';
import {Logger} from '@nestjs/common';
import {today} from '../common/calendar.ts';
import {type Dataset, type Row, type Span} from '../sources/dataset.ts';
import {
  rowsRequest,
  spanRequest,
  type SourceRequest,
} from '../sources/soda-requests.ts';
import {
  and,
  byRowId,
  descending,
  during,
  oneOf,
  type Query,
  type RowOf,
  type Selection,
} from '../sources/soql.ts';
import {SourceError} from '../sources/source-error.ts';
import type {Copy, CopyPlan} from '../storage/copy-plan.ts';
import type {LocalCopies} from '../storage/local-copies.ts';
import {copiedRows, type Lookup} from './copied-rows.ts';
import {planOf} from './dataset-plans.ts';
import {Ledger} from './ledger.ts';
import {SOURCE_DEADLINE_MS, type LiveReader} from './live-reader.ts';
import {provenanceOf} from './provenance.ts';

type Means = {
  live: LiveReader;
  copies: LocalCopies;
  sample: boolean;
  lifetimeSec: number;
};

const log = new Logger('Sources');

function asQuery(
  {position, date, key, id}: Dataset,
  {box, period, keys, limit}: Lookup,
): Query {
  if ((box && !position) || (period && !date) || (keys && !key)) {
    throw new TypeError(
      `${id} does not describe the column that this look-up needs`,
    );
  }
  return {
    where: and(
      box && position?.inBox(box),
      period && date && during(date, period),
      keys && key && oneOf(key, keys),
    ),
    order: limit && date ? [descending(date), byRowId] : undefined,
    limit,
  };
}

/**
 * All the reading behind one answer. A read that fails gives `undefined`, never
 * an empty list, and shows up in `provenance` without the caller's help.
 */
export class Inquiry {
  readonly today: Day = today();

  constructor(
    private readonly means: Means,
    private readonly ledger: Ledger = new Ledger(),
    private readonly deadline: number = Date.now() + SOURCE_DEADLINE_MS,
  ) {}

  get copies(): LocalCopies {
    return this.means.copies;
  }

  /** The same inquiry with less patience, for a read that others depend on or can do without. */
  within(ms: number): Inquiry {
    return new Inquiry(
      this.means,
      this.ledger,
      Math.min(this.deadline, Date.now() + ms),
    );
  }

  async fetch<T>(
    source: SourceInfo,
    request: SourceRequest<T>,
    notBefore?: number,
  ): Promise<T | undefined> {
    const {live, lifetimeSec} = this.means;
    try {
      return this.ledger.note(
        source,
        await live.read(request, {
          lifetimeSec,
          notBefore,
          waitMs: Math.max(this.deadline - Date.now(), 0),
        }),
      );
    } catch (cause) {
      const error =
        cause instanceof SourceError
          ? cause
          : new SourceError('changed', 'its reply could not be read');
      return this.fail(source, error);
    }
  }

  /** Asks the portal for chosen columns or aggregates. A read that may fail alone is noted under an `aside`. */
  async select<S extends Selection>(
    dataset: Dataset,
    select: S,
    query: Query,
    source: SourceInfo = dataset,
  ): Promise<RowOf<S>[] | undefined> {
    const known = this.copies.read(planOf(dataset), copy => copy.summary);
    if (known?.value.shrunk) {
      return this.fail(source, new SourceError('incomplete', 'it has shrunk'));
    }
    const reply = await this.fetch(
      source,
      rowsRequest(dataset, select, query),
      known?.value.refilledAt,
    );
    this.ledger.entry(source).unreadRows += reply?.unread ?? 0;
    return reply?.rows;
  }

  /** Asks the portal for whole rows. */
  rows<D extends Dataset>(
    dataset: D,
    query: Query,
  ): Promise<Row<D>[] | undefined> {
    return this.select<D['columns']>(dataset, dataset.columns, query);
  }

  /** Rows from the dataset's local copy, or from the portal while there is none. */
  async lookUp<D extends Dataset>(
    dataset: D,
    lookup: Lookup = {},
  ): Promise<Row<D>[] | undefined> {
    const query = asQuery(dataset, lookup);
    return this.fromCopy(dataset, lookup) ?? this.rows(dataset, query);
  }

  /** For an extra that no request should wait for: nothing while its copy is not there. */
  lookUpCopy<D extends Dataset>(
    dataset: D,
    lookup: Lookup = {},
  ): Row<D>[] | undefined {
    return this.extra(this.fromCopy(dataset, lookup));
  }

  /** Marks the answer as provisional if something that only a local copy has is missing. */
  extra<T>(value: T | undefined): T | undefined {
    if (value === undefined) {
      this.ledger.provisional = true;
    }
    return value;
  }

  /** Nothing while the copy is not there, which is not noted as a failure. */
  copied<Summary, T>(
    source: SourceInfo,
    plan: CopyPlan<Summary>,
    read: (copy: Copy<Summary>) => T,
  ): T | undefined {
    const reading = this.copies.read(plan, read);
    return reading && this.ledger.note(source, reading);
  }

  async span(dataset: Dataset): Promise<Span | undefined> {
    const known = this.copies.read(
      planOf(dataset),
      ({summary}) => summary.span,
    );
    // A copy's span must be that of its rows, however old they are.
    if (known && (dataset.copy || !known.stale)) {
      return this.ledger.note(dataset, known);
    }
    const request = spanRequest(dataset, this.today);
    const span = request ? await this.fetch(dataset, request) : {};
    this.ledger.entry(dataset).dataThrough = span?.last;
    return span;
  }

  /** Ends the request with 502 or 504 if a read that the answer cannot do without has failed. */
  need<T>(value: T | undefined): T {
    if (value === undefined) {
      throw this.ledger.unavailable();
    }
    return value;
  }

  /** Ends the request with 502 or 504 if every main source that was asked has failed. */
  provenance(mainSources: SourceInfo[]): Provenance {
    return {
      ...provenanceOf(this.ledger, this.copies, mainSources),
      sample: this.means.sample,
    };
  }

  private fail(source: SourceInfo, error: SourceError): undefined {
    log.warn(`${source.id} failed: ${error.message}`);
    this.ledger.entry(source).error = error;
  }

  private fromCopy<D extends Dataset>(
    dataset: D,
    lookup: Lookup,
  ): Row<D>[] | undefined {
    return (
      dataset.copy &&
      this.copied(
        dataset,
        planOf(dataset),
        ({db}) => copiedRows(db, lookup) as Row<D>[],
      )
    );
  }
}
