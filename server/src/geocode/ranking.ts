import {BOROUGHS, type Address} from '@city/contract';
import {compareText, groupBy, uniqueBy} from '../common/collections.ts';
import {addressOf} from './address-of.ts';
import type {Entry} from './index/book.ts';
import type {Parse} from './text/typed-address.ts';

const MOST_SUGGESTIONS = 10;

export type Candidate = {
  entry: Entry;
  parse: Parse;
  fit: number;
  bookRank: number;
  /** It has the typed number and a suffix that was not typed. */
  annex: boolean;
};

/** A building listed under the very number beats one whose range spans it, and either beats a garage. */
function doubtOf({entry, parse: {number}, bookRank, annex}: Candidate): number {
  const listed =
    annex || (entry.low === number.value && entry.lowSuffix === number.suffix);
  return (
    entry.garage * 8 + Number(!entry.bin) * 4 + Number(!listed) * 2 + bookRank
  );
}

/** Compared in order; lower is better. */
function faultsOf(candidate: Candidate): number[] {
  const {entry, parse, fit, annex} = candidate;
  const {boroughs, zip} = parse.locality;
  const inZip = entry.zip === zip;
  return [
    !inZip && !boroughs.includes(entry.borough),
    annex,
    !inZip,
    fit,
    parse.number.inferred,
    BOROUGHS.indexOf(entry.borough),
    doubtOf(candidate),
  ].map(Number);
}

export function rank(candidates: Candidate[]): Address[] {
  const scored = candidates.map(candidate => ({
    address: addressOf(
      candidate.entry,
      candidate.annex ? undefined : candidate.parse.number,
    ),
    doubt: doubtOf(candidate),
    faults: faultsOf(candidate),
  }));
  const ranked = [...groupBy(scored, ({address}) => address.label).values()]
    .flatMap(rivals =>
      rivals.filter(({doubt}) => rivals.every(rival => doubt <= rival.doubt)),
    )
    .sort(
      (a, b) =>
        a.faults
          .map((fault, index) => fault - (b.faults[index] ?? 0))
          .find(Boolean) ?? compareText(a.address.label, b.address.label),
    )
    .map(({address}) => address);
  return uniqueBy(ranked, ({bin, label}) => bin ?? label).slice(
    0,
    MOST_SUGGESTIONS,
  );
}
