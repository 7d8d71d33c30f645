import type {Period, Point, VisitRecord} from '@city/contract';
import {newestFirst, uniqueBy} from '../common/collections.ts';
import {rodentVisits, visitRecord} from '../datasets/rodents.source.ts';
import {rowsOfBuilding, type Building} from './building.ts';
import type {Inquiry} from './inquiry.ts';
import {rowsNear} from './nearby.ts';

export const foundRats = ({result}: VisitRecord): boolean => result === 'rats';

/** The city repeats some rows. If the copies disagree, a finding of rats stands. */
export const eachOnce = (visits: VisitRecord[]): VisitRecord[] =>
  uniqueBy([...visits.filter(foundRats), ...visits], ({id}) => id).sort(
    newestFirst,
  );

export async function visitsNear(
  inquiry: Inquiry,
  around: {centre: Point; radiusM: number; period: Period},
): Promise<VisitRecord[] | undefined> {
  const near = await rowsNear(inquiry, rodentVisits, around);
  return (
    near &&
    eachOnce(near.map(({row, distanceM}) => ({...visitRecord(row), distanceM})))
  );
}

export async function visitsTo(
  inquiry: Inquiry,
  building: Building,
): Promise<VisitRecord[] | undefined> {
  const rows = await rowsOfBuilding(inquiry, rodentVisits, building);
  return rows && eachOnce(rows.map(visitRecord));
}
