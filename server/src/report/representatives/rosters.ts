import {dayOf, LIFETIME_SEC, type Day} from '@city/contract';
import {addDays, instantAt} from '../../common/calendar.ts';
import {
  houseRoster,
  senateRoster,
  type Member,
  type Roster,
  type RosterSource,
} from '../../datasets/congress.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {Downloader} from '../../sources/downloader.ts';
import type {CopyPlan} from '../../storage/copy-plan.ts';

/** A roster that could not be read again for this long may name someone who has left. */
const TRUST_MS = 7 * 24 * 3600 * 1000;
const FIRST_CONGRESS_YEAR = 1789;

const rosterPlan = ({id, request}: RosterSource): CopyPlan<Roster> => ({
  name: id,
  module: import.meta.url,
  layout: '1',
  checkEverySec: LIFETIME_SEC.civic,
  build: (_db, {config}) => new Downloader(config).get(request),
});

export const ROSTER_PLANS: CopyPlan<Roster>[] = [houseRoster, senateRoster].map(
  rosterPlan,
);

/** A new Congress sits from January 3 of each odd year. */
function congressOn(day: Day): number {
  const year = Number(addDays(day, -2).slice(0, 4));
  return Math.floor((year - FIRST_CONGRESS_YEAR) / 2) + 1;
}

/** Nothing unless the copy is recent and lists the Congress that sits today. */
export function sittingMembers(
  inquiry: Inquiry,
  source: RosterSource,
): Member[] | undefined {
  const plan = rosterPlan(source);
  const current = inquiry.copies.read(
    plan,
    ({summary, checkedAt}) =>
      Date.now() - checkedAt < TRUST_MS &&
      (summary.congress ?? congressOn(dayOf(instantAt(checkedAt)))) ===
        congressOn(inquiry.today),
  )?.value;
  return inquiry.extra(
    current
      ? inquiry.copied(source, plan, ({summary}) => summary.members)
      : undefined,
  );
}
