import {RADIUS_M, type Address, type Point} from '@city/contract';
import {boxAround, metresBetween} from '../common/geometry.ts';
import {addressOf} from './address-of.ts';
import {entriesIn, type Book} from './index/book.ts';

/** Enough that a live look-up learns which of the nearest are garages. */
const SHORTLIST = 10;

/** The addresses closest to a point, within a block. Garages come last. */
export const nearestAddresses = (books: Book[], point: Point): Address[] =>
  books
    .flatMap(book => entriesIn(book, boxAround(point, RADIUS_M.block)))
    .map(entry => ({entry, metres: metresBetween(point, entry)}))
    .filter(({metres}) => metres <= RADIUS_M.block)
    .sort((a, b) => a.entry.garage - b.entry.garage || a.metres - b.metres)
    .slice(0, SHORTLIST)
    .map(({entry}) => addressOf(entry));
