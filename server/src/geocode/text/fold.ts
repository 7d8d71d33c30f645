import {wordInFull} from '../../common/street-name.ts';

const numbered = (
  names: string,
  first: number,
  step: number,
): [string, number][] =>
  names
    .split(' ')
    .flatMap((spellings, index) =>
      spellings
        .split('/')
        .map((name): [string, number] => [name, first + index * step]),
    );

const ORDINALS = new Map([
  ...numbered(
    'FIRST SECOND THIRD FOURTH/FORTH FIFTH/FITH SIXTH SEVENTH EIGHTH/EIGTH NINTH/NINETH TENTH',
    1,
    1,
  ),
  ...numbered(
    'ELEVENTH TWELFTH/TWELTH THIRTEENTH FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH EIGHTEENTH NINETEENTH',
    11,
    1,
  ),
  ...numbered(
    'TWENTIETH THIRTIETH FORTIETH FIFTIETH SIXTIETH SEVENTIETH EIGHTIETH NINETIETH',
    20,
    10,
  ),
]);
const TENS = new Map(
  numbered(
    'TWENTY THIRTY FORTY/FOURTY FIFTY SIXTY SEVENTY EIGHTY NINETY',
    20,
    10,
  ),
);
export const CARDINALS = new Map(
  numbered(
    'ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN ELEVEN TWELVE',
    1,
    1,
  ),
);

/** Words that share a short form fold together, so ST and DR never need telling apart. */
const NAMESAKES = new Map([
  ['SAINT', 'STREET'],
  ['DOCTOR', 'DRIVE'],
  ['SR', 'SERVICEROAD'],
]);
const FILLERS = new Set(['OF', 'THE', 'JR', 'JUNIOR']);
const DIRECTIONS = new Set(['NORTH', 'SOUTH', 'EAST', 'WEST', 'SOUTHWEST']);
const STREET_TYPES = new Set(
  `STREET AVENUE ROAD PLACE DRIVE BOULEVARD LANE COURT TERRACE PARKWAY EXPRESSWAY HIGHWAY TURNPIKE
   CRESCENT CIRCLE PLAZA SQUARE TRAIL ALLEY WALK WAY LOOP PATH OVAL SLIP ROW MEWS EXTENSION`.split(
    /\s+/,
  ),
);

export const isDirection = (word = ''): boolean =>
  DIRECTIONS.has(wordInFull(word));
export const isStreetType = (word = ''): boolean =>
  STREET_TYPES.has(wordInFull(word));

/** Capitals, with one kind of dash and slash, and no accents, apostrophes or full stops. */
export const plainText = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $& ')
    .replace(/['‘’‛ʼ′`´\p{Cf}]/gu, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replaceAll('⁄', '/')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\r\n;]/g, ',')
    .replace(/[\s."“”]+/g, ' ')
    .toUpperCase()
    .replace(/(?<=\d) (?=(TH|ND)\b|(ST|RD) (AVE?|AVENUE|STREET)\b)/g, '')
    .trim();

/** Splits plain text, "W34THST" included. A comma counts as a word. */
export const wordsOf = (plain: string): string[] =>
  plain
    .replace(/(^\W*[NSEW]|[A-Z]{2})(?=\d)/g, '$1 ')
    .replace(/\d(?:(?=STREET)|ST|ND|RD|TH|(?=[A-Z]{2}))/g, '$& ')
    .match(/[\p{L}\d]+|,/gu) ?? [];

function foldWord(word: string): string {
  // The ending of "34TH" may be wrong or half typed.
  const digits = /^0*(\d+)(?:ST?|ND?|RD?|TH?|D)?$/.exec(word)?.[1];
  return (
    digits ??
    String(ORDINALS.get(word) ?? NAMESAKES.get(word) ?? wordInFull(word))
  );
}

/** The one spelling that the city's names and typed names are both brought to. */
export function fold(words: string[]): string[] {
  const folded: string[] = [];
  for (const word of words.filter(given => !FILLERS.has(given))) {
    let number = ORDINALS.get(word);
    if (number && TENS.has(folded.at(-1) ?? '')) {
      number += TENS.get(folded.pop() ?? '') ?? 0;
    }
    if (number && folded.at(-1) === 'HUNDRED') {
      number += 100 * (CARDINALS.get(folded.splice(-2)[0] ?? '') ?? 1);
    }
    folded.push(number ? String(number) : foldWord(word));
  }
  return folded;
}

/** Spaces do not count (De Kalb, Dekalb). A number is closed off, so that 5 does not begin 50. */
export const joinKey = (folded: string[]): string =>
  folded.map(word => (/^\d+$/.test(word) ? `${word}#` : word)).join('');

export const foldName = (name: string): string[] =>
  fold(wordsOf(plainText(name)));
export const keyOfName = (name: string): string => joinKey(foldName(name));
export const keyOf = (words: string[]): string => joinKey(fold(words));

/** How a key may begin if the last word is unfinished. */
export function keyBeginnings(words: string[]): string[] {
  const [head, last = ''] = [words.slice(0, -1), words.at(-1)];
  // These words fold to something that does not begin as they do.
  const disguised =
    head.at(-1) === 'OF' ? ['THE'] : [...ORDINALS.keys(), 'SAINT'];
  const finished = disguised
    .filter(word => last.length > 1 && word.startsWith(last))
    .map(word => keyOf([...head, word]));
  return [...new Set([keyOf(words), keyOf(head) + last, ...finished])].filter(
    Boolean,
  );
}
