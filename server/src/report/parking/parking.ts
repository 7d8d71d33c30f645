import {RADIUS_M, type ParkingMeter, type Point} from '@city/contract';
import {addDays} from '../../common/calendar.ts';
import {uniqueBy} from '../../common/collections.ts';
import {
  cleaningSuspensions,
  SUSPENSIONS_THROUGH,
} from '../../datasets/cleaning-suspensions.source.ts';
import {
  meterRecord,
  parkingMeters,
} from '../../datasets/parking-meters.source.ts';
import {parkingSigns} from '../../datasets/parking-signs.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {isKnownEmpty} from '../../reading/publication.ts';
import type {PartBuilder} from '../part-builder.ts';
import {cleaningTimes, DAYS_AHEAD, weeksAhead} from './cleaning-times.ts';
import {curbsNear} from './curb-signs.ts';

/** The signs say where meters apply, so they do not wait long for the meters themselves. */
const METERS_WAIT_MS = 1500;

async function metersNear(
  inquiry: Inquiry,
  centre: Point,
): Promise<ParkingMeter[] | undefined> {
  const found = await rowsNear(inquiry.within(METERS_WAIT_MS), parkingMeters, {
    centre,
    radiusM: RADIUS_M.parking,
  });
  const meters = found?.map(({row, distanceM}) => ({
    ...meterRecord(row),
    distanceM,
  }));
  return meters && uniqueBy(meters, ({id}) => id);
}

export const parking: PartBuilder<'parking'> = {
  mainSources: [parkingSigns],

  async build(inquiry, site) {
    const [curbs, meters] = await Promise.all([
      curbsNear(inquiry, site),
      metersNear(inquiry, site),
    ]);
    const dates = weeksAhead(inquiry.today);
    return {
      items: curbs.flatMap(({near, others}) => [...near, ...others]),
      summary: {count: curbs.flatMap(({near}) => near).length},
      curbs: curbs.map(({curb, near, others}) => ({
        ...curb,
        ...cleaningTimes(
          [...near, ...others].flatMap(({rules}) => rules),
          dates,
        ),
      })),
      meters,
      cleaningsThrough: addDays(inquiry.today, DAYS_AHEAD),
      suspensionsThrough: SUSPENSIONS_THROUGH,
      suspensionsUrl: cleaningSuspensions.url,
      published: !isKnownEmpty(inquiry, parkingSigns),
    };
  },
};
