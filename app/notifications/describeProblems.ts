import type {AreaFeed} from '@city/contract';
import {compact} from '../common/lists';

const PROBLEMS: [AreaFeed['status'], string][] = [
  ['failed', 'Could not be checked'],
  ['unpublished', 'Not published yet'],
  ['cut', 'Too many records to check them all, so choose a smaller radius'],
];

/** What an answer leaves out, by source. Empty if it is whole. */
export const describeProblems = (feeds: AreaFeed[]): string =>
  compact(
    PROBLEMS.map(([status, words]) => {
      const names = new Set(
        feeds.filter(feed => feed.status === status).map(({name}) => name),
      );
      return names.size > 0 && `${words}: ${[...names].join('; ')}.`;
    }),
  ).join(' ');
