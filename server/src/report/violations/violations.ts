import {findBuilding} from '../../reading/building.ts';
import {lotOf} from '../../reading/lot.ts';
import {unpublishedAmong} from '../../reading/publication.ts';
import {
  VIOLATION_DATASETS,
  violationsOf,
} from '../../reading/violation-records.ts';
import type {PartBuilder} from '../part-builder.ts';
import {historyOf} from './history.ts';
import {isPublicHousing} from './public-housing.ts';
import {summarize} from './summary.ts';
import {countUnassigned} from './unassigned.ts';

export const violations: PartBuilder<'violations'> = {
  mainSources: VIOLATION_DATASETS,

  async build(inquiry, site) {
    const askedLot = lotOf(inquiry, site);
    const building = inquiry.need(await findBuilding(inquiry, site));
    const [items, history, lot, unassigned] = await Promise.all([
      violationsOf(inquiry, building),
      historyOf(inquiry, building),
      askedLot,
      countUnassigned(inquiry, site),
    ]);
    return {
      items,
      summary: summarize(items, inquiry.today),
      match: building.match,
      homes: (lot?.buildings === 1 && lot.homes) || undefined,
      unpublished: unpublishedAmong(inquiry, VIOLATION_DATASETS, items),
      unassigned,
      history: {
        ...history,
        isPublicHousing: isPublicHousing(lot, history.publicHousingViolations),
      },
    };
  },
};
