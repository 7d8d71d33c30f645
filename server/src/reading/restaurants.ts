import {
  LIFETIME_SEC,
  type Box,
  type Period,
  type RestaurantRecord,
} from '@city/contract';
import {isDuring} from '../common/calendar.ts';
import {newestFirst} from '../common/collections.ts';
import {restaurantRecords} from '../datasets/restaurant-records.ts';
import {restaurantInspections} from '../datasets/restaurants.source.ts';
import {number, timestamp} from '../sources/column-types.ts';
import type {Placed, Row} from '../sources/dataset.ts';
import {atLatLon} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';
import type {Copy, CopyContext, CopyPlan} from '../storage/copy-plan.ts';
import {copiedRows, rowWriter} from './copied-rows.ts';
import {planOf} from './dataset-plans.ts';
import type {Inquiry} from './inquiry.ts';

/** Raise it when a restaurant's record changes. */
const LAYOUT = 1;
const RESTAURANTS_AT_ONCE = 1000;

const field = columns({date: timestamp, lat: number, lon: number});

/** The inspections as if the city published one row a restaurant. */
export const foldedInspections: Placed = {
  ...restaurantInspections,
  columns: field,
  key: undefined,
  date: field.date,
  position: atLatLon(field.lat, field.lon),
};

const inspectionsPlan = planOf(restaurantInspections);

function inspectionsCopy({open}: CopyContext): Copy {
  const copy = open(inspectionsPlan);
  if (!copy) {
    throw new Error('the inspections are not loaded');
  }
  return copy;
}

/** Folded once, since reading Midtown's thousands of rows for each report is too slow. */
export const restaurantsPlan: CopyPlan = {
  name: 'restaurants',
  module: import.meta.url,
  layout: `${LAYOUT}-${inspectionsPlan.layout}`,
  checkEverySec: LIFETIME_SEC.section,
  needs: [inspectionsPlan],
  version: async context => String(inspectionsCopy(context).version),
  async build(db, context) {
    const inspections = inspectionsCopy(context).db;
    const write = rowWriter(db, foldedInspections);
    const waiting = inspections
      .prepare<[], string>(
        'SELECT DISTINCT key FROM rows WHERE key IS NOT NULL',
      )
      .pluck()
      .all();
    while (waiting.length > 0) {
      const keys = waiting.splice(0, RESTAURANTS_AT_ONCE);
      write(
        restaurantRecords(
          copiedRows(inspections, {keys}) as Row<
            typeof restaurantInspections
          >[],
        ),
      );
    }
    return {};
  },
};

/** The restaurants in a box. `period` and `limit` go by the day of the last inspection. */
export async function restaurantsIn(
  inquiry: Inquiry,
  lookup: {box: Box; period?: Period; limit?: number},
): Promise<RestaurantRecord[] | undefined> {
  // Read through the inspections' copy, whose age is that of the facts.
  const folded = inquiry.copied(
    restaurantInspections,
    inspectionsPlan,
    () =>
      inquiry.copies.read(restaurantsPlan, ({db}) => copiedRows(db, lookup))
        ?.value,
  );
  if (folded) {
    return folded as RestaurantRecord[];
  }
  const {box, period, limit} = lookup;
  const rows = await inquiry.lookUp(restaurantInspections, {box});
  return (
    rows &&
    restaurantRecords(rows)
      .filter(({date}) => !period || isDuring(date, period))
      .sort(newestFirst)
      .slice(0, limit)
  );
}
