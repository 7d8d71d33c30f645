import {z} from 'zod';
import type {RowOf, Selection} from './soql.ts';
import {SourceError} from './source-error.ts';

/** More odd rows than this share means that the dataset itself has changed. */
const ODD_SHARE = 0.02;

export type Rows<Row> = {rows: Row[]; unread: number};

const listSchema = z.array(
  z.custom<Record<string, unknown>>(
    row => typeof row === 'object' && row !== null,
  ),
);
const rowSchemas = new WeakMap<Selection, z.ZodType>();

function rowSchema(select: Selection): z.ZodType {
  const schema =
    rowSchemas.get(select) ??
    z.object(
      Object.fromEntries(
        Object.entries(select).map(([name, {type}]) => [name, type.schema]),
      ),
    );
  rowSchemas.set(select, schema);
  return schema;
}

export function parseJson<T>(body: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new SourceError('changed', 'its reply was not in the expected form');
  }
}

/** An odd cell is dropped and its row kept, unless the row is useless without it. */
export function parseRows<S extends Selection>(
  body: string,
  select: S,
): Rows<RowOf<S>> {
  const schema = rowSchema(select);
  const given = parseJson(body, listSchema);
  const rows: RowOf<S>[] = [];
  const oddColumns = new Set<string>();
  let odd = 0;
  for (const row of given) {
    let parsed = schema.safeParse(row);
    if (!parsed.success) {
      odd++;
      for (const {path} of parsed.error.issues) {
        oddColumns.add(String(path[0]));
        delete row[String(path[0])];
      }
      parsed = schema.safeParse(row);
    }
    if (parsed.success) {
      rows.push(parsed.data as RowOf<S>);
    }
  }
  if (
    odd > Math.max(1, given.length * ODD_SHARE) ||
    (odd > 0 && rows.length === 0)
  ) {
    throw new SourceError(
      'changed',
      `its values in ${[...oddColumns].join(', ')} have changed form`,
    );
  }
  return {rows, unread: given.length - rows.length};
}
