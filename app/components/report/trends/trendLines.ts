import type {TrendGap, TrendMonth, TrendSeries} from '@city/contract';
import {formatDay} from '../../../common/dates';
import type {SeriesPoint} from '../model/blocks';

type Subject = {
  kind: TrendSeries['kind'];
  field: 'count' | 'noise' | 'failedForRats';
  heading: string;
  /** Its name inside a sentence. */
  name: string;
  unit: string;
};

const SUBJECTS: Subject[] = [
  {
    kind: 'crime',
    field: 'count',
    heading: 'Reported crime',
    name: 'crime',
    unit: 'reported crime',
  },
  {
    kind: 'complaints311',
    field: 'count',
    heading: 'All 311 complaints',
    name: '311 complaints',
    unit: 'complaint',
  },
  {
    kind: 'complaints311',
    field: 'noise',
    heading: 'Noise complaints',
    name: 'noise',
    unit: 'noise complaint',
  },
  {
    kind: 'rodents',
    field: 'failedForRats',
    heading: 'Inspections that found rats',
    name: 'rat findings',
    unit: 'rat finding',
  },
];

export const GAP_WORDS: Record<TrendGap, string> = {
  unpublished: 'Not published yet',
  failed: 'Could not be checked',
};

export const QUARTER = 3;

export type TrendLine = Subject & {
  months: TrendMonth[];
  points: SeriesPoint[];
  /** The latest three months that are known against the three before, if none of the six is missing. */
  change?: {
    months: string;
    latest: number;
    before: number;
    direction?: 'up' | 'down';
  };
};

export const totalOf = (points: SeriesPoint[]): number =>
  points.reduce((sum, {value}) => sum + (value ?? 0), 0);

/** "October to December". Each month comes once in a series, so it needs no year. */
export function monthRange(points: SeriesPoint[]): string {
  const names = points.map(({label}) => label.split(' ')[0]);
  return [...names.slice(0, 1), ...names.slice(1).slice(-1)].join(' to ');
}

function changeIn(points: SeriesPoint[]): TrendLine['change'] {
  const end = points.map(({value}) => value !== null).lastIndexOf(true) + 1;
  const known = points
    .slice(0, end)
    .slice(-2 * QUARTER)
    .filter(({value}) => value !== null);
  if (known.length < 2 * QUARTER) {
    return undefined;
  }
  const before = totalOf(known.slice(0, QUARTER));
  const latest = totalOf(known.slice(QUARTER));
  // Two counts of the same steady rate differ by up to twice the root of their sum, 19 times in 20.
  const chance = Math.max(2 * Math.sqrt(before + latest), before / 10);
  const direction = latest > before ? 'up' : 'down';
  return {
    months: monthRange(known.slice(QUARTER)),
    latest,
    before,
    direction: Math.abs(latest - before) > chance ? direction : undefined,
  };
}

export const trendLines = (series: TrendSeries[]): TrendLine[] =>
  SUBJECTS.map(subject => {
    const months = series.find(({kind}) => kind === subject.kind)?.months ?? [];
    const points = months.map(month => ({
      label: formatDay(`${month.month}-01`, 'MMMM yyyy'),
      value: month[subject.field] ?? null,
      gap: month.gap && GAP_WORDS[month.gap],
    }));
    return {...subject, months, points, change: changeIn(points)};
  });
