import type {SourceStatus} from '@city/contract';
import {formatDay, formatInstant} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {counted} from '../../../common/numbers';

export type SourceLine = {name: string; url: string; recency: string};

function recency({
  status,
  dataThrough,
  updatedOn,
  fetchedAt,
}: SourceStatus): string {
  if (status === 'error') {
    return 'could not be checked';
  }
  const [best = 'date not given'] = compact([
    dataThrough && `data through ${formatDay(dataThrough)}`,
    updatedOn && `updated ${formatDay(updatedOn)}`,
    fetchedAt && `read ${formatDay(fetchedAt)}`,
  ]);
  return best;
}

export const sourceLine = (source: SourceStatus): SourceLine => ({
  name: source.name,
  url: source.url,
  recency: recency(source),
});

export const failedSources = (sources: SourceStatus[]): SourceStatus[] =>
  sources.filter(({status}) => status === 'error');

/** The main sources that make a count a lower limit. */
export const missingSources = (sources: SourceStatus[]): SourceStatus[] =>
  sources.filter(
    ({main, status, unreadRows}) => main && (status === 'error' || unreadRows),
  );

export const sourceNames = (sources: SourceStatus[]): string =>
  sources.map(({name}) => name).join('; ');

/** A sentence for each way in which an answer is incomplete or old. */
export function describeGaps(sources: SourceStatus[]): string[] {
  const failed = failedSources(sources);
  const stale = sources.filter(({status}) => status === 'stale');
  const [staleSince] = compact(stale.map(({fetchedAt}) => fetchedAt)).sort();
  return compact([
    failed.length > 0 && `Could not be checked: ${sourceNames(failed)}.`,
    staleSince &&
      `Not answering now, so shown as of ${formatInstant(staleSince)}: ${sourceNames(stale)}.`,
    ...sources.map(
      ({name, unreadRows}) =>
        unreadRows &&
        `${counted(unreadRows, 'record')} could not be read: ${name}.`,
    ),
  ]);
}
