import type {Period, Point} from '@city/contract';
import {
  boxAround,
  cropped,
  metresToShape,
  shapeHolds,
} from '../common/geometry.ts';
import type {Placed, Row} from '../sources/dataset.ts';
import type {Inquiry} from './inquiry.ts';

export type Nearby<R> = {row: R; distanceM: number};

/** How far off a shoreline-clipped outline a pier may lie. */
const SHORE_M = 400;

export function inReach<R extends object>(
  dataset: Placed,
  rows: R[],
  centre: Point,
  radiusM: number,
): Nearby<R>[] {
  const box = boxAround(centre, radiusM);
  return rows
    .map(row => {
      const whole = dataset.position.shapeOf(row);
      // A shoreline has thousands of points, and measuring to each is slow.
      const shape = whole && cropped(whole, box);
      return {row, distanceM: shape ? metresToShape(centre, shape) : Infinity};
    })
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({row, distanceM}) => ({row, distanceM: Math.round(distanceM)}));
}

/** Every row within the radius, nearest first. */
export async function rowsNear<D extends Placed>(
  inquiry: Inquiry,
  dataset: D,
  {centre, radiusM, period}: {centre: Point; radiusM: number; period?: Period},
): Promise<Nearby<Row<D>>[] | undefined> {
  const rows = await inquiry.lookUp(dataset, {
    box: boxAround(centre, radiusM),
    period,
  });
  return rows && inReach(dataset, rows, centre, radiusM);
}

export function covers(dataset: Placed, row: object, point: Point): boolean {
  const shape = dataset.position.shapeOf(row);
  return shape !== undefined && shapeHolds(shape, point);
}

/** The areas that hold a point or, for a point just off the shore, the nearest one. */
export async function areasAt<D extends Placed>(
  inquiry: Inquiry,
  dataset: D,
  point: Point,
): Promise<Row<D>[] | undefined> {
  const rows = await inquiry.lookUp(dataset, {box: boxAround(point, SHORE_M)});
  if (!rows) {
    return undefined;
  }
  const holding = rows.filter(row => covers(dataset, row, point));
  return holding.length > 0
    ? holding
    : inReach(dataset, rows, point, SHORE_M)
        .slice(0, 1)
        .map(({row}) => row);
}
