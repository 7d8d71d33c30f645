import {neighborhoods} from '../../datasets/districts.source.ts';
import {pluto} from '../../datasets/pluto.source.ts';
import {districtAt} from '../../reading/districts.ts';
import {lotOf} from '../../reading/lot.ts';
import type {PartBuilder} from '../part-builder.ts';

export const overview: PartBuilder<'overview'> = {
  mainSources: [pluto, neighborhoods],

  async build(inquiry, site) {
    const [lot, neighborhood] = await Promise.all([
      lotOf(inquiry, site),
      districtAt(inquiry, neighborhoods, site),
    ]);
    return {items: [], summary: {count: 0}, lot, neighborhood};
  },
};
