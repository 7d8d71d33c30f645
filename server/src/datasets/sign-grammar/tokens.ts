import type {ParkingRuleType} from '@city/contract';
import {
  HEADINGS,
  PROVISOS,
  PURPOSES,
  type Phrase,
  type Wording,
} from './phrases.ts';
import {
  dayNumber,
  dayRange,
  EVERY_DAY,
  hoursBetween,
  type Days,
  type Hours,
} from './times.ts';

export type Token =
  | {kind: 'heading'; type: ParkingRuleType; words: string}
  | {kind: 'purpose' | 'proviso'; words: string}
  | {kind: 'season'; season: string}
  | {kind: 'days'; days: Days; except?: true}
  | {kind: 'hours'; hours: Hours}
  | {kind: 'otherwise'};

type Reader = (phrase: string, ...groups: string[]) => Token | undefined;
type Term = [pattern: string, read: Reader];

const DAY =
  '(?:MON(?:DAY)?|TUE(?:S|SDAY)?|WED(?:NESDAY)?|THU(?:RS?|RSDAY)?|FRI(?:DAY)?|SAT(?:URDAY)?|SUN(?:DAY)?)';
const HOUR = String.raw`(?:1[0-2]|[1-9])(?::[0-5]\d)?`;
const CLOCK = `${HOUR}[AP]M|NOON|MIDNIGHT`;

// prettier-ignore
const MONTHS = ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'];
const MONTH = [...MONTHS, 'Sept', ...MONTHS.map(name => name.slice(0, 3))]
  .join('|')
  .toUpperCase();
const DATE = String.raw`(${MONTH})((?: (?:3[01]|[12]\d|[1-9]))?)`;
const date = (month: string, day: string): string =>
  MONTHS.find(name => name.toUpperCase().startsWith(month)) + day;

const named = (phrase: string): number[] =>
  Array.from(phrase.matchAll(new RegExp(DAY, 'g')), ([name]) =>
    dayNumber(name),
  );
const on = (days: number[]): Token => ({kind: 'days', days: {days}});
const say = (words: Wording, ...match: Parameters<Reader>): string =>
  typeof words === 'string' ? words : words(...match);

// prettier-ignore
const TIMES: Term[] = [
  ['OTHER TIMES', () => ({kind: 'otherwise'})],
  ['ALL DAYS|INCLUDING SUNDAY', () => on(EVERY_DAY)],
  ['SCHOOL DAYS', () => ({kind: 'days', days: {days: dayRange('MON', 'FRI'), schoolDays: true}})],
  [`EXCEPT ${DAY}(?: & ${DAY})?`, phrase => ({kind: 'days', except: true, days: {days: EVERY_DAY.filter(day => !named(phrase).includes(day))}})],
  [`(${DAY})(?:-| THRU )(${DAY})`, (_, first, last) => dayNumber(first) === dayNumber(last) ? undefined : on(dayRange(first, last))],
  [`${DAY}(?:,? (?:& )?${DAY})*`, phrase => on(EVERY_DAY.filter(day => named(phrase).includes(day)))],
  ['ANYTIME|ALL DAY', () => ({kind: 'hours', hours: {}})],
  [`(${CLOCK}|${HOUR})(?:-| TO )(${CLOCK})`, (_, start, end) => {
    const hours = hoursBetween(start, end);
    return hours && {kind: 'hours', hours};
  }],
  [`${DATE}-${DATE}`, (_, month, day, lastMonth, lastDay) => ({kind: 'season', season: `${date(month, day)} to ${date(lastMonth, lastDay)}`})],
];

const modifiers = (kind: 'purpose' | 'proviso', phrases: Phrase[]): Term[] =>
  phrases.map(({pattern, words}) => [
    pattern,
    (...match) => ({kind, words: say(words, ...match)}),
  ]);

const headings = HEADINGS.map(({pattern, type, words}): Term => [
  pattern,
  (...match) => ({kind: 'heading', type, words: say(words, ...match)}),
]);

const compile = (terms: Term[]): [RegExp, Reader][] =>
  terms.map(([pattern, read]) => [new RegExp(`^(?:${pattern})(?= |$)`), read]);

// "HOTEL LOADING ZONE" is a heading where a rule must begin, and a purpose elsewhere.
const OPENING = compile(headings);
const FOLLOWING = compile([
  ...TIMES,
  ...modifiers('purpose', PURPOSES),
  ...modifiers('proviso', PROVISOS),
  ...headings,
]);

/** Nothing unless every word is known. */
export function tokenize(words: string): Token[] | undefined {
  const tokens: Token[] = [];
  let rest = words;
  while (rest) {
    const opening = !tokens.length || tokens.at(-1)?.kind === 'otherwise';
    const [pattern, read] =
      (opening ? OPENING : FOLLOWING).find(([term]) => term.test(rest)) ?? [];
    const [phrase = '', ...groups] = pattern?.exec(rest) ?? [];
    const token = read?.(phrase, ...groups);
    if (!token) {
      return undefined;
    }
    tokens.push(token);
    rest = rest.slice(phrase.length + 1);
  }
  return tokens;
}
