import {
  dayOf,
  type Day,
  type Provenance,
  type SourceInfo,
  type SourceStatus,
} from '@city/contract';
import {instantAt} from '../common/calendar.ts';
import {compareText} from '../common/collections.ts';
import {isDataset, isFrozenOn} from '../sources/dataset.ts';
import type {LocalCopies} from '../storage/local-copies.ts';
import {planOf} from './dataset-plans.ts';
import type {Entry, Ledger} from './ledger.ts';

function statusOf(
  copies: LocalCopies,
  {source, error, stale, fetchedAt, unreadRows, dataThrough}: Entry,
  main: boolean,
): SourceStatus {
  const summary = isDataset(source)
    ? copies.read(planOf(source), copy => copy.summary)?.value
    : undefined;
  const answered = stale ? 'stale' : 'ok';
  const readOn = dayOf(instantAt(fetchedAt ?? Date.now()));
  // A cached reply does not hold what the city published after it.
  const ifRead = (day?: Day): Day | undefined =>
    day && day <= readOn ? day : undefined;
  const newest = ifRead(dataThrough ?? summary?.span.last);
  return {
    datasetId: source.id,
    name: source.name,
    url: source.url,
    status: error ? 'error' : answered,
    main,
    fetchedAt: fetchedAt ? instantAt(fetchedAt) : undefined,
    dataThrough: newest,
    frozen:
      (isDataset(source) && isFrozenOn(readOn, source, newest)) || undefined,
    updatedOn: ifRead(summary?.updatedOn),
    unreadRows: unreadRows || undefined,
  };
}

/** The main sources come first, in the order given. Throws if all of them failed. */
export function provenanceOf(
  ledger: Ledger,
  copies: LocalCopies,
  mainSources: SourceInfo[],
): Omit<Provenance, 'sample'> {
  const {entries, provisional} = ledger;
  const main = mainSources.flatMap(({id}) =>
    entries.filter(({source}) => source.id === id),
  );
  if (main.length > 0 && main.every(({error}) => error)) {
    throw ledger.unavailable();
  }
  const extra = entries
    .filter(entry => !main.includes(entry))
    .sort((a, b) => compareText(a.source.name, b.source.name));
  const times = entries.map(({fetchedAt}) => fetchedAt ?? Infinity);
  return {
    sources: [...main, ...extra].map(entry =>
      statusOf(copies, entry, main.includes(entry)),
    ),
    fetchedAt: instantAt(Math.min(Date.now(), ...times)),
    provisional,
  };
}
