import type {Borough} from '@city/contract';
import {
  foldName,
  isDirection,
  isStreetType,
  joinKey,
  keyBeginnings,
  keyOf,
} from './fold.ts';
import {oneSlipApart} from './slips.ts';
import {aliasesOf} from './street-aliases.ts';
import type {Parse} from './typed-address.ts';

/** The keys of a street's whole names, and of those names with a part left out. */
export type StreetKeys = {whole: string[]; shortened: string[]};

/** How well typed words fit a street, best first. */
export const FIT = {whole: 0, shortened: 1, begun: 2, slip: 3} as const;

export type Fitter = (street: StreetKeys) => number | undefined;

const SHORTENINGS: ((words: string[]) => string[][])[] = [
  // West 34 Street: "34 Street" and "34 Street West".
  ([first = '', ...rest]) =>
    isDirection(first) && rest.length > 1 ? [rest, [...rest, first]] : [],
  // Beach 25 Street: "B 25 Street".
  ([first, ...rest]) =>
    first === 'BEACH' && Number(rest[0]) ? [['B', ...rest]] : [],
  // Park Avenue South: "Park South".
  words => [words.filter((word, index) => index === 0 || !isStreetType(word))],
];

const withoutInitials = (name: string): string =>
  name.replace(/ [A-Z](?= \S+ )/g, '');

export function streetKeys(borough: Borough, name: string): StreetKeys {
  const spellings = new Set([name, withoutInitials(name)]);
  const own = Array.from(spellings, foldName);
  const names = [
    ...own,
    ...aliasesOf(borough, joinKey(own[0] ?? [])).map(foldName),
  ];
  const whole = new Set(names.map(joinKey));
  const forms = SHORTENINGS.reduce(
    (all, shorten) => [...all, ...all.flatMap(shorten)],
    names,
  );
  return {
    whole: [...whole],
    shortened: [...new Set(forms.map(joinKey))].filter(key => !whole.has(key)),
  };
}

export function fitAsTyped({street: words, unfinished}: Parse): Fitter {
  const key = keyOf(words);
  const beginnings = unfinished ? keyBeginnings(words) : [];
  const isBegun = (name: string): boolean =>
    beginnings.some(start => name.startsWith(start));
  return ({whole, shortened}) => {
    if (whole.includes(key)) {
      return FIT.whole;
    }
    if (shortened.includes(key)) {
      return FIT.shortened;
    }
    return whole.some(isBegun) ? FIT.begun : undefined;
  };
}

/** Avenue Q is not a slip for Avenue U. */
const LETTERED = /^AVENUE.$/;

export function fitWithSlip({street: words}: Parse): Fitter {
  const key = keyOf(words);
  const isClose = (name: string): boolean =>
    oneSlipApart(key, name) &&
    !(LETTERED.test(name) && name.at(-1) !== words.at(-1));
  return ({whole, shortened}) =>
    whole.some(isClose) || shortened.some(isClose) ? FIT.slip : undefined;
}
