import type {Box, Period} from '@city/contract';
import {addDays, type WallTime} from '../common/calendar.ts';
import type {Shape} from '../common/geometry.ts';
import {
  decimal,
  number,
  quote,
  required,
  timestamp,
  type ColumnType,
} from './column-types.ts';

// Only this module can make a piece of SoQL, so a value can only enter as a literal.
const SOQL: unique symbol = Symbol('soql');

export type Condition = {readonly [SOQL]: string; readonly role: 'condition'};
export type Order = {readonly [SOQL]: string; readonly role: 'order'};
export type Expression<T = unknown> = {
  readonly [SOQL]: string;
  readonly type: ColumnType<T>;
};
export type Column<T = unknown> = Expression<T> & {readonly name: string};
export type Selection = Record<string, Expression>;
export type RowOf<S extends Selection> = {
  [Name in keyof S]: S[Name] extends Expression<infer T> ? T : never;
};

type Text = Expression<string | undefined>;
type Time = Expression<WallTime | undefined>;
type Geometry = Expression<Shape | undefined>;

export type Query = {
  where?: Condition;
  group?: Expression[];
  order?: Order[];
  limit?: number;
  offset?: number;
};

type Columns<Types> = {
  [Name in keyof Types]: Types[Name] extends ColumnType<infer T>
    ? Column<T>
    : never;
};

export function columns<Types extends Record<string, ColumnType<unknown>>>(
  types: Types,
): Columns<Types> {
  const entries = Object.entries(types).map(([name, type]) => [
    name,
    {name, type, [SOQL]: name},
  ]);
  return Object.fromEntries(entries);
}

export const cell = <T>(row: object, column: Column<T>): T =>
  (row as Record<string, unknown>)[column.name] as T;

const condition = (soql: string): Condition => ({
  [SOQL]: soql,
  role: 'condition',
});

function literal<T>(subject: Expression<T>, value: NonNullable<T>): string {
  if (!subject.type.literal) {
    throw new TypeError(`${subject[SOQL]} cannot be compared`);
  }
  return subject.type.literal(value);
}

const comparison =
  (operator: string) =>
  <T>(subject: Expression<T>, value: NonNullable<NoInfer<T>>): Condition =>
    condition(`${subject[SOQL]} ${operator} ${literal(subject, value)}`);

export const equals = comparison('=');
export const atLeast = comparison('>=');
export const atMost = comparison('<=');
export const below = comparison('<');

const joined =
  (operator: string) =>
  (...parts: (Condition | undefined)[]): Condition | undefined => {
    const given = parts.filter(part => part !== undefined);
    return given.length > 1
      ? condition(`(${given.map(part => part[SOQL]).join(` ${operator} `)})`)
      : given[0];
  };

type Join = {
  (first: Condition, ...rest: (Condition | undefined)[]): Condition;
  (...parts: (Condition | undefined)[]): Condition | undefined;
};

/** Absent parts are skipped. */
export const and = joined('AND') as Join;
export const or = joined('OR') as Join;
export const not = (part: Condition): Condition =>
  condition(`NOT (${part[SOQL]})`);
export const isNull = (subject: Expression): Condition =>
  condition(`${subject[SOQL]} IS NULL`);

/** An empty list matches no row. */
export const oneOf = <T>(
  subject: Expression<T>,
  values: readonly NonNullable<NoInfer<T>>[],
): Condition =>
  condition(
    values.length
      ? `${subject[SOQL]} in(${values.map(value => literal(subject, value)).join(',')})`
      : '1 = 0',
  );

export const between = (
  subject: Expression<number | undefined>,
  low: number,
  high: number,
): Condition => and(atLeast(subject, low), atMost(subject, high));

export const during = (subject: Time, {from, to}: Period): Condition =>
  and(atLeast(subject, from), below(subject, addDays(to, 1)));

export const startsWith = (subject: Text, prefix: string): Condition =>
  condition(`starts_with(${subject[SOQL]},${quote(prefix)})`);

/** `%` and `_` are wildcards, so the pattern must be ours and not a user's. */
export const like = (subject: Text, pattern: string): Condition =>
  condition(`${subject[SOQL]} like ${quote(pattern)}`);

export function intersectsBox(
  subject: Geometry,
  {south, west, north, east}: Box,
): Condition {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const corners = ring.map(corner => corner.map(decimal).join(' ')).join(',');
  return condition(`intersects(${subject[SOQL]},'POLYGON((${corners}))')`);
}

const call = <T>(
  name: string,
  subject: Expression,
  type: ColumnType<T>,
): Expression<T> => ({
  [SOQL]: `${name}(${subject[SOQL]})`,
  type,
});

const extreme =
  (name: string) =>
  <T>(subject: Expression<T>): Expression<T | undefined> =>
    call<T | undefined>(name, subject, {
      ...subject.type,
      schema: subject.type.schema.optional(),
    });

export const rowCount: Expression<number> = {
  [SOQL]: 'count(*)',
  type: required(number),
};
export const lowest = extreme('min');
export const highest = extreme('max');
export const monthOf = (subject: Time): Time =>
  call('date_trunc_ym', subject, timestamp);

export const ascending = (subject: Expression): Order => ({
  [SOQL]: subject[SOQL],
  role: 'order',
});
export const descending = (subject: Expression): Order => ({
  [SOQL]: `${subject[SOQL]} DESC`,
  role: 'order',
});
/** The portal's own row order, which makes paging stable. */
export const byRowId: Order = {[SOQL]: ':id', role: 'order'};

export function queryString(
  select: Selection,
  {where, group, order, limit, offset}: Query,
): string {
  const clauses = {
    $select: Object.entries(select)
      .map(([alias, part]) =>
        'name' in part && part.name === alias
          ? alias
          : `${part[SOQL]} AS ${alias}`,
      )
      .join(','),
    $where: where?.[SOQL],
    $group: group?.map(part => part[SOQL]).join(','),
    $order: order?.map(part => part[SOQL]).join(','),
    $limit: limit,
    $offset: offset,
  };
  const given = Object.entries(clauses).filter(([, value]) => value);
  return new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
}
