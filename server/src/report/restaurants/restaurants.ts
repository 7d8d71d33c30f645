import {RADIUS_M, windowCard} from '@city/contract';
import {compareText, tally} from '../../common/collections.ts';
import {boxAround} from '../../common/geometry.ts';
import {restaurantInspections} from '../../datasets/restaurants.source.ts';
import {inReach} from '../../reading/nearby.ts';
import {isKnownEmpty} from '../../reading/publication.ts';
import {
  foldedInspections,
  restaurantsIn,
  restaurantsPlan,
} from '../../reading/restaurants.ts';
import type {PartBuilder} from '../part-builder.ts';

export const restaurants: PartBuilder<'restaurants'> = {
  mainSources: [restaurantInspections],
  copies: [restaurantsPlan],

  async build(inquiry, site) {
    const box = boxAround(site, RADIUS_M.restaurants);
    const around = inquiry.need(await restaurantsIn(inquiry, {box}));
    const items = inReach(foldedInspections, around, site, RADIUS_M.restaurants)
      .map(({row, distanceM}) => ({...row, distanceM}))
      .sort((a, b) => a.distanceM - b.distanceM || compareText(a.id, b.id));
    return {
      items,
      published: !isKnownEmpty(inquiry, restaurantInspections),
      summary: {count: items.length, byCard: tally(items, windowCard)},
    };
  },
};
