import {RADIUS_M} from '@city/contract';
import {compact, listed} from '../../../common/lists';
import {areaScope, unpublished} from '../model/phrases';
import type {Account, Presenter} from '../model/presenter';
import {lineBlock} from './lineBlock';
import {QUARTER, trendLines, type TrendLine} from './trendLines';

const NOTES = [
  'Each month is counted as in the crime, 311 and rodent sections. Noise complaints are part of the 311 total.',
  'A month is shown only once the city has published all of it. The police publish by the quarter.',
  'A change is called up or down only if it is over 10% and larger than chance alone would usually produce.',
  'Rat findings also rise and fall with how often inspectors come.',
];

function overall(lines: TrendLine[]): Pick<Account, 'headline' | 'detail'> {
  const compared = lines.filter(({change}) => change);
  if (compared.length === 0) {
    return {headline: 'Too few months to show a trend'};
  }
  const names = (some: TrendLine[]): string =>
    listed(some.map(({name}) => name));
  const moves = ['up', 'down'].map(direction => {
    const moved = compared.filter(
      ({change}) => change?.direction === direction,
    );
    return moved.length > 0 && `${names(moved)} ${direction}`;
  });
  const headline =
    compact(moves).join('; ') || `no clear change in ${names(compared)}`;
  return {
    headline: `${headline.charAt(0).toUpperCase()}${headline.slice(1)} in recent months`,
    detail: `The latest ${QUARTER} published months against the ${QUARTER} before. Some change is seasonal.`,
  };
}

export const trendsPresenter: Presenter<'trends'> = {
  order: 'newest',
  // The records behind the trends are listed by their own sections.
  row: ({id, title}) => ({id, title, details: [], tags: []}),
  account({series, summary, period}, reader) {
    const scope = areaScope(RADIUS_M.block, reader, period);
    if (
      series.every(({months}) => months.every(({gap}) => gap === 'unpublished'))
    ) {
      return unpublished(scope);
    }
    const lines = trendLines(series);
    const common = {scope, notes: NOTES, blocks: lines.map(lineBlock)};
    return summary.count === 0
      ? {
          ...common,
          outcome: 'none',
          headline: 'No records in the months published',
        }
      : {...common, outcome: 'found', ...overall(lines)};
  },
};
