import type {Lot, Extra, PublicHousingViolations} from '@city/contract';
import {recordDate} from '../../common/calendar.ts';
import {tally, uniqueBy} from '../../common/collections.ts';
import {titleCase} from '../../common/text.ts';
import {housingRating, orderTitle} from '../../datasets/housing-orders.ts';
import type {publicHousingViolations} from '../../datasets/public-housing.source.ts';
import {topicOf} from '../../datasets/violation-topics.ts';
import type {Row} from '../../sources/dataset.ts';

/** Developments are numbered as in "Morris II". */
const developmentName = (name: string): string =>
  titleCase(name).replace(/\b[IV][iv]+\b/g, numeral => numeral.toUpperCase());

export function countPublicHousing(
  rows: Row<typeof publicHousingViolations>[],
): PublicHousingViolations {
  const found = uniqueBy(rows, row => row.viol_seq_no);
  const name = found[0]?.development_name;
  return {
    development: name && developmentName(name),
    count: found.length,
    immediate: found.filter(
      row => housingRating(row.hzrd_clas).hazard === 'immediate',
    ).length,
    byTopic: tally(found, row => topicOf(orderTitle(row.viol_desc))),
    latestAt: found
      .flatMap(row => recordDate(row.insp_dt) ?? [])
      .sort()
      .at(-1),
  };
}

/** The lot's owner or a listed violation proves it. Only the owner rules it out: most developments have none listed. */
export function isPublicHousing(
  lot: Lot | null | undefined,
  listed: Extra<PublicHousingViolations>,
): boolean | undefined {
  if (lot?.publicHousing || (typeof listed === 'object' && listed.count > 0)) {
    return true;
  }
  return lot ? false : undefined;
}
