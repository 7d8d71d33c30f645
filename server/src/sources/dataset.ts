import {sourceInfoSchema, type Day, type SourceInfo} from '@city/contract';
import {addDays, type WallTime} from '../common/calendar.ts';
import {OPEN_DATA} from './city-client.ts';
import type {Position} from './position.ts';
import type {Column, Condition, RowOf} from './soql.ts';

/** The days of a dataset's oldest and newest record; neither if it has none. */
export type Span = {first?: Day; last?: Day};

export type Columns = Record<string, Column>;

/** One NYC Open Data table, described once for the report, the map and alerts. */
export type Dataset<C extends Columns = Columns> = SourceInfo & {
  /** Every column that we read. No other is ever fetched. */
  columns: C;
  /** The date that windows are measured on. */
  date?: Column<WallTime | undefined>;
  /** Set where the city adds records every week, so that a long silence means it has stopped. */
  busy?: boolean;
  position?: Position;
  /** The column that rows are looked up by. It need not be unique. */
  key?: Column<string | undefined>;
  building?: {
    bin: Column<string | undefined>;
    onLot(bbl: string): Condition;
  };
  /** Rows outside this are never read, live or copied. */
  only?: Condition;
  /** Present for a dataset that is copied into SQLite. */
  copy?: {
    checkEverySec: number;
    /** The first day worth copying. */
    since?(span: Span, today: Day): Day;
    /** Set where the table's size swings with the season. */
    mayShrink?: boolean;
  };
};

export type Row<D extends Dataset> = RowOf<D['columns']>;
export type Placed = Dataset & {position: Position};

export const defineDataset = <D extends Omit<Dataset, 'url'>>(
  description: D,
): D & {url: string} => ({
  ...description,
  url: `${OPEN_DATA}/d/${description.id}`,
});

export const isDataset = (source: SourceInfo): source is Dataset =>
  'columns' in source;

/** A dataset under another name, for a read whose failure casts no doubt on the main count. */
export const aside = (dataset: Dataset, where: string): SourceInfo => ({
  ...sourceInfoSchema.parse(dataset),
  id: `${dataset.id}-${where.replaceAll(' ', '-')}`,
  name: `${dataset.name} ${where}`,
});

const LONGEST_SILENCE_DAYS = 30;

export const isFrozenOn = (day: Day, {busy}: Dataset, newest?: Day): boolean =>
  Boolean(busy && newest && addDays(newest, LONGEST_SILENCE_DAYS) < day);

/** The city's own copy of the rows that have this value. */
export const rowUrl = (
  datasetId: string,
  column: Column,
  value: string,
): string =>
  `${OPEN_DATA}/resource/${datasetId}.json?${new URLSearchParams({[column.name]: value})}`;
