import type {MissingPart, NoMatch} from '@city/contract';
import {withoutAsides} from './asides.ts';
import {fold, isDirection, isStreetType, plainText, wordsOf} from './fold.ts';
import {
  beginsWithPlace,
  endsWithNeighbour,
  readLocality,
  type Locality,
} from './locality.ts';
import {withoutPasteDebris} from './pasted.ts';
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
type TypedAddress = {parses: Parse[]; miss: Miss};

const CORNER = /[&@]|\b(?:AND|AT)\b|[A-Z] ?\//;
const WHOLE_NAMES = ['BROADWAY', 'BOWERY', 'CONCOURSE'];
// No address has more words, and the limits keep a long text cheap.
const MOST_STREET_WORDS = 9;
const MOST_WORDS = 30;

const endsAStreet = (words: string[], index: number): boolean =>
  WHOLE_NAMES.includes(fold(words.slice(index, index + 1)).join()) ||
  (isStreetType(words[index]) && index > 0) ||
  (index === 1 && isStreetType(words[0]) && words[1]?.length === 1);

const streetWords = (rest: string): string[] =>
  wordsOf(rest.replace(/^[ ,]+/, ''));

/** "Park Ave S" is not apartment S on Park Avenue, nor "E Tremont" East Street in Tremont. */
function mayEndThere(street: string[], tail: string[]): boolean {
  const [next = ','] = tail;
  if (next === ',') {
    return true;
  }
  if (street.every(isDirection)) {
    return false;
  }
  const complete = street.some((_, index) => endsAStreet(street, index));
  return (
    (complete ? !isDirection(next) : /^\d+[A-Z]$/.test(next)) ||
    beginsWithPlace(tail)
  );
}

function divisions(words: string[]): Omit<Parse, 'number'>[] {
  const longest =
    words.length > MOST_WORDS
      ? 0
      : Math.min([...words, ','].indexOf(','), MOST_STREET_WORDS);
  return words.slice(0, longest).flatMap((last, index) => {
    const [street, tail] = [words.slice(0, index + 1), words.slice(index + 1)];
    const locality = mayEndThere(street, tail) ? readLocality(tail) : undefined;
    const unfinished =
      tail.length === 0 || (last.length > 2 && !isDirection(last));
    return locality?.where === 'city' ? [{street, unfinished, locality}] : [];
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
        (word === 'CT' || !isStreetType(word))) ||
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
  // No house number looks like the ZIP codes of New Jersey and New England.
  const {where, onlyZips} = readLocality(
    /^0\d{4}$/.test(text) ? [text] : [',', ...tail],
  );
  const otherTown = where === 'unknown' && !isStreetType(tail.at(-1));
  if (
    where === 'outside' ||
    endsWithNeighbour(words) ||
    (numbered && (otherTown || onlyZips))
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
  const text = withoutAsides(plainText(withoutPasteDebris(typed)));
  const numbers = typedNumbers(text);
  return {
    parses: numbers.flatMap(([number, rest]) =>
      divisions(streetWords(rest)).map(division => ({number, ...division})),
    ),
    miss: explainMiss(text, numbers[0]?.[1]),
  };
}
