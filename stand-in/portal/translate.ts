import {FUNCTIONS} from './functions.ts';
import {badQuery} from './portal-error.ts';
import type {Table} from './table.ts';

const CLAUSES: Record<string, string> = {
  $where: 'WHERE',
  $group: 'GROUP BY',
  $order: 'ORDER BY',
  $limit: 'LIMIT',
  $offset: 'OFFSET',
};
const WORDS = new Set([
  ...'and or not is null in like between as asc desc count min max sum upper'.split(
    ' ',
  ),
  ...Object.keys(FUNCTIONS),
]);
const TOKEN = /'(?:[^']|'')*'|-?\d+(?:\.\d+)?|:id|[a-z_]\w*|[<>!]=|\S/gi;
const COMPARISON = /^([<>!]?=|[<>])$/;
const TIME_LITERAL = /^'(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(\.\d{3})?'$/;

function refuseMismatch(
  type: string,
  column: string,
  [operator = '', value = '']: string[],
): void {
  const wrong =
    (type === 'text' && /^-?\d/.test(value)) ||
    (type === 'calendar_date' && !TIME_LITERAL.test(value));
  if (COMPARISON.test(operator) && wrong) {
    throw badQuery('type-mismatch', `Type mismatch: ${column} is ${type}`);
  }
}

function translateClause(
  soql: string,
  {columns}: Table,
  aliases: string[],
): string {
  const tokens: string[] = soql.match(TOKEN) ?? [];
  const translated = tokens.map((token, index) => {
    const type = Object.hasOwn(columns, token) && columns[token];
    if (
      /^('.*'|-?\d.*|[(),*])$/s.test(token) ||
      COMPARISON.test(token) ||
      WORDS.has(token.toLowerCase())
    ) {
      return token.replace(TIME_LITERAL, "'$1.000'");
    }
    if (token === ':id') {
      return 'rowid';
    }
    if (type) {
      refuseMismatch(type, token, tokens.slice(index + 1, index + 3));
    } else if (!aliases.includes(token)) {
      throw badQuery('no-such-column', `No such column: ${token}`);
    }
    return `"${token}"`;
  });
  return translated.join(' ');
}

/** Turns a SoQL request into SQL, refusing what the portal would refuse. */
export function translate(table: Table, params: URLSearchParams): string {
  const query: Record<string, string> = {$select: '*', $limit: '1000'};
  const conditions: string[] = [];
  for (const [name, value] of params) {
    if (name === '$where') {
      conditions.push(`(${value})`);
    } else if (name === '$select' || name in CLAUSES) {
      query[name] = value;
    } else {
      conditions.push(`${name} = '${value.replaceAll("'", "''")}'`);
    }
  }
  query.$where = conditions.join(' AND ');
  const aliases = query.$select?.match(/(?<= AS )\w+/gi) ?? [];
  const sql = (name: string): string =>
    translateClause(query[name] ?? '', table, aliases);
  const rest = Object.entries(CLAUSES).map(([name, keyword]) =>
    query[name] ? `${keyword} ${sql(name)}` : '',
  );
  return `SELECT ${sql('$select')} FROM rows ${rest.join(' ')}`;
}
