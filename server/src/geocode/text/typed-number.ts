import {CARDINALS} from './fold.ts';
import {foldSuffix, hyphenated, type HouseNumber} from './house-number.ts';

/** One way to read the start of a typed address. */
export type TypedNumber = HouseNumber & {
  /** True where the hyphen was supplied, or read as "to". */
  inferred: boolean;
  /** The other end of a typed range, which must be the same building. */
  through?: number;
};

type Start = Omit<TypedNumber, 'suffix'> & {rest: string};

const WIDEST_TYPED_RANGE = 40;
/** As in "189 1/2 A". */
const MOST_SUFFIXES = 2;
const SUFFIX = /^[ -]?(\d\/\d|[A-Z]\b|REAR\b|FRONT\b|GAR(?:AGE)?\b)/;
const NOT_AN_ORDINAL = '(?![\\d/]|(?:ST|ND|RD|TH)\\b)';
const FIRST_PART = new RegExp(`^(\\d{1,6})${NOT_AN_ORDINAL}(.*)`);
const SECOND_PART = new RegExp(`^( ?- ?| )(\\d{1,4})${NOT_AN_ORDINAL}(.*)`);

function starts(text: string): Start[] {
  const [, digits, rest = ''] = FIRST_PART.exec(text) ?? [];
  if (!digits) {
    return [];
  }
  const [, joint, more = '', after = ''] = SECOND_PART.exec(rest) ?? [];
  const [first, second] = [Number(digits), Number(more)];
  const found: Start[] = [];
  if (joint !== '-') {
    found.push({value: first, inferred: false, rest});
    for (const size of [100, 1000]) {
      if (first >= size && (size === 100 || first % size >= 100)) {
        found.push({
          value: hyphenated(Math.floor(first / size), first % size),
          inferred: true,
          rest,
        });
      }
    }
  }
  if (joint && second < 1000) {
    found.push({
      value: hyphenated(first, second),
      inferred: joint === ' ',
      rest: after,
    });
  }
  if (
    joint?.includes('-') &&
    second > first &&
    second - first <= WIDEST_TYPED_RANGE
  ) {
    found.push({value: first, through: second, inferred: true, rest: after});
  }
  return found;
}

/** The E of "8 E Broadway" may belong to the number or to the street, so both are tried. */
function withSuffixes(
  {rest, ...number}: Start,
  suffix = '',
): [TypedNumber, string][] {
  const [taken, next] = SUFFIX.exec(rest) ?? [];
  const mustBeSuffix = /^([ -]?\d\/\d|(?![NSEW])[A-Z]\b)/.test(rest);
  const asItIs: [TypedNumber, string] = [
    {...number, suffix: foldSuffix(suffix)},
    rest,
  ];
  return [
    ...(mustBeSuffix ? [] : [asItIs]),
    ...(taken && suffix.split(' ').length <= MOST_SUFFIXES
      ? withSuffixes(
          {...number, rest: rest.slice(taken.length)},
          `${suffix} ${next}`,
        )
      : []),
  ];
}

/** Each house number that plain text may begin with, and the text left after it. The plainest is first. */
export const typedNumbers = (plain: string): [TypedNumber, string][] =>
  starts(
    plain.replace(/^[A-Z]+(?= )/, word => String(CARDINALS.get(word) ?? word)),
  ).flatMap(start => withSuffixes(start));
