import {
  RADIUS_M,
  trendPct,
  type CrimeRecord,
  type Period,
} from '@city/contract';
import {isDuring, priorWindow, windowEnding} from '../../common/calendar.ts';
import {tally} from '../../common/collections.ts';
import {
  complaintsNear,
  CRIME_DATASETS,
  isCovered,
  lastCrimeDay,
} from '../../reading/police-complaints.ts';
import type {PartBuilder} from '../part-builder.ts';
import {yardstickPlan} from './yardstick-plan.ts';
import {yardstickFor} from './yardstick.ts';

export const crime: PartBuilder<'crime'> = {
  mainSources: CRIME_DATASETS,
  copies: [yardstickPlan],

  async build(inquiry, site) {
    const last = await lastCrimeDay(inquiry);
    if (!last) {
      return {items: [], summary: {count: 0, byType: [], byLevel: []}};
    }
    const period = windowEnding(last);
    const priorPeriod = priorWindow(period);
    const {records, published} = await complaintsNear(inquiry, {
      centre: site,
      radiusM: RADIUS_M.block,
      period: {from: priorPeriod.from, to: period.to},
    });
    const reportedIn = (days: Period): CrimeRecord[] | undefined =>
      isCovered(days, published)
        ? records.filter(({date}) => isDuring(date, days))
        : undefined;
    const items = inquiry.need(reportedIn(period));
    const prior = reportedIn(priorPeriod);
    return {
      items,
      period,
      priorPeriod: prior && priorPeriod,
      typical: yardstickFor(inquiry, site, last),
      summary: {
        count: items.length,
        priorCount: prior?.length,
        trendPct: prior && trendPct(items.length, prior.length),
        byType: tally(items, ({title}) => title),
        byLevel: tally(items, ({level}) => level ?? 'unknown'),
      },
    };
  },
};
