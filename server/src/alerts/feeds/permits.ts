import type {Period, PermitRecord} from '@city/contract';
import {monthStart} from '../../common/calendar.ts';
import {boxAround, metresBetween} from '../../common/geometry.ts';
import {
  olderPermitRecords,
  permitRecords,
} from '../../datasets/permit-records.ts';
import {permitsNow, permitsOlder} from '../../datasets/permits.source.ts';
import {and, like, or, type Condition} from '../../sources/soql.ts';
import type {Area, Feed} from '../feed.ts';

/** A renewal is not new work. */
const newPermitsIn = (
  {centre, radiusM}: Area,
  permits: PermitRecord[],
): PermitRecord[] =>
  permits.flatMap(permit => {
    const {lat, lon, renewals, status} = permit;
    const metres = lat && lon ? metresBetween(centre, {lat, lon}) : Infinity;
    return metres <= radiusM && renewals === 0 && status !== 'unissued'
      ? {...permit, distanceM: Math.round(metres)}
      : [];
  });

/** The older system's dates are text in two formats, so only whole months can be asked for. */
function issuedInMonthsOf({from, to}: Period): Condition | undefined {
  const patterns = [];
  for (let day = monthStart(from); day <= to; day = monthStart(day, 1)) {
    const [year, month] = day.split('-');
    patterns.push(`${month}/%/${year}%`, `${year}-${month}-%`);
  }
  return or(
    ...patterns.map(month => like(permitsOlder.columns.issuance_date, month)),
  );
}

const permits = {category: 'permits', lookBackDays: 14} as const;

const newerFeed: Feed = {
  ...permits,
  key: 'permits',
  dataset: permitsNow,
  async read(inquiry, area) {
    const rows = await inquiry.lookUp(permitsNow, {
      box: boxAround(area.centre, area.radiusM),
      period: area.period,
    });
    return newPermitsIn(area, permitRecords(inquiry.need(rows)));
  },
};

const olderFeed: Feed = {
  ...permits,
  key: 'olderPermits',
  dataset: permitsOlder,
  async read(inquiry, area) {
    const rows = await inquiry.rows(permitsOlder, {
      where: and(
        issuedInMonthsOf(area.period),
        permitsOlder.position.inBox(boxAround(area.centre, area.radiusM)),
      ),
    });
    return newPermitsIn(area, olderPermitRecords(inquiry.need(rows)));
  },
};

export const PERMIT_FEEDS: Feed[] = [newerFeed, olderFeed];
