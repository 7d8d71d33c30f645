import {RADIUS_M, windowCard} from '@city/contract';
import {compareText, tally, uniqueBy} from '../../common/collections.ts';
import {restaurantRecords} from '../../datasets/restaurant-records.ts';
import {restaurantInspections} from '../../datasets/restaurants.source.ts';
import {rowsNear} from '../../reading/nearby.ts';
import {isKnownEmpty} from '../../reading/publication.ts';
import type {PartBuilder} from '../part-builder.ts';

export const restaurants: PartBuilder<'restaurants'> = {
  mainSources: [restaurantInspections],

  async build(inquiry, site) {
    const near = inquiry.need(
      await rowsNear(inquiry, restaurantInspections, {
        centre: site,
        radiusM: RADIUS_M.restaurants,
      }),
    );
    const firstRows = uniqueBy(near, ({row}) => row.camis);
    const items = restaurantRecords(near.map(({row}) => row))
      .map((record, index) => ({
        ...record,
        distanceM: firstRows[index]?.distanceM ?? 0,
      }))
      .sort((a, b) => a.distanceM - b.distanceM || compareText(a.id, b.id));
    return {
      items,
      published: !isKnownEmpty(inquiry, restaurantInspections),
      summary: {count: items.length, byCard: tally(items, windowCard)},
    };
  },
};
