import {dayOf, type Day} from '@city/contract';
import {z} from 'zod';
import {OPEN_DATA} from './city-client.ts';
import type {Dataset, Span} from './dataset.ts';
import {parseJson, parseRows, type Rows} from './rows.ts';
import {
  and,
  during,
  highest,
  lowest,
  queryString,
  type Query,
  type RowOf,
  type Selection,
} from './soql.ts';
import {SourceError} from './source-error.ts';

/** A URL, and how to read its body. `parse` throws on a body that must not be trusted. */
export type SourceRequest<T> = {url: string; parse(body: string): T};

/** The portal cuts a reply without saying so; past this we fail rather than undercount. */
const MOST_ROWS = 100_000;

export function rowsRequest<S extends Selection>(
  dataset: Dataset,
  select: S,
  query: Query,
): SourceRequest<Rows<RowOf<S>>> {
  const clauses = {
    ...query,
    where: and(dataset.only, query.where),
    limit: query.limit ?? MOST_ROWS + 1,
  };
  return {
    url: `${OPEN_DATA}/resource/${dataset.id}.json?${queryString(select, clauses)}`,
    parse(body) {
      const parsed = parseRows(body, select);
      if (parsed.rows.length + parsed.unread > MOST_ROWS) {
        throw new SourceError('incomplete', 'it has too many rows to count');
      }
      return parsed;
    },
  };
}

/** Of the whole dataset, not just the rows that we read. Mistyped dates are left out. */
export function spanRequest(
  dataset: Dataset,
  today: Day,
): SourceRequest<Span> | undefined {
  const {date} = dataset;
  if (!date) {
    return undefined;
  }
  const request = rowsRequest(
    {...dataset, only: undefined},
    {oldest: lowest(date), newest: highest(date)},
    {where: during(date, {from: '1901-01-01', to: today}), limit: 1},
  );
  return {
    url: request.url,
    parse(body) {
      const {oldest, newest} = request.parse(body).rows[0] ?? {};
      return {first: oldest && dayOf(oldest), last: newest && dayOf(newest)};
    },
  };
}

const metadataSchema = z.object({
  rowsUpdatedAt: z.number().optional(),
  columns: z
    .array(z.object({fieldName: z.string(), dataTypeName: z.string()}))
    .default([]),
});
type Metadata = z.infer<typeof metadataSchema>;

export const metadataRequest = (
  datasetId: string,
): SourceRequest<Metadata> => ({
  url: `${OPEN_DATA}/api/views/${datasetId}.json`,
  parse: body => parseJson(body, metadataSchema),
});
