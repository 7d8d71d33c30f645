import Sqlite from 'better-sqlite3';
import {FUNCTIONS} from './functions.ts';
import {badQuery} from './portal-error.ts';
import type {PortalRow, Table} from './table.ts';
import {translate} from './translate.ts';

const PLAIN_TYPES: unknown[] = ['text', 'number', 'calendar_date', undefined];

/** One dataset's rows, in a database of its own that runs the queries. */
export class StoredTable {
  readonly table: Table;
  private readonly db = new Sqlite(':memory:');
  private rowsUpdatedAt = Math.floor(Date.now() / 1000) - 3600;

  constructor(table: Table, rows: Iterable<PortalRow>) {
    this.table = table;
    const columns = Object.entries(table.columns).map(
      ([name, type]) => `"${name}" ${type === 'number' ? 'NUMERIC' : 'TEXT'}`,
    );
    this.db.exec(
      `CREATE TABLE rows (${columns.join()}); PRAGMA case_sensitive_like = ON`,
    );
    for (const [name, run] of Object.entries(FUNCTIONS)) {
      this.db.function(name, {varargs: true}, (...values) =>
        values[0] === null ? null : run(...(values as never[])),
      );
    }
    this.add(rows);
  }

  add(rows: Iterable<PortalRow>): void {
    const {id, columns} = this.table;
    const names = Object.keys(columns);
    const insert = this.db.prepare(
      `INSERT INTO rows VALUES (${names.map(() => '?').join()})`,
    );
    this.db.transaction(() => {
      for (const row of rows) {
        const unknown = Object.keys(row).find(name => !columns[name]);
        if (unknown) {
          throw badQuery('no-such-column', `${id} has no column ${unknown}`);
        }
        insert.run(names.map(name => storedCell(row[name])));
      }
    })();
    this.rowsUpdatedAt++;
  }

  replace(rows: Iterable<PortalRow>): void {
    this.db.exec('DELETE FROM rows');
    this.add(rows);
  }

  /** As the portal answers: numbers as strings, and nulls left out. */
  query(params: URLSearchParams): PortalRow[] {
    const statement = this.db
      .prepare<[], unknown[]>(translate(this.table, params))
      .raw()
      .safeIntegers();
    const selected = statement.columns().map(({name, column}) => ({
      name,
      plain: PLAIN_TYPES.includes(this.table.columns[column ?? '']),
    }));
    return statement.all().map(cells => {
      const row: PortalRow = {};
      selected.forEach(({name, plain}, index) => {
        if (cells[index] !== null) {
          row[name] = plain
            ? String(cells[index])
            : JSON.parse(String(cells[index]));
        }
      });
      return row;
    });
  }

  metadata(): object {
    const columns = Object.entries(this.table.columns).map(
      ([fieldName, dataTypeName]) => ({fieldName, dataTypeName}),
    );
    return {id: this.table.id, rowsUpdatedAt: this.rowsUpdatedAt, columns};
  }
}

function storedCell(value: unknown): string | null {
  if (value === undefined || value === null) {
    return null;
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
