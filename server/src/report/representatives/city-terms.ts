import type {Day} from '@city/contract';
import {planOf} from '../../reading/dataset-plans.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import type {Dataset} from '../../sources/dataset.ts';

const TERM_YEARS = 4;
const A_FIRST_YEAR = 2026;

/** Every elected city office begins its term on the same New Year's Day. */
export function cityTermStart(today: Day): Day {
  const year = Number(today.slice(0, 4));
  return `${year - ((year - A_FIRST_YEAR) % TERM_YEARS)}-01-01`;
}

/** A list that gives no term dates is believed only if it was revised after a seat last changed hands. */
export function revisedSince(
  inquiry: Inquiry,
  list: Dataset,
  day: Day,
): boolean {
  const revised = inquiry.copies.read(
    planOf(list),
    ({summary}) => summary.updatedOn,
  )?.value;
  return revised !== undefined && revised >= day;
}
