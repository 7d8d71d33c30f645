import {titleCase} from '../../common/text.ts';

/** `value` sorts along a street: 85-03 is 1,085,003, above every plain number. */
export type HouseNumber = {value: number; suffix: string};
export type NumberRange = {
  low: number;
  lowSuffix: string;
  high: number;
  highSuffix: string;
};

const HYPHENATED = 1_000_000;
/** Wider than any range within one style of numbering. */
const WIDEST_RANGE = 100_000;

export const hyphenated = (block: number, house: number): number =>
  HYPHENATED + block * 1000 + house;

export const foldSuffix = (suffix: string): string =>
  (suffix.toUpperCase().match(/\d\/\d|[A-Z]+/g) ?? [])
    .map(word => (word === 'GAR' ? 'GARAGE' : word))
    .join(' ');

/** Reads a number as the city writes it: "350", "108-005", "39-06A", "120 1/2". */
function readHouseNumber(text: string): HouseNumber | undefined {
  const [, first, second, suffix = ''] =
    /^\s*(\d{1,5})(?:-(\d{1,3}))?(?!\d)(.*)$/.exec(text) ?? [];
  return first === undefined
    ? undefined
    : {
        value: second
          ? hyphenated(Number(first), Number(second))
          : Number(first),
        suffix: foldSuffix(suffix),
      };
}

export function readRange(from: string, to: string): NumberRange | undefined {
  const [low, top] = [readHouseNumber(from), readHouseNumber(to)];
  if (!low) {
    return undefined;
  }
  const high =
    top && top.value >= low.value && top.value - low.value < WIDEST_RANGE
      ? top
      : low;
  return {
    low: low.value,
    lowSuffix: low.suffix,
    high: high.value,
    highSuffix: high.suffix,
  };
}

export function writeDigits(value: number, houseDigits = 2): string {
  const block = Math.floor((value - HYPHENATED) / 1000);
  return value < HYPHENATED
    ? String(value)
    : `${block}-${String(value % 1000).padStart(houseDigits, '0')}`;
}

export const writeHouseNumber = ({value, suffix}: HouseNumber): string =>
  writeDigits(value) + (suffix.length > 1 ? ` ${titleCase(suffix)}` : suffix);

/** A range runs along one side of the street (10, 12, 14) or through letters (423F to 423S). */
export function rangeHolds(
  {low, lowSuffix, high, highSuffix}: NumberRange,
  {value, suffix}: HouseNumber,
): boolean {
  if (
    (value === low && suffix === lowSuffix) ||
    (value === high && suffix === highSuffix)
  ) {
    return true;
  }
  if (low === high) {
    return (
      value === low &&
      [suffix, highSuffix].every(letter => letter.length === 1) &&
      lowSuffix < suffix &&
      suffix < highSuffix
    );
  }
  return (
    low < value &&
    value <= high &&
    [low % 2, high % 2].includes(value % 2) &&
    suffix === (lowSuffix === highSuffix ? lowSuffix : '')
  );
}
