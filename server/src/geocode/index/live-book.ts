import type {Address} from '@city/contract';
import Sqlite from 'better-sqlite3';
import {Refusal} from '../../common/refusal.ts';
import {addressPoints} from '../../datasets/addresses.source.ts';
import {footprints} from '../../datasets/footprints.source.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {
  and,
  isNull,
  not,
  oneOf,
  or,
  type Condition,
} from '../../sources/soql.ts';
import {writeDigits} from '../text/house-number.ts';
import {bookWriter, LOT_COLUMNS} from './book-writer.ts';
import type {Book} from './book.ts';

/** An address is of use without its lot, so it does not wait long for one. */
const LOT_WAIT_MS = 3000;
/** House numbers are text to the portal, so a range is found by naming where it may begin. */
const DOORS_BACK = 12;

const {house_number, house_number_range} = addressPoints.columns;

const spellings = (values: number[], widths: number[]): string[] => [
  ...new Set(
    values.flatMap(value => widths.map(width => writeDigits(value, width))),
  ),
];

export function withHouseNumbers(values: number[]): Condition {
  const exact = spellings(values, [1, 2, 3]);
  const before = values
    .flatMap(value =>
      Array.from({length: DOORS_BACK}, (_, door) => value - 2 * (door + 1)),
    )
    .filter(value => value > 0);
  return or(
    oneOf(house_number, exact),
    oneOf(house_number_range, exact),
    and(
      not(isNull(house_number_range)),
      oneOf(house_number, spellings(before, [2, 3])),
    ),
  );
}

/** Runs a search on the few address points that the city sends for a condition. */
export async function searchLive(
  inquiry: Inquiry,
  where: Condition,
  search: (books: Book[]) => Address[],
): Promise<Address[]> {
  const [found, any] = await Promise.all([
    inquiry.rows(addressPoints, {where}),
    inquiry.select(addressPoints, {house_number}, {limit: 1}),
  ]);
  const points = inquiry.need(found);
  if (points.length === 0 && inquiry.need(any).length === 0) {
    throw new Refusal(
      502,
      'source-failed',
      "The city's list of addresses is empty at the moment.",
    );
  }
  const book = new Sqlite(':memory:');
  try {
    const writer = bookWriter(book);
    writer.addPoints(points);
    const bins = search([book]).flatMap(({bin}) => bin ?? []);
    if (bins.length > 0) {
      const lots = await inquiry
        .within(LOT_WAIT_MS)
        .select(footprints, LOT_COLUMNS, {
          where: oneOf(LOT_COLUMNS.bin, bins.sort()),
        });
      writer.addFootprints(lots ?? []);
    }
    return search([book]);
  } finally {
    book.close();
  }
}
