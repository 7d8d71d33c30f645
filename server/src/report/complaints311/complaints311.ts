import {RADIUS_M, trendPct, type RequestRecord} from '@city/contract';
import {priorWindow, windowEnding} from '../../common/calendar.ts';
import {groupBy, newestFirst, tally} from '../../common/collections.ts';
import {requestType, UNTYPED_REQUEST} from '../../datasets/request-types.ts';
import {
  requestRecord,
  serviceRequests,
} from '../../datasets/service-requests.source.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {
  requestCountsNear,
  totalRequests,
} from '../../reading/request-counts.ts';
import type {PartBuilder} from '../part-builder.ts';

function noiseByHour(requests: RequestRecord[]): number[] {
  const byHour = groupBy(
    requests.filter(({topic}) => topic === 'noise'),
    ({date}) => Number(date?.slice(11, 13)),
  );
  return Array.from({length: 24}, (_, hour) => byHour.get(hour)?.length ?? 0);
}

export const complaints311: PartBuilder<'complaints311'> = {
  mainSources: [serviceRequests],

  async build(inquiry, site) {
    const {last} = inquiry.need(await inquiry.span(serviceRequests));
    if (!last) {
      return {
        items: [],
        summary: {count: 0, byType: [], noiseByHour: noiseByHour([])},
      };
    }
    const period = windowEnding(last);
    const priorPeriod = priorWindow(period);
    const block = {centre: site, radiusM: RADIUS_M.block};
    const [current, prior] = await Promise.all([
      rowsNear(inquiry, serviceRequests, {...block, period}),
      requestCountsNear(inquiry, {...block, period: priorPeriod}, {}),
    ]);
    const near = inquiry.need(current);
    const priorCount = totalRequests(inquiry.need(prior));
    const items = near
      .map(({row, distanceM}) => ({...requestRecord(row), distanceM}))
      .sort(newestFirst);
    const types = tally(near, ({row}) => row.complaint_type ?? UNTYPED_REQUEST);
    return {
      items,
      period,
      priorPeriod,
      summary: {
        count: items.length,
        priorCount,
        trendPct: trendPct(items.length, priorCount),
        byType: types.map(group => ({
          ...group,
          label: requestType(group.type).label,
        })),
        noiseByHour: noiseByHour(items),
      },
    };
  },
};
