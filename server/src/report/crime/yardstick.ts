import {
  boroughOfDigit,
  type Borough,
  type CrimeYardstick,
  type Day,
  type Site,
} from '@city/contract';
import {boxAround} from '../../common/geometry.ts';
import {boroughs} from '../../datasets/boroughs.source.ts';
import {copiedRows} from '../../reading/copied-rows.ts';
import {planOf} from '../../reading/dataset-plans.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {covers} from '../../reading/nearby.ts';
import {cell} from '../../sources/soql.ts';
import type {LocalCopies} from '../../storage/local-copies.ts';
import {yardstickPlan} from './yardstick-plan.ts';

function boroughOf(copies: LocalCopies, site: Site): Borough | undefined {
  const digit =
    (site.bbl ?? site.bin)?.[0] ??
    copies.read(planOf(boroughs), ({db}) => {
      const outline = copiedRows(db, {box: boxAround(site, 0)}).find(row =>
        covers(boroughs, row, site),
      );
      return outline && cell(outline, boroughs.columns.borocode);
    })?.value;
  return digit ? boroughOfDigit(digit) : undefined;
}

/** Read from what is already worked out, and only if that is for the same days. */
export function yardstickFor(
  inquiry: Inquiry,
  site: Site,
  lastDay: Day,
): CrimeYardstick | undefined {
  const {copies} = inquiry;
  const known = inquiry.extra(
    copies.read(yardstickPlan, ({summary}) => summary)?.value,
  );
  if (known?.lastDay !== lastDay) {
    return undefined;
  }
  const here = boroughOf(copies, site);
  return known.boroughs.find(({borough}) => borough === here);
}
