import type {Borough, Box, Point} from '@city/contract';
import type {Database} from 'better-sqlite3';
import type {NumberRange} from '../text/house-number.ts';
import {streetKeys, type StreetKeys} from '../text/street-match.ts';

/** The index, the directory's additions and a handful of live rows are all books with the same tables. */
export type Book = Database;

export type Street = StreetKeys & {id: number; borough: Borough};

export type Entry = NumberRange &
  Point & {
    streetId: number;
    street: string;
    borough: Borough;
    zip: string | null;
    bin: number | null;
    bbl: string | null;
    garage: number;
  };

const ENTRIES = `
  SELECT street AS streetId, name AS street, borough, zip, bin, bbl,
    low, low_suffix AS lowSuffix, high, high_suffix AS highSuffix,
    round(listings.lat, 7) AS lat, round(listings.lon, 7) AS lon,
    garage IS 1 OR low_suffix LIKE '%GARAGE' AS garage
  FROM listings JOIN streets ON streets.id = street LEFT JOIN buildings USING (bin)`;

const knownStreets = new WeakMap<Book, Street[]>();

export function streetsOf(book: Book): Street[] {
  const streets =
    knownStreets.get(book) ??
    book
      .prepare<[], {id: number; borough: Borough; name: string}>(
        'SELECT id, borough, name FROM streets',
      )
      .all()
      .map(({id, borough, name}) => ({
        id,
        borough,
        ...streetKeys(borough, name),
      }));
  knownStreets.set(book, streets);
  return streets;
}

/** The entries on these streets whose range spans the number, on either side. */
export const entriesSpanning = (
  book: Book,
  streetIds: number[],
  value: number,
): Entry[] =>
  book
    .prepare<object, Entry>(
      `${ENTRIES} WHERE listings.street IN (SELECT value FROM json_each(@streets))
        AND low <= @value AND high >= @value`,
    )
    .all({streets: JSON.stringify(streetIds), value});

export const entriesIn = (book: Book, box: Box): Entry[] =>
  book
    .prepare<Box, Entry>(
      `${ENTRIES} WHERE listings.lat BETWEEN @south AND @north AND listings.lon BETWEEN @west AND @east`,
    )
    .all(box);
