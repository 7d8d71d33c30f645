import Chance from 'chance';
import {PUBLICATIONS, TABLES} from './catalogue.ts';
import {PortalError} from './portal-error.ts';
import {StoredTable} from './stored-table.ts';
import type {Generation, PortalRow} from './table.ts';

export type Fault = {
  delayMs?: number;
  hang?: boolean;
  status?: number;
  body?: string;
};

export type PortalOptions = {
  /** Rows to serve in place of the generated ones, by dataset id. */
  rows?: Record<string, Iterable<PortalRow>>;
  /** Leaves every dataset that is not in `rows` empty. */
  empty?: boolean;
  /** By dataset or publication id; `*` stands for all the others. */
  faults?: Record<string, Fault | undefined>;
  scale?: number;
};

export type Answer = {contentType: string; body: string | Uint8Array};

/** The sample city's data, its faults and its record of requests. */
export class Portal {
  /** Assign to one to start a fault, and assign `undefined` to end it. */
  readonly faults: Record<string, Fault | undefined>;
  readonly requests: {id: string; url: URL}[] = [];
  private readonly options: PortalOptions;
  private readonly stored = new Map<string, StoredTable>();

  constructor(options: PortalOptions) {
    this.options = options;
    this.faults = {...options.faults};
  }

  /** A dataset's rows are generated when it is first asked for. */
  dataset(id: string): StoredTable {
    const table = TABLES.find(candidate => candidate.id === id);
    if (!table) {
      throw new PortalError(404, 'dataset.missing', 'Not found');
    }
    const {rows, empty} = this.options;
    const stored =
      this.stored.get(id) ??
      new StoredTable(
        table,
        rows?.[id] ?? (empty ? [] : table.generate(this.generation(id))),
      );
    this.stored.set(id, stored);
    return stored;
  }

  /** Which source a URL belongs to, and how to answer it. */
  route({pathname, searchParams}: URL): {id: string; answer(): Answer} {
    const publication = PUBLICATIONS.find(({path}) => path === pathname);
    if (publication) {
      const {id, contentType, body} = publication;
      return {
        id,
        answer: () => ({contentType, body: body(this.generation(id))}),
      };
    }
    const [, kind, id = ''] =
      /^\/(resource|api\/views)\/([\w-]+)\.json$/.exec(pathname) ?? [];
    const read = (): object =>
      kind === 'resource'
        ? this.dataset(id).query(searchParams)
        : this.dataset(id).metadata();
    return {
      id,
      answer: () => ({
        contentType: 'application/json',
        body: JSON.stringify(read()),
      }),
    };
  }

  private generation(id: string): Generation {
    return {random: new Chance(id), scale: this.options.scale ?? 1};
  }
}
