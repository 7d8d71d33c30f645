import {RADIUS_M, type ParkingSign, type Point} from '@city/contract';
import {compareText, groupBy, uniqueBy} from '../../common/collections.ts';
import {metresBetween} from '../../common/geometry.ts';
import {
  curbOf,
  parkingSigns,
  signRecord,
  type CurbPlace,
  type SignRow,
} from '../../datasets/parking-signs.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {rowsNear} from '../../reading/nearby.ts';

type SignedCurb = {
  curb: CurbPlace;
  near: ParkingSign[];
  /** The nearest sign of each rule that is only farther along, then those with no position. */
  others: ParkingSign[];
};

/** Nearest first, and those with no position last. Twins on one post are one sign. */
function signsFrom(centre: Point, rows: SignRow[]): ParkingSign[] {
  return uniqueBy(rows.map(signRecord), ({id}) => id)
    .map(sign => {
      const {lat, lon} = sign;
      return lat && lon
        ? {...sign, distanceM: Math.round(metresBetween(centre, {lat, lon}))}
        : sign;
    })
    .sort(
      (a, b) =>
        (a.distanceM ?? Infinity) - (b.distanceM ?? Infinity) ||
        compareText(a.id, b.id),
    );
}

/** Each curb that has a sign in the radius, with both sides of the nearest block first. */
export async function curbsNear(
  inquiry: Inquiry,
  centre: Point,
): Promise<SignedCurb[]> {
  const nearRows = inquiry
    .need(
      await rowsNear(inquiry, parkingSigns, {
        centre,
        radiusM: RADIUS_M.parking,
      }),
    )
    .map(({row}) => row);
  // Only a sign's order ties it to a curb, so until the copy is there this is a second trip.
  const keys = [
    ...new Set(nearRows.flatMap(row => row.order_number ?? [])),
  ].sort();
  const orderRows =
    keys.length > 0 ? await inquiry.lookUp(parkingSigns, {keys}) : [];

  const [nearSigns, allSigns] = [nearRows, inquiry.need(orderRows)].map(rows =>
    groupBy(signsFrom(centre, rows), ({curbId}) => curbId),
  );
  const blocks = groupBy(
    uniqueBy(nearRows.map(curbOf), ({id}) => id),
    ({street, between}) => [street, between].join(),
  );
  return [...blocks.values()].flat().map(curb => {
    const near = nearSigns?.get(curb.id) ?? [];
    const all = allSigns?.get(curb.id) ?? [];
    const farther = all.filter(
      ({title, distanceM, understood, rules}) =>
        distanceM !== undefined &&
        (rules.length > 0 || !understood) &&
        !near.some(sign => sign.title === title),
    );
    const unplaced = all.filter(({distanceM}) => distanceM === undefined);
    return {
      curb,
      near,
      others: [...uniqueBy(farther, ({title}) => title), ...unplaced],
    };
  });
}
