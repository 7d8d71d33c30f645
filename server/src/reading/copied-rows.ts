import {dayOf, type Box, type Period} from '@city/contract';
import type {Database} from 'better-sqlite3';
import {boxOf} from '../common/geometry.ts';
import type {Dataset} from '../sources/dataset.ts';
import {cell} from '../sources/soql.ts';
import {prepared} from '../storage/statements.ts';

/** The questions that a local copy and the portal can both answer. */
export type Lookup = {
  box?: Box;
  period?: Period;
  keys?: string[];
  /** Keeps the newest rows. Among those of one day, or with no date, a copy scatters its choice. */
  limit?: number;
};

/** Parsing an outline costs more than keeping it. */
const KEEP_PARSED_FROM_BYTES = 4000;

/** The city lists rows street by street, so ties are shuffled to spread a cut list over the map. */
const NEWEST_FIRST = 'day DESC, id * 2654435761 % 4294967296';
const IN_BOX =
  'north >= @south AND south <= @north AND east >= @west AND west <= @east';
/** With this many rows in a box, meeting the first few in order is quicker than sorting them all. */
const CROWD = 35_000;

/** In strips about 200 m high, so that the rows around an address share a few pages of the file. */
const NEIGHBOURS_TOGETHER = 'round(south * 500), west, rowid';
const UNPLACED = {south: null, north: null, west: null, east: null};

type RowWriter = {add(rows: object[]): void; finish(): void};

/** Gathers a copy's rows page by page. `finish` makes its tables of them. */
export function rowWriter(
  db: Database,
  {key, date, position}: Dataset,
): RowWriter {
  db.exec(
    'CREATE TEMP TABLE arrived (key TEXT, day, json, south, north, west, east)',
  );
  const addRow = db.prepare(
    'INSERT INTO arrived VALUES (?, ?, ?, @south, @north, @west, @east)',
  );
  return {
    add: db.transaction((rows: object[]) => {
      for (const row of rows) {
        const time = date && cell(row, date);
        const shape = position?.shapeOf(row);
        addRow.run(
          key && cell(row, key),
          time && dayOf(time),
          JSON.stringify(row),
          shape ? boxOf(shape) : UNPLACED,
        );
      }
    }),
    finish: db.transaction(() => {
      db.exec(`
        CREATE TABLE rows (id INTEGER PRIMARY KEY, key TEXT, day TEXT, json TEXT NOT NULL);
        INSERT INTO rows (key, day, json) SELECT key, day, json FROM arrived ORDER BY ${NEIGHBOURS_TOGETHER};
        CREATE INDEX rows_by_key ON rows (key) WHERE key IS NOT NULL;
        CREATE INDEX rows_in_order ON rows (${NEWEST_FIRST});
        CREATE VIRTUAL TABLE boxes USING rtree (id, south, north, west, east);
        INSERT INTO boxes SELECT * FROM (
          SELECT row_number() OVER (ORDER BY ${NEIGHBOURS_TOGETHER}), south, north, west, east FROM arrived)
        WHERE south IS NOT NULL;`);
    }),
  };
}

/** `CROSS JOIN` makes SQLite start from the table on its left. */
function tablesFor(db: Database, {box, limit}: Lookup): string {
  if (!box) {
    return 'rows';
  }
  const crowded =
    limit &&
    db
      .prepare(`SELECT 1 FROM boxes WHERE ${IN_BOX} LIMIT 1 OFFSET ${CROWD}`)
      .get(box);
  return crowded
    ? 'rows INDEXED BY rows_in_order CROSS JOIN boxes USING (id)'
    : 'boxes CROSS JOIN rows USING (id)';
}

const parsedRows = new WeakMap<Database, Map<number, object>>();

export function copiedRows(
  db: Database,
  {box, period, keys, limit}: Lookup,
): object[] {
  const sql = [
    `SELECT id FROM ${tablesFor(db, {box, limit})} WHERE true`,
    box && `AND ${IN_BOX}`,
    period && 'AND day BETWEEN @from AND @to',
    keys && 'AND key IN (SELECT value FROM json_each(@keys))',
    limit && `ORDER BY ${NEWEST_FIRST} LIMIT @limit`,
  ];
  const ids = prepared<object, number>(db, sql.filter(Boolean).join(' '))
    .pluck()
    .all({...box, ...period, keys: JSON.stringify(keys), limit});
  const jsonOf = prepared<[number], string>(
    db,
    'SELECT json FROM rows WHERE id = ?',
  ).pluck();
  const kept = parsedRows.get(db) ?? new Map<number, object>();
  parsedRows.set(db, kept);
  return ids.map(id => {
    let row = kept.get(id);
    if (!row) {
      const json = jsonOf.get(id) as string;
      row = JSON.parse(json) as object;
      if (json.length >= KEEP_PARSED_FROM_BYTES) {
        kept.set(id, row);
      }
    }
    return row;
  });
}
