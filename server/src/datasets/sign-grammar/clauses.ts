import type {ParkingRuleType} from '@city/contract';
import {EVERY_DAY, minutesLong, type Slot} from './times.ts';
import type {Token} from './tokens.ts';

/** One thing that a sign says, and when it holds. */
export type Clause = {
  type: ParkingRuleType;
  /** The heading, then whatever narrows it. */
  phrases: string[];
  slots: Slot[];
  season?: string;
  otherTimes: boolean;
};

// The grammar, over the kinds of a sign's tokens. Days come before their hours
// throughout or after them throughout, or it is not plain which go together.
// Where a sign has several rules, each must have its own days and hours.
const DAYS = '(?:days|except) ';
const HOURS = '(?:hours )+';
// In "ALL DAYS 8AM-6PM EXCEPT SUNDAY 1PM-3PM", the exception starts no new list of days.
const PAIRED = `(?:${DAYS}${HOURS}(?:days ${HOURS})*|(?:${HOURS}${DAYS})+)`;
const rule = (times: string): string =>
  `heading (?:purpose |proviso )*(?:season )?${times}(?:proviso )*`;
const SIGN = new RegExp(
  `^(?:${rule(`(?:${DAYS}|${HOURS})?`)}|(?:${rule(PAIRED)})+(?:otherwise heading )?)$`,
);

/** A longer cleaning is an AM typed for a PM, or has no times at all. */
const LONGEST_CLEANING_MINUTES = 12 * 60;

function splitBefore(
  tokens: Token[],
  begins: (token: Token, previous: Token) => boolean,
): Token[][] {
  const starts = tokens.flatMap((token, index) => {
    const previous = tokens[index - 1];
    return !previous || begins(token, previous) ? [index] : [];
  });
  return starts.map((start, index) => tokens.slice(start, starts[index + 1]));
}

function slotOf(tokens: Token[]): Slot {
  const hours = tokens.filter(token => token.kind === 'hours');
  return {
    ...(tokens.find(token => token.kind === 'days')?.days ?? {days: EVERY_DAY}),
    hours: hours.length > 0 ? hours.map(token => token.hours) : [{}],
  };
}

function clauseOf(tokens: Token[]): Clause {
  const times = tokens.filter(({kind}) => kind === 'days' || kind === 'hours');
  const slots = splitBefore(
    times,
    ({kind}, previous) => kind === times[0]?.kind && kind !== previous.kind,
  );
  return {
    type: tokens.find(token => token.kind === 'heading')?.type ?? 'other',
    phrases: tokens.flatMap(token => ('words' in token ? [token.words] : [])),
    slots: (slots.length > 0 ? slots : [[]]).map(slotOf),
    season: tokens.find(token => token.kind === 'season')?.season,
    otherTimes: tokens[0]?.kind === 'otherwise',
  };
}

/** Cleaning is turned into dates, so it must be plainly weekly. */
const isWeekly = ({phrases, slots, season}: Clause): boolean =>
  phrases.length === 1 &&
  !season &&
  slots.every(
    ({schoolDays, hours}) =>
      !schoolDays &&
      hours.every(span => minutesLong(span) <= LONGEST_CLEANING_MINUTES),
  );

const isSound = (clause: Clause, _: number, all: Clause[]): boolean =>
  clause.slots.every(
    ({hours}) => hours.length === 1 || hours.every(({from}) => from),
  ) &&
  (clause.type !== 'cleaning' || (all.length === 1 && isWeekly(clause)));

/** Nothing if the tokens could be read in more than one way, or in none. */
export function parseClauses(tokens: Token[]): Clause[] | undefined {
  const kinds = tokens.map(token =>
    'except' in token ? 'except' : token.kind,
  );
  if (!SIGN.test(`${kinds.join(' ')} `)) {
    return undefined;
  }
  const clauses = splitBefore(
    tokens,
    ({kind}, previous) =>
      kind === 'otherwise' ||
      (kind === 'heading' && previous.kind !== 'otherwise'),
  ).map(clauseOf);
  return clauses.every(isSound) ? clauses : undefined;
}
