import {
  RADIUS_M,
  type BuildingMatch,
  type RodentHistory,
  type VisitResult,
} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {counted} from '../../../common/numbers';
import {within} from '../model/phrases';
import type {Reader} from '../model/presenter';

type Verdict = {headline: string; detail: string};

const NOT_RAT_FREE = 'That does not mean there are no rats.';

const FINDINGS: Record<Exclude<VisitResult, 'treatment'>, string> = {
  rats: 'found rats',
  otherFailure: 'failed, but not for rats',
  passed: 'found no rats',
  unknown: 'has no clear result',
};

const placeOf = (match: BuildingMatch, reader: Reader): string =>
  ({
    building: 'of this building',
    lot: 'on this lot',
    distance: within(RADIUS_M.building, reader),
  })[match];

function ratsEver({
  byResult,
  lastRatsAt,
  lastInspection,
}: RodentHistory): string {
  const times = byResult.find(({type}) => type === 'rats')?.count;
  if (!times) {
    return 'No inspection on record has found rats.';
  }
  const when =
    lastRatsAt && lastInspection?.result !== 'rats'
      ? `, most recently on ${formatDay(lastRatsAt)}`
      : '';
  return `Rats were found at ${counted(times, 'inspection')} on record${when}.`;
}

/** What is known of the building itself. No inspection is not a clean record. */
export function verdict(
  history: RodentHistory | undefined,
  reader: Reader,
): Verdict {
  if (!history) {
    return {
      headline: 'This building’s history could not be checked',
      detail: 'Only recent visits nearby are counted.',
    };
  }
  const {match, lastInspection} = history;
  const place = placeOf(match, reader);
  if (!lastInspection || lastInspection.result === 'treatment') {
    return {
      headline: `No inspection ${place} is on record`,
      detail: NOT_RAT_FREE,
    };
  }
  const {result, date} = lastInspection;
  // A pass can be many years old, so its date is never left to the small print.
  const when = date ? `, in ${formatDay(date, 'MMMM yyyy')},` : '';
  return {
    headline: `The last inspection ${place}${when} ${FINDINGS[result]}`,
    detail: ratsEver(history),
  };
}
