import {daySchema} from '@city/contract';
import {z} from 'zod';
import type {WallTime} from '../common/calendar.ts';
import type {Shape} from '../common/geometry.ts';

/** How one kind of cell is read from a reply and written into a query. */
export type ColumnType<T> = {
  /** The portal's names for the types that this can read. */
  portalTypes: string[];
  schema: z.ZodType<T>;
  /** Absent where the column cannot be compared. */
  literal?(value: NonNullable<T>): string;
};

export const quote = (value: string): string =>
  `'${value.replaceAll("'", "''")}'`;

export function decimal(value: number): string {
  if (!Number.isFinite(value)) {
    throw new RangeError('A query needs a finite number');
  }
  return String(Number(value.toFixed(7)));
}

const NUMERIC = /^-?\d*\.?\d+(e[-+]?\d+)?$/i;
const numeric = z.string().regex(NUMERIC);

/** The city's text dates are full of junk, which reads as no date. */
const dayText = (
  toIso: (cell: string) => string,
): z.ZodType<WallTime | undefined> =>
  z
    .string()
    .transform(cell => {
      const day = daySchema.safeParse(toIso(cell.trim())).data;
      return day && `${day}T00:00:00`;
    })
    .optional();

export const text: ColumnType<string | undefined> = {
  portalTypes: ['text'],
  schema: z.string().optional(),
  literal: quote,
};

export const number: ColumnType<number | undefined> = {
  portalTypes: ['number'],
  schema: numeric.transform(Number).optional(),
  literal: decimal,
};

/** An id or code, which the city types as text in one dataset and as a number in the next. */
export const code: ColumnType<string | undefined> = {
  portalTypes: ['text', 'number'],
  schema: z
    .string()
    .transform(cell => cell.trim().replace(/\.0+$/, ''))
    .optional(),
  literal: quote,
};

/** A number in a text column, where "NULL" and the like mean none. The portal compares it as text. */
export const numberAsText: ColumnType<number | undefined> = {
  portalTypes: ['text'],
  schema: z
    .string()
    .transform(cell => (NUMERIC.test(cell) ? Number(cell) : undefined))
    .optional(),
  literal: value => quote(decimal(value)),
};

/** Compares with a wall time, or with a day, which means its midnight. */
export const timestamp: ColumnType<WallTime | undefined> = {
  portalTypes: ['calendar_date'],
  schema: z.iso
    .datetime({local: true})
    .transform(cell => cell.slice(0, 19))
    .optional(),
  literal: value => quote(value.length === 10 ? `${value}T00:00:00` : value),
};

/** YYYYMMDD in a text column. */
export const compactDay: ColumnType<WallTime | undefined> = {
  portalTypes: ['text'],
  schema: dayText(cell => cell.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  literal: value => quote(value.slice(0, 10).replaceAll('-', '')),
};

/** MM/DD/YYYY or YYYY-MM-DD in a text column, which the portal cannot sort. */
export const mixedDay: ColumnType<WallTime | undefined> = {
  portalTypes: ['text'],
  schema: dayText(cell =>
    cell.slice(0, 10).replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2'),
  ),
};

const SHAPE_TYPES: unknown[] = ['Point', 'MultiLineString', 'MultiPolygon'];

export const geometry: ColumnType<Shape | undefined> = {
  portalTypes: ['point', 'multiline', 'multipolygon'],
  schema: z
    .custom<Shape>(
      cell =>
        SHAPE_TYPES.includes((cell as Shape | null)?.type) &&
        Array.isArray((cell as Shape).coordinates),
    )
    .optional(),
};

export const link: ColumnType<string | undefined> = {
  portalTypes: ['url'],
  schema: z
    .object({url: z.string().optional()})
    .transform(cell => cell.url)
    .optional(),
};

/** A row without this cell is of no use, and is reported as unread. */
export const required = <T>(
  type: ColumnType<T | undefined>,
): ColumnType<T> => ({
  ...type,
  schema: type.schema.nonoptional() as z.ZodType<T>,
});
