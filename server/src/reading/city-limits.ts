import {boxHolds, CITY_BOX, type Point} from '@city/contract';
import {outsideCity} from '../common/refusal.ts';
import {boroughs, boroughsWithWater} from '../datasets/boroughs.source.ts';
import type {LocalCopies} from '../storage/local-copies.ts';
import {copiedRows} from './copied-rows.ts';
import {planOf} from './dataset-plans.ts';
import {covers} from './nearby.ts';

/** The outlines decide; while there are none, the city's bounding box does. */
function isInCity(copies: LocalCopies, point: Point): boolean {
  const box = {
    south: point.lat,
    north: point.lat,
    west: point.lon,
    east: point.lon,
  };
  let outlined = false;
  for (const outlines of [boroughsWithWater, boroughs]) {
    const inside = copies.read(planOf(outlines), ({db, summary}) => {
      outlined ||= summary.rowCount > 0;
      return copiedRows(db, {box}).some(row => covers(outlines, row, point));
    });
    if (inside?.value) {
      return true;
    }
  }
  return !outlined && boxHolds(CITY_BOX, point);
}

export function refuseOutsideCity(copies: LocalCopies, point: Point): void {
  if (!isInCity(copies, point)) {
    throw outsideCity();
  }
}
