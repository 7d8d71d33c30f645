import {LIFETIME_SEC, type Box, type RestaurantRecord} from '@city/contract';
import {restaurantRecords} from '../datasets/restaurant-records.ts';
import {restaurantInspections} from '../datasets/restaurants.source.ts';
import {number, timestamp} from '../sources/column-types.ts';
import type {Placed, Row} from '../sources/dataset.ts';
import {atLatLon} from '../sources/position.ts';
import {ascending, columns} from '../sources/soql.ts';
import type {CopyPlan} from '../storage/copy-plan.ts';
import {inBatches} from './batches.ts';
import {copiedRows, rowWriter} from './copied-rows.ts';
import {planOf} from './dataset-plans.ts';
import type {Inquiry} from './inquiry.ts';

/** Raise it when a restaurant's record changes. */
const LAYOUT = 1;
const RESTAURANTS_AT_ONCE = 1000;

type Search = {box: Box; limit?: number};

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

/** Folded once, since reading Midtown's thousands of rows for each report is too slow. */
export const restaurantsPlan: CopyPlan = {
  name: 'restaurants',
  module: import.meta.url,
  layout: `${LAYOUT}-${inspectionsPlan.layout}`,
  checkEverySec: LIFETIME_SEC.section,
  needs: [inspectionsPlan],
  version: async context => String(context.need(inspectionsPlan).version),
  async build(db, context) {
    const inspections = context.need(inspectionsPlan).db;
    const writer = rowWriter(db, foldedInspections);
    const waiting = inspections
      .prepare<[], string>(
        'SELECT DISTINCT key FROM rows WHERE key IS NOT NULL',
      )
      .pluck()
      .all();
    while (waiting.length > 0) {
      const keys = waiting.splice(0, RESTAURANTS_AT_ONCE);
      writer.add(
        restaurantRecords(
          copiedRows(inspections, {keys}) as Row<
            typeof restaurantInspections
          >[],
        ),
      );
    }
    writer.finish();
    return {};
  },
};

/** A limit counts restaurants, not rows: a grade taken from some of a restaurant's rows could be wrong. */
async function inspectionsIn(
  inquiry: Inquiry,
  {box, limit}: Search,
): Promise<Row<typeof restaurantInspections>[] | undefined> {
  if (!limit) {
    return inquiry.lookUp(restaurantInspections, {box});
  }
  const {key, position} = restaurantInspections;
  const chosen = await inquiry.select(
    restaurantInspections,
    {camis: key},
    {where: position.inBox(box), group: [key], order: [ascending(key)], limit},
  );
  return (
    chosen &&
    inBatches(
      chosen.map(({camis}) => camis),
      keys => inquiry.lookUp(restaurantInspections, {keys}),
    )
  );
}

export async function restaurantsIn(
  inquiry: Inquiry,
  lookup: Search,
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
  const rows = await inspectionsIn(inquiry, lookup);
  return rows && restaurantRecords(rows);
}
