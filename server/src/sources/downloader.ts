import type {Config} from '../common/config.ts';
import {CityClient} from './city-client.ts';
import type {Dataset} from './dataset.ts';
import {
  metadataRequest,
  rowsRequest,
  type SourceRequest,
} from './soda-requests.ts';
import {
  byRowId,
  rowCount,
  type Condition,
  type RowOf,
  type Selection,
} from './soql.ts';
import {SourceError} from './source-error.ts';

const PAGE_ROWS = 25_000;
const PATIENCE_MS = 180_000;

type Download<S extends Selection> = {
  select: S;
  where?: Condition;
  onPage(rows: RowOf<S>[], done: number, total: number): void;
};

/** Uncached, patient reading, for work that nobody is waiting on. */
export class Downloader {
  readonly client: CityClient;

  constructor(config: Config) {
    this.client = new CityClient(config);
  }

  async get<T>({url, parse}: SourceRequest<T>): Promise<T> {
    return parse(await this.client.text(url, AbortSignal.timeout(PATIENCE_MS)));
  }

  /** When the city last changed a dataset's rows, in epoch seconds. */
  async updatedAt(datasetId: string): Promise<number | undefined> {
    return (await this.get(metadataRequest(datasetId))).rowsUpdatedAt;
  }

  async count(dataset: Dataset, where?: Condition): Promise<number> {
    const {rows} = await this.get(
      rowsRequest(dataset, {total: rowCount}, {where, limit: 1}),
    );
    return rows[0]?.total ?? 0;
  }

  /** Pages through a dataset, and throws unless it got as many rows as the city counts. */
  async everyRow<S extends Selection>(
    dataset: Dataset,
    {select, where, onPage}: Download<S>,
  ): Promise<number> {
    const total = await this.count(dataset, where);
    let done = 0;
    for (let size = PAGE_ROWS; size === PAGE_ROWS && done <= total;) {
      const page = await this.get(
        rowsRequest(dataset, select, {
          where,
          order: [byRowId],
          limit: PAGE_ROWS,
          offset: done,
        }),
      );
      size = page.rows.length + page.unread;
      done += size;
      onPage(page.rows, done, total);
    }
    if (done !== total) {
      throw new SourceError(
        'incomplete',
        `it sent ${done} of its ${total} rows`,
      );
    }
    return total;
  }
}
