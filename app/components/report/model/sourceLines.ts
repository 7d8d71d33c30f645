import type {ReportPart, SourceStatus} from '@city/contract';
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

const sourceNames = (sources: SourceStatus[]): string =>
  sources.map(({name}) => name).join('; ');

type Sourced = Pick<ReportPart, 'sources' | 'unpublished'>;

/** The main sources that did not answer in full. */
export const missingSources = (sources: SourceStatus[]): SourceStatus[] =>
  sources.filter(
    ({main, status, unreadRows}) => main && (status === 'error' || unreadRows),
  );

/** Names the main sources, failed or empty, that make every figure a lower limit. */
export const whatIsMissing = ({sources, unpublished = []}: Sourced): string =>
  [
    ...new Set([
      ...missingSources(sources).map(({name}) => name),
      ...unpublished,
    ]),
  ].join('; ');

export const orMore = (part: Sourced, figure: string): string =>
  whatIsMissing(part) ? `At least ${figure}` : figure;

const earliest = (times: (string | undefined)[]): string | undefined =>
  compact(times).sort()[0];

const staleSources = (sources: SourceStatus[]): SourceStatus[] =>
  sources.filter(({status}) => status === 'stale');

/** What a line that stands alone has to say of its main sources. */
export function mainCaveats(part: Sourced): string {
  const missing = whatIsMissing(part);
  const answered = part.sources.filter(
    ({main, status}) => main && status !== 'error',
  );
  const asOf = earliest([
    ...staleSources(answered).map(({fetchedAt}) => fetchedAt),
    ...answered
      .filter(({frozen}) => frozen)
      .map(({dataThrough}) => dataThrough),
  ]);
  return compact([
    asOf && `as of ${formatDay(asOf)}`,
    missing && `missing: ${missing}`,
  ]).join('; ');
}

/** A sentence for each way in which an answer is incomplete or old. */
export function describeGaps(sources: SourceStatus[]): string[] {
  const failed = failedSources(sources);
  const stale = staleSources(sources);
  const staleSince = earliest(stale.map(({fetchedAt}) => fetchedAt));
  return compact([
    failed.length > 0 && `Could not be checked: ${sourceNames(failed)}.`,
    staleSince &&
      `Not answering now, so shown as of ${formatInstant(staleSince)}: ${sourceNames(stale)}.`,
    ...sources.map(
      ({name, frozen, dataThrough}) =>
        frozen &&
        dataThrough &&
        `The city has added nothing since ${formatDay(dataThrough)}: ${name}.`,
    ),
    ...sources.map(
      ({name, unreadRows}) =>
        unreadRows &&
        `${counted(unreadRows, 'record')} could not be read: ${name}.`,
    ),
  ]);
}
