import type {Address} from '@city/contract';
import {groupBy} from '../common/collections.ts';
import {
  entriesSpanning,
  streetsOf,
  type Book,
  type Entry,
} from './index/book.ts';
import {rank, type Candidate} from './ranking.ts';
import {rangeHolds} from './text/house-number.ts';
import {postalBorough} from './text/mentions.ts';
import {
  FIT,
  fitAsTyped,
  fitWithSlip,
  type Fitter,
} from './text/street-match.ts';
import type {Parse} from './text/typed-address.ts';

/** The streets of one book that fit one parse. */
type Lead = {
  parse: Parse;
  book: Book;
  bookRank: number;
  fits: Map<number, number>;
  /** Whether the words are the name of a street in the typed borough. */
  namesAStreet: boolean;
};

function findLeads(
  books: Book[],
  parses: Parse[],
  fitterOf: (parse: Parse) => Fitter,
): Lead[] {
  // Parses that differ only in the number share one pass over the streets.
  const alike = groupBy(parses, parse =>
    JSON.stringify({...parse, number: undefined}),
  );
  return [...alike.values()].flatMap(group => {
    const [parse] = group;
    const fitOf = fitterOf(parse);
    const {boroughs} = parse.locality;
    return books.flatMap((book, bookRank) => {
      const lead: Lead = {
        parse,
        book,
        bookRank,
        fits: new Map(),
        namesAStreet: false,
      };
      for (const street of streetsOf(book)) {
        const fit = fitOf(street);
        if (fit !== undefined) {
          lead.fits.set(street.id, fit);
          lead.namesAStreet ||=
            fit <= FIT.shortened &&
            (boroughs.length === 0 || boroughs.includes(street.borough));
        }
      }
      return group.map(member => ({...lead, parse: member}));
    });
  });
}

function follow({parse, book, bookRank, fits}: Lead): Candidate[] {
  const {
    number,
    locality: {onlyZips},
  } = parse;
  const spanning = (value: number): Entry[] =>
    entriesSpanning(book, [...fits.keys()], value).filter(
      ({zip}) => onlyZips?.includes(zip ?? '') ?? true,
    );
  const reaches = (entry: Entry, value: number): boolean =>
    spanning(value).some(
      end => end.bin === entry.bin && rangeHolds(end, {value, suffix: ''}),
    );

  const entries = spanning(number.value);
  const holding = entries.filter(
    entry =>
      rangeHolds(entry, number) &&
      (!number.through || reaches(entry, number.through)),
  );
  // 12A and 12 Rear are offered under 12, but never in its place.
  const annexes = entries.filter(
    entry =>
      !number.suffix &&
      entry.lowSuffix &&
      !entry.garage &&
      entry.low === number.value &&
      holding.some(({streetId}) => streetId === entry.streetId),
  );
  return [...holding, ...annexes].map((entry, index) => ({
    entry,
    parse,
    bookRank,
    fit: fits.get(entry.streetId) ?? FIT.slip,
    annex: index >= holding.length,
  }));
}

/** Marble Hill is in Manhattan, but its mail says the Bronx. */
const isElsewhere = ({entry, parse: {locality}}: Candidate): boolean =>
  locality.named &&
  entry.zip !== locality.zip &&
  locality.boroughs.every(
    typed =>
      typed !== entry.borough && typed !== postalBorough(entry.zip ?? ''),
  );

/** The addresses that the text may mean, best first. Earlier books are trusted more. */
export function matchAddresses(books: Book[], parses: Parse[]): Address[] {
  const leads = findLeads(books, parses, fitAsTyped);
  // Bond Street exists, so a number that it lacks is never looked for on Pond Street.
  if (!leads.some(({namesAStreet}) => namesAStreet)) {
    leads.push(...findLeads(books, parses, fitWithSlip));
  }
  const candidates = leads.filter(({fits}) => fits.size > 0).flatMap(follow);
  // A twin in another borough may follow the typed address, but never stand in for it.
  return candidates.every(isElsewhere) ? [] : rank(candidates);
}
