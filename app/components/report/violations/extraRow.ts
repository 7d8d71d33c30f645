import type {Extra, Tally} from '@city/contract';
import {formatNumber} from '../../../common/numbers';
import type {Fact, RowView} from '../model/blocks';

export type Finding = Pick<RowView, 'subtitle' | 'meta' | 'badge' | 'details'>;

const UNCHECKED: Finding = {
  subtitle: 'Could not be checked',
  badge: {text: 'Unknown', tone: 'caution'},
  details: [],
};
const UNPUBLISHED: Finding = {subtitle: 'Not published yet', details: []};

/** One line of a building's history. It stays in the list when its source fails. */
export function extraRow<T extends object>(
  {title, about}: {title: string; about: string},
  extra: Extra<T>,
  describe: (found: T) => Finding,
): RowView {
  const missing = extra ? UNPUBLISHED : UNCHECKED;
  const finding = typeof extra === 'object' ? describe(extra) : missing;
  return {
    ...finding,
    id: title,
    title,
    tags: [],
    details: [
      {label: 'In short', value: finding.subtitle ?? '', note: about},
      ...finding.details,
    ],
  };
}

export const tallyFacts = (tally: Tally): Fact[] =>
  tally.map(({type, count}) => ({label: type, value: formatNumber(count)}));
