import type {Tally, VisitRecord, VisitResult} from '@city/contract';
import {formatInstant} from '../../../common/dates';
import {dotted} from '../../../common/lists';
import type {Tone} from '../../../styles/tokens';
import type {Quantity, RowView} from '../model/blocks';
import {distanceAway, facts, sourceLink, whenAndWhere} from '../model/phrases';
import type {Reader} from '../model/presenter';

const RESULTS: Record<VisitResult, {label: string; short: string; tone: Tone}> =
  {
    rats: {label: 'Failed for rats', short: 'Failed', tone: 'danger'},
    otherFailure: {
      label: 'Failed for another reason',
      short: 'Failed',
      tone: 'caution',
    },
    passed: {label: 'Passed', short: 'Passed', tone: 'good'},
    treatment: {label: 'Treatment', short: 'Treatment', tone: 'neutral'},
    unknown: {label: 'Other result', short: 'Other', tone: 'accent'},
  };

export const resultShares = (byResult: Tally): Quantity[] =>
  Object.entries(RESULTS).flatMap(([result, {label, tone}]) =>
    byResult
      .filter(({type}) => type === result)
      .map(({count}) => ({label, tone, value: count})),
  );

export function visitRow(record: VisitRecord, reader: Reader): RowView {
  const {id, title, detail, address, date, atBuilding} = record;
  const {label, short, tone} = RESULTS[record.result];
  return {
    id,
    title,
    subtitle: dotted(address, detail),
    meta: whenAndWhere(record, reader),
    badge: {text: short, tone},
    tags: [atBuilding ? 'This address' : 'Nearby', label],
    link: sourceLink(record),
    details: facts({
      Result: label,
      Visited: date && formatInstant(date),
      Distance: distanceAway(record, reader),
    }),
  };
}
