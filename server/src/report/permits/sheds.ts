import {dayOf, type Day, type PermitRecord, type Shed} from '@city/contract';
import {addDays} from '../../common/calendar.ts';
import {compareText, groupBy} from '../../common/collections.ts';

/** Nobody takes a shed down and puts it back within a month; the paperwork was late. */
const LONGEST_GAP_DAYS = 30;
const LATELY_LAPSED_DAYS = 90;

/** The city does not say when a permit was signed off or revoked, so its term proves nothing. */
const stoodUntil = ({status, lastDay, date}: PermitRecord): Day | undefined =>
  status === 'inForce' || status === 'expired' ? lastDay : date && dayOf(date);

/** One shed often stands under a series of permits, across both systems. */
function runStart(start: Day, permits: PermitRecord[]): Day {
  let since = start;
  for (const permit of permits.toSorted((a, b) =>
    compareText(b.since, a.since),
  )) {
    const until = stoodUntil(permit);
    if (
      permit.since &&
      permit.since < since &&
      until &&
      addDays(until, LONGEST_GAP_DAYS) >= since
    ) {
      since = permit.since;
    }
  }
  return since;
}

function shedOf(permits: PermitRecord[], today: Day): Shed | undefined {
  const [latest] = permits
    .filter(({status}) => status === 'inForce' || status === 'expired')
    .sort((a, b) => compareText(b.lastDay, a.lastDay));
  if (!latest?.lastDay || addDays(latest.lastDay, LATELY_LAPSED_DAYS) < today) {
    return undefined;
  }
  const {address, since, lastDay, status, date} = latest;
  const lapsed = status === 'expired';
  const signedOffSince = permits.some(
    permit =>
      permit.status === 'finished' && compareText(permit.date, date) > 0,
  );
  return lapsed && signedOffSince
    ? undefined
    : {address, since: since && runStart(since, permits), lastDay, lapsed};
}

/** At most one for each building, the longest standing first. */
export const shedsOf = (permits: PermitRecord[], today: Day): Shed[] =>
  [
    ...groupBy(
      permits.filter(({nature}) => nature === 'shed'),
      ({bin, address}) => bin ?? address,
    ).values(),
  ]
    .flatMap(own => shedOf(own, today) ?? [])
    .sort(
      (a, b) =>
        Number(a.lapsed) - Number(b.lapsed) || compareText(a.since, b.since),
    );
