import type {MissingPart, NoMatch} from '@city/contract';
import {fold, isDirection, isStreetType, plainText, wordsOf} from './fold.ts';
import {
  beginsWithPlace,
  endsWithNeighbour,
  readLocality,
  type Locality,
} from './locality.ts';
import {typedNumbers, type TypedNumber} from './typed-number.ts';

/** One way to divide the text. The city's list of addresses decides between them. */
export type Parse = {
  number: TypedNumber;
  street: string[];
  /** Whether the street's name may go on. */
  unfinished: boolean;
  locality: Locality;
};

export type Miss = {noMatch: NoMatch; missingPart?: MissingPart};

/** `miss` is the answer if no parse finds anything. */
export type TypedAddress = {parses: Parse[]; miss: Miss};

const UNIT_NAME =
  '(?:[A-Z]{0,3}-?\\d{1,4}(?:-?[A-Z]{1,2}|-\\d{1,3})?|PH-?[A-Z]|[A-Z]{1,2})\\b';
const ASIDES = [
  /\([^)]*\)?/g,
  /\b(?:\d+(?:ST|ND|RD|TH)|FIRST|SECOND|THIRD|GROUND|TOP) (?:FLOOR|FLR|FL)\b(?! \d{1,3}\b)/g,
  new RegExp(
    `(?:\\b(?:APARTMENT|APT|UNIT|SUITE|STE|ROOM|RM|FLOOR|FLR|BLDG|PENTHOUSE|PH)(?![A-Z])|#)[ #:-]*(?:${UNIT_NAME})?`,
    'g',
  ),
  /\b(?:FL ?\d{1,3}|BASEMENT|BSMT)\b/g,
  /(?<=\d.* (?:ST|STREET|AVE|AVENUE))\b[ ,]+(?:REAR|FRONT)\b/g,
  /(?<=^\d\S* .+) (?:AT|@|BETWEEN|BTWN|NEAR|CORNER OF) [^,]*/g,
];
const CORNER = /[&@]|\b(?:AND|AT)\b|[A-Z] ?\//;
const WHOLE_NAMES = ['BROADWAY', 'BOWERY', 'CONCOURSE'];
/** No street has more words, and the limit keeps a long text cheap. */
const MOST_STREET_WORDS = 9;

/** Drops apartments, floors, cross streets, and a name before the address. */
function withoutAsides(plain: string): string {
  const text = plain
    .replace(/^(?:#|NO ) ?(?=\d[\d-]* )/, '')
    .replace(/\b(?:N Y C|N [YJ]|U S A)\b/g, initials =>
      initials.replaceAll(' ', ''),
    );
  // A lone word after the number begins a street: "30 Ste" is Steinway, not a suite.
  const bare = /^[\d-]+ [A-Z]+$/.test(text)
    ? text
    : ASIDES.reduce((rest, aside) => rest.replace(aside, ','), text);
  return bare.replace(/^\D*, ?(?=\d\S* .*[A-Z])|^[ ,]+/, '');
}

const endsAStreet = (words: string[], index: number): boolean =>
  WHOLE_NAMES.includes(fold(words.slice(index, index + 1)).join()) ||
  (isStreetType(words[index]) && index > 0) ||
  (index === 1 && isStreetType(words[0]) && words[1]?.length === 1);

const streetWords = (rest: string): string[] =>
  wordsOf(rest.replace(/^[ ,]+/, ''));

function divisions(words: string[]): Omit<Parse, 'number'>[] {
  const comma = [...words, ','].indexOf(',');
  return words
    .slice(0, Math.min(comma, MOST_STREET_WORDS))
    .flatMap((last, index) => {
      const [street, tail] = [
        words.slice(0, index + 1),
        words.slice(index + 1),
      ];
      const locality = readLocality(tail);
      const [next = ','] = tail;
      // "Park Ave S" is not apartment S on Park Avenue, nor "W 34" apartment 34 on West Street.
      const continues = street.some((_, at) => endsAStreet(street, at))
        ? isDirection(next)
        : next !== ',';
      const unfinished =
        tail.length === 0 || (last.length > 2 && !isDirection(last));
      return locality.where === 'city' && (!continues || beginsWithPlace(tail))
        ? [{street, unfinished, locality}]
        : [];
    });
}

/** Where the street ends, judged by its form alone, since it may be no street of ours. */
function afterStreet(words: string[]): string[] {
  const end = words.findIndex(
    (word, index) =>
      word === ',' ||
      (index > 0 && /^\d{5}$/.test(word)) ||
      (index > 0 &&
        endsAStreet(words, index - 1) &&
        !isDirection(word) &&
        !isStreetType(word)) ||
      (index > 1 &&
        endsAStreet(words, index - 2) &&
        isDirection(words[index - 1]) &&
        !beginsWithPlace(words.slice(index - 1))),
  );
  return end < 0 ? [] : words.slice(end);
}

function explainMiss(text: string, rest: string | undefined): Miss {
  const words = streetWords(rest ?? text);
  const tail = afterStreet(words);
  const street = words.slice(0, words.length - tail.length);
  // In "59 Street" the number is the street's.
  const numbered =
    rest !== undefined &&
    !(street.length === 1 && isStreetType(street[0])) &&
    !CORNER.test(text);
  const {where, onlyZips} = readLocality(tail);
  if (
    where === 'outside' ||
    endsWithNeighbour(words) ||
    (numbered && (where === 'unknown' || onlyZips))
  ) {
    return {noMatch: 'outside-city'};
  }
  if (!numbered) {
    return {noMatch: 'not-found', missingPart: 'house-number'};
  }
  return {
    noMatch: 'not-found',
    missingPart: street.length === 0 ? 'street' : undefined,
  };
}

export function readTypedAddress(typed: string): TypedAddress {
  const text = withoutAsides(plainText(typed));
  const numbers = typedNumbers(text);
  return {
    parses: numbers.flatMap(([number, rest]) =>
      divisions(streetWords(rest)).map(division => ({number, ...division})),
    ),
    miss: explainMiss(text, numbers[0]?.[1]),
  };
}
