import {
  RADIUS_M,
  type PermitRecord,
  type Point,
  type WorkSite,
} from '@city/contract';
import {groupBy, newestFirst} from '../../common/collections.ts';
import {boxAround, metresBetween} from '../../common/geometry.ts';
import {
  olderPermitRecords,
  permitRecords,
} from '../../datasets/permit-records.ts';
import {MAYBE_MAJOR, workTitle} from '../../datasets/permit-work.ts';
import {permitsNow, permitsOlder} from '../../datasets/permits.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {aside, type Placed, type Row} from '../../sources/dataset.ts';
import {
  and,
  atLeast,
  like,
  oneOf,
  or,
  type Condition,
} from '../../sources/soql.ts';
import {joinFound, type Found} from './found.ts';

const TYPES = MAYBE_MAJOR.flatMap(({type}) => type ?? []);
const CODES = MAYBE_MAJOR.flatMap(({codes}) => codes);

function rowsAround<D extends Placed>(
  inquiry: Inquiry,
  dataset: D,
  centre: Point,
  where: Condition,
): Promise<Row<D>[] | undefined> {
  const inBox = dataset.position.inBox(boxAround(centre, RADIUS_M.block));
  return inquiry.select<D['columns']>(
    dataset,
    dataset.columns,
    {where: and(where, inBox)},
    aside(dataset, 'nearby'),
  );
}

/** The permits in force for major work within 150 m. */
export async function majorPermitsNear(
  inquiry: Inquiry,
  centre: Point,
): Promise<Found<PermitRecord>> {
  const {work_type, expired_date} = permitsNow.columns;
  const {job_type, permit_type, expiration_date} = permitsOlder.columns;
  // The older dates are text in two formats, so only their year can be asked for.
  const expiringSoon = [0, 1, 2].map(ahead =>
    like(expiration_date, `%${Number(inquiry.today.slice(0, 4)) + ahead}%`),
  );
  const [now, older] = await Promise.all([
    rowsAround(
      inquiry,
      permitsNow,
      centre,
      and(oneOf(work_type, TYPES), atLeast(expired_date, inquiry.today)),
    ),
    rowsAround(
      inquiry,
      permitsOlder,
      centre,
      and(
        or(oneOf(job_type, CODES), oneOf(permit_type, CODES)),
        or(...expiringSoon),
      ),
    ),
  ]);
  const {records, complete} = joinFound([
    now && permitRecords(now),
    older && olderPermitRecords(older),
  ]);
  return {
    complete,
    records: records.flatMap(permit => {
      const {status, nature, lat, lon} = permit;
      const metres = lat && lon ? metresBetween(centre, {lat, lon}) : Infinity;
      return status === 'inForce' &&
        nature === 'major' &&
        metres <= RADIUS_M.block
        ? {...permit, distanceM: Math.round(metres)}
        : [];
    }),
  };
}

/** A big job takes a handful of permits, and a neighbor hears it as one. */
export const workSites = (permits: PermitRecord[]): WorkSite[] =>
  Array.from(
    groupBy(
      permits.toSorted(newestFirst),
      ({bin, address, id}) => bin ?? address ?? id,
    ),
    ([site, own]) => {
      const {datasetId, date, address, lat, lon, distanceM, sourceUrl} = own[0];
      return {
        id: `site-${site}`,
        kind: 'construction',
        title: workTitle(own.map(({title}) => title)),
        lastDay: own
          .flatMap(({lastDay}) => lastDay ?? [])
          .sort()
          .at(-1),
        cost: Math.max(...own.map(({cost}) => cost ?? 0)) || undefined,
        datasetId,
        date,
        address,
        lat,
        lon,
        distanceM,
        sourceUrl,
      };
    },
  );
