import {BOROUGH_NAMES, BOROUGHS, type Borough} from '@city/contract';
import type {Area} from './area.ts';

/** City Planning's letters, in the order of `BOROUGHS`. */
const LETTERS = 'MXKQR';
const NAMES = BOROUGHS.map(each => BOROUGH_NAMES[each].toLowerCase());

const NAME = `\\b(${NAMES.join('|')})\\b(?![ -](?:ave|avenue|beach|bridge|queens|river)\\b)`;
const NUMBER = '\\d{1,2}(?![\\d:])';
const BEFORE_NUMBER = '[ #–-]*(?:nos?\\b[ .#]*)?';
/** Only a plural starts a list, so "Board 5, 12 Main Street" is one board. */
const NUMBERS = `(s${BEFORE_NUMBER}${NUMBER}(?:(?:,? and |, ?| & )${NUMBER})*|${BEFORE_NUMBER}${NUMBER})`;
const BOARD = `\\b(?:community (?:board|district)|C[BD])${NUMBERS}`;

const BOROUGH = new RegExp(NAME, 'gi');
const BOARD_IN_BOROUGH = new RegExp(
  `${NAME}[ ,.:–-]+${BOARD}|${BOARD}(?:,| in| of) (?:the )?(?:borough of )?(?:the )?${NAME}`,
  'gi',
);
const COUNCIL = new RegExp(`\\bcouncil district${NUMBERS}`, 'gi');
/** As in "C 260087 ZMK", whose last letter is the borough. */
const APPLICATION = new RegExp(`\\d{6} ?[A-Z]{2}([${LETTERS}])\\b`, 'g');
const PLANNING_DISTRICT = new RegExp(`([${LETTERS}])(\\d\\d)`, 'g');

const numbersIn = (text = ''): number[] =>
  (text.match(/\d+/g) ?? []).map(Number);

const indexOfName = (name = ''): number => NAMES.indexOf(name.toLowerCase());

const boardsOf = (boroughIndex: number, numbers?: string): string[] =>
  numbersIn(numbers).map(number => String((boroughIndex + 1) * 100 + number));

const boroughsIn = (text: string): Borough[] =>
  [
    ...Array.from(text.matchAll(BOROUGH), ([, name]) => indexOfName(name)),
    ...Array.from(text.matchAll(APPLICATION), ([, letter = '']) =>
      LETTERS.indexOf(letter),
    ),
  ].flatMap(index => BOROUGHS[index] ?? []);

/**
 * A notice has no column for what it concerns. Its text also says where the
 * hearing is held, so a borough counts there only as part of a district's name.
 */
export function areaOfNotice(
  {agency = '', title}: {agency?: string; title: string},
  text = '',
): Area {
  const heading = `${agency} | ${title}`;
  const whole = `${heading} | ${text}`;
  return {
    boards: [...whole.matchAll(BOARD_IN_BOROUGH)].flatMap(
      ([, name, numbers, numbersBefore, nameAfter]) =>
        boardsOf(indexOfName(name ?? nameAfter), numbers ?? numbersBefore),
    ),
    councils: [...whole.matchAll(COUNCIL)].flatMap(([, numbers]) =>
      numbersIn(numbers).map(String),
    ),
    boroughs: boroughsIn(heading),
  };
}

/** `districts` is a list such as "K13,K11". */
export const areaOfProject = (borough = '', districts = ''): Area => ({
  boards: [...districts.matchAll(PLANNING_DISTRICT)].flatMap(
    ([, letter = '', number]) => boardsOf(LETTERS.indexOf(letter), number),
  ),
  councils: [],
  boroughs: boroughsIn(borough),
});
