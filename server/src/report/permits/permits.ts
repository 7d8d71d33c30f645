import {
  CLOSURE_DAYS_AHEAD,
  RADIUS_M,
  type CityRecord,
  type ClosureRecord,
  type NearbyCount,
  type PermitRecord,
  type Site,
} from '@city/contract';
import {addDays} from '../../common/calendar.ts';
import {compareText, newestFirst} from '../../common/collections.ts';
import {closureRecords} from '../../datasets/closure-records.ts';
import {
  blockClosures,
  CLOSURE_DATASETS,
} from '../../datasets/closures.source.ts';
import {
  olderPermitRecords,
  permitRecords,
} from '../../datasets/permit-records.ts';
import {permitsNow, permitsOlder} from '../../datasets/permits.source.ts';
import {
  findBuilding,
  rowsOfBuilding,
  type Building,
} from '../../reading/building.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {isKnownSilent, unpublishedAmong} from '../../reading/publication.ts';
import type {PartBuilder} from '../part-builder.ts';
import {isConclusive, joinFound, type Found} from './found.ts';
import {majorPermitsNear, workSites} from './major-work.ts';
import {shedsOf} from './sheds.ts';

/** The building's own permits are not kept waiting longer than this for what is nearby. */
const NEARBY_WAIT_MS = 6000;

async function ownPermits(
  inquiry: Inquiry,
  site: Site,
): Promise<Found<PermitRecord> & Building> {
  const building = inquiry.need(await findBuilding(inquiry, site));
  const [now, older] = await Promise.all([
    rowsOfBuilding(inquiry, permitsNow, building),
    rowsOfBuilding(inquiry, permitsOlder, building),
  ]);
  return {
    ...building,
    ...joinFound([
      now && permitRecords(now),
      older && olderPermitRecords(older),
    ]),
  };
}

async function closuresNear(
  inquiry: Inquiry,
  centre: Site,
): Promise<Found<ClosureRecord>> {
  const {today} = inquiry;
  const period = {from: today, to: addDays(today, CLOSURE_DAYS_AHEAD)};
  const lists = CLOSURE_DATASETS.map(async dataset => {
    const near = await rowsNear(inquiry, dataset, {
      centre,
      radiusM: RADIUS_M.block,
    });
    const rows = near?.map(({row, distanceM}) => ({...row, distanceM}));
    return rows && closureRecords(dataset, rows, period);
  });
  return joinFound(await Promise.all(lists));
}

function nearbyCount(
  found: Found<CityRecord>,
  silent: boolean,
): NearbyCount | undefined {
  if (!isConclusive(found)) {
    return undefined;
  }
  const count = found.records.length;
  if (silent && count === 0) {
    return {count, coverage: 'unpublished'};
  }
  return {count, coverage: found.complete && !silent ? 'complete' : 'partial'};
}

const nearestFirst = (a: CityRecord, b: CityRecord): number =>
  (a.distanceM ?? 0) - (b.distanceM ?? 0) || compareText(a.id, b.id);

const majorFirst = (a: PermitRecord, b: PermitRecord): number =>
  Number(b.nature === 'major') - Number(a.nature === 'major') ||
  newestFirst(a, b);

export const permits: PartBuilder<'permits'> = {
  mainSources: [permitsNow, permitsOlder],

  async build(inquiry, site) {
    const nearby = inquiry.within(NEARBY_WAIT_MS);
    const [own, major, closures] = await Promise.all([
      ownPermits(inquiry, site),
      majorPermitsNear(nearby, site),
      closuresNear(nearby, site),
    ]);
    const inForce = own.records.filter(({status}) => status === 'inForce');
    const others = own.records.filter(({status}) => status !== 'inForce');
    const ownIds = new Set(own.records.map(({id}) => id));
    const sites = workSites(
      major.records.filter(
        ({id, bin = ''}) => !ownIds.has(id) && !own.bins.includes(bin),
      ),
    );
    const sheds = shedsOf(own.records, inquiry.today);
    const unpublished = unpublishedAmong(inquiry, [permitsNow], own.records);
    const complete = own.complete && unpublished.length === 0;
    return {
      items: [
        ...inForce.sort(majorFirst),
        ...sites.sort(nearestFirst),
        ...closures.records.sort(nearestFirst),
        ...others.sort(newestFirst),
      ],
      match: own.match,
      asOf: inquiry.today,
      unpublished,
      published: unpublished.length === 0 || inForce.length > 0,
      sheds: isConclusive({complete, records: sheds}) ? sheds : undefined,
      summary: {
        count: inForce.length,
        otherCount: others.length,
        majorWork: nearbyCount(
          {...major, records: sites},
          isKnownSilent(inquiry, permitsNow),
        ),
        closures: nearbyCount(closures, isKnownSilent(inquiry, blockClosures)),
      },
    };
  },
};
