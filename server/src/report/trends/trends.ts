import {
  RADIUS_M,
  TREND_MONTHS,
  type Period,
  type TrendMonth,
  type TrendSeries,
} from '@city/contract';
import {addDays, monthStart, trendPeriod} from '../../common/calendar.ts';
import {rodentVisits} from '../../datasets/rodents.source.ts';
import {serviceRequests} from '../../datasets/service-requests.source.ts';
import {CRIME_DATASETS} from '../../reading/police-complaints.ts';
import type {PartBuilder} from '../part-builder.ts';
import {
  crimeByMonth,
  requestsByMonth,
  visitsByMonth,
  type MonthCounter,
} from './monthly-counts.ts';

const monthsOf = (period: Period, counter: MonthCounter): TrendMonth[] =>
  Array.from({length: TREND_MONTHS}, (_, index) => {
    const from = monthStart(period.from, index);
    const month = from.slice(0, 7);
    const figures = counter({from, to: addDays(monthStart(from, 1), -1)});
    return typeof figures === 'string'
      ? {month, count: null, gap: figures}
      : {month, ...figures};
  });

export const trends: PartBuilder<'trends'> = {
  mainSources: [...CRIME_DATASETS, serviceRequests, rodentVisits],

  async build(inquiry, site) {
    const period = trendPeriod(inquiry.today);
    const around = {centre: site, radiusM: RADIUS_M.block, period};
    const [crimes, requests, visits] = await Promise.all([
      crimeByMonth(inquiry, around),
      requestsByMonth(inquiry, around),
      visitsByMonth(inquiry, around),
    ]);
    const series: TrendSeries[] = [
      {kind: 'crime', months: monthsOf(period, crimes)},
      {kind: 'complaints311', months: monthsOf(period, requests)},
      {kind: 'rodents', months: monthsOf(period, visits)},
    ];
    const count = series
      .flatMap(({months}) => months)
      .reduce((sum, month) => sum + (month.count ?? 0), 0);
    return {items: [], period, series, summary: {count}};
  },
};
