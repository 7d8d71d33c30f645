import {
  RADIUS_M,
  type RodentHistory,
  type Site,
  type Tally,
  type VisitRecord,
} from '@city/contract';
import {windowEnding} from '../../common/calendar.ts';
import {tally, uniqueBy} from '../../common/collections.ts';
import {rodentVisits} from '../../datasets/rodents.source.ts';
import {findBuilding} from '../../reading/building.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {foundRats, visitsNear, visitsTo} from '../../reading/rodent-visits.ts';
import type {PartBuilder} from '../part-builder.ts';

const byResult = (visits: VisitRecord[]): Tally =>
  tally(visits, ({result}) => result);

async function historyOf(
  inquiry: Inquiry,
  site: Site,
): Promise<{visits: VisitRecord[]; building?: RodentHistory}> {
  const building = await findBuilding(inquiry, site);
  const visits = building && (await visitsTo(inquiry, building));
  if (!building || !visits) {
    return {visits: []};
  }
  const inspection = visits.find(({result}) => result !== 'treatment');
  return {
    visits: visits.map(visit => ({...visit, atBuilding: true})),
    building: {
      match: building.match,
      count: visits.length,
      byResult: byResult(visits),
      firstVisitAt: visits.findLast(({date}) => date)?.date,
      lastRatsAt: visits.find(foundRats)?.date,
      lastInspection: inspection && {
        result: inspection.result,
        date: inspection.date,
      },
    },
  };
}

export const rodents: PartBuilder<'rodents'> = {
  mainSources: [rodentVisits],

  async build(inquiry, site) {
    const {last} = inquiry.need(await inquiry.span(rodentVisits));
    if (!last) {
      return {items: [], summary: {count: 0, failedForRats: 0, byResult: []}};
    }
    const period = windowEnding(last);
    const [history, inWindow] = await Promise.all([
      historyOf(inquiry, site),
      visitsNear(inquiry, {centre: site, radiusM: RADIUS_M.block, period}),
    ]);
    const near = inquiry.need(inWindow);
    return {
      items: uniqueBy([...history.visits, ...near], ({id}) => id),
      period,
      building: history.building,
      summary: {
        count: near.length,
        failedForRats: near.filter(foundRats).length,
        byResult: byResult(near),
      },
    };
  },
};
