import {
  WINDOW_DAYS,
  type CityRecord,
  type Period,
  type Summary,
  type Tally,
} from '@city/contract';
import {formatDay, formatPeriod} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {formatDistance, formatNumber} from '../../../common/numbers';
import type {Block, Fact, Link, Quantity, RowView} from './blocks';
import type {Account, Reader} from './presenter';

const PREVIEW_ROWS = 3;
const TOP_BARS = 5;
/** Below this, a percentage makes chance look like a trend. */
const SMALL_COUNT = 20;

export const within = (radiusM: number, {units}: Reader): string =>
  `within ${formatDistance(radiusM, units)}`;

export const areaScope = (
  radiusM: number,
  {units}: Reader,
  period?: Period,
): string =>
  dotted(
    period && formatPeriod(period),
    `Within ${formatDistance(radiusM, units)}`,
  );

export const unpublished = (scope: string): Account => ({
  outcome: 'unpublished',
  headline: 'Not published yet',
  detail:
    'The city’s dataset is empty at the moment, so there is nothing to count.',
  scope,
  blocks: [],
  notes: [],
});

export const NO_RECORDS = `No records in the last ${WINDOW_DAYS} days`;

/** "Up 25% from 40 in the 90 days before." */
export function trendSentence({count, priorCount, trendPct}: Summary): string {
  const before = `in the ${WINDOW_DAYS} days before`;
  if (priorCount === undefined || trendPct === undefined) {
    return `The ${WINDOW_DAYS} days before could not be checked, so there is no trend.`;
  }
  if (count === priorCount) {
    return count === 0 ? `None ${before} either.` : `The same as ${before}.`;
  }
  if (priorCount === 0) {
    return `${formatNumber(count)} against none ${before}.`;
  }
  if (Math.min(count, priorCount) < SMALL_COUNT || trendPct === 0) {
    return `${formatNumber(count)} against ${formatNumber(priorCount)} ${before} (${trendPct > 0 ? '+' : ''}${formatNumber(trendPct)}%).`;
  }
  return `${trendPct > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(trendPct))}% from ${formatNumber(priorCount)} ${before}.`;
}

/** The largest types, then one bar for the rest, so that the bars add up to the count. */
export function topBars(tally: Tally): Quantity[] {
  const shown = tally.length > TOP_BARS + 1 ? TOP_BARS : tally.length;
  const rest = tally.slice(shown).reduce((sum, {count}) => sum + count, 0);
  return compact<Quantity>([
    ...tally
      .slice(0, shown)
      .map(({type, count}) => ({label: type, value: count})),
    rest > 0 && {
      label: `${tally.length - shown} other types`,
      value: rest,
      tone: 'neutral',
    },
  ]);
}

/** The first few of a list; nothing for an empty one. */
export const previewRows = <Item>(
  heading: string,
  items: Item[],
  row: (item: Item) => RowView,
  count = PREVIEW_ROWS,
): Block | undefined =>
  items.length > 0
    ? {
        type: 'rows',
        heading,
        rows: items.slice(0, count).map(item => row(item)),
      }
    : undefined;

/** Label and value rows, of the values that there are. */
export const facts = (
  values: Record<string, string | undefined | false>,
): Fact[] =>
  compact(
    Object.entries(values).map(([label, value]) => value && {label, value}),
  );

export const distanceAway = (
  {distanceM}: CityRecord,
  {units}: Reader,
): string | undefined =>
  distanceM === undefined
    ? undefined
    : `${formatDistance(distanceM, units)} away`;

export const whenAndWhere = (record: CityRecord, reader: Reader): string =>
  dotted(record.date && formatDay(record.date), distanceAway(record, reader));

export const sourceLink = ({
  sourceUrl,
}: Pick<CityRecord, 'sourceUrl'>): Link | undefined =>
  sourceUrl ? {label: 'Official record', url: sourceUrl} : undefined;
