import {BOROUGH_NAMES, BOROUGHS, type Borough} from '@city/contract';
import {groupBy} from '../../common/collections.ts';
import {UNIT_WORDS} from './asides.ts';
import {keyBeginnings, keyOf, keyOfName} from './fold.ts';
import {
  BORDER_TOWNS,
  BOROUGH_SPELLINGS,
  DISTRICTS,
  NEIGHBOURS,
  OTHER_STATES,
} from './place-names.ts';
import {oneSlipApart} from './slips.ts';

/** One name or code in the words after the street. */
export type Mention = {
  kind:
    | 'borough'
    | 'district'
    | 'new-york'
    | 'city'
    | 'zip'
    | 'state'
    | 'town'
    | 'nothing'
    | 'unknown';
  key: string;
  borough?: Borough;
  zips?: string[];
};

const LONGEST_NAME_WORDS = 4;
const BORDER_ZIPS = ['10803', '11001', '11021', '11040'];
const ZIPS: Record<Borough, RegExp> = {
  MN: /^10[0-2]/,
  BX: /^(104|10803)/,
  BK: /^112/,
  QN: /^11([1346]|00[145]|021|040)/,
  SI: /^103/,
};

/** The borough that mail to a ZIP code names. */
export const postalBorough = (zip: string): Borough | undefined =>
  BOROUGHS.find(code => ZIPS[code].test(zip));

const named = (
  kind: Mention['kind'],
  names: string[],
  borough?: Borough,
): Mention[] =>
  names.map(name => ({
    kind,
    key: keyOfName(name),
    borough,
    zips: BORDER_TOWNS[name],
  }));

const OURS = [
  ...BOROUGHS.flatMap(code => named('borough', BOROUGH_SPELLINGS[code], code)),
  ...BOROUGHS.flatMap(code => named('district', DISTRICTS[code], code)),
  ...named('new-york', ['New York', 'NY']),
  ...named('nothing', UNIT_WORDS),
  ...named('city', ['New York City', 'NYC']),
  ...named('nothing', [
    'New York State',
    'US',
    'USA',
    'United States',
    'United States of America',
  ]),
];
const KNOWN = groupBy(
  [...OURS, ...named('state', OTHER_STATES), ...named('town', NEIGHBOURS)],
  ({key}) => key,
);
const FULL_BOROUGHS = BOROUGHS.flatMap(code =>
  named('borough', [BOROUGH_NAMES[code]], code),
);

function recognise(words: string[], first: boolean, last: boolean): Mention[] {
  const key = keyOf(words);
  // Straight after the street, MN is Manhattan and MA its beginning. After a town they are states.
  if (first && (key === 'MN' || key === 'MA')) {
    return [{kind: key === 'MN' ? 'borough' : 'nothing', key, borough: 'MN'}];
  }
  const whole =
    KNOWN.get(key) ??
    FULL_BOROUGHS.filter(borough => oneSlipApart(key, borough.key));
  if (whole.length > 0 || !last) {
    return whole;
  }
  const beginnings = keyBeginnings(words);
  return OURS.filter(place =>
    beginnings.some(start => place.key.startsWith(start)),
  ).map(({kind, borough}) => ({
    kind: 'nothing',
    key,
    borough: kind === 'borough' ? borough : undefined,
  }));
}

function loneWord(key: string): Mention {
  if (/^\d{5}$/.test(key)) {
    return {
      kind: 'zip',
      key,
      borough: postalBorough(key),
      zips: BORDER_ZIPS.includes(key) ? [key] : undefined,
    };
  }
  // An apartment ("4B"), or a ZIP that is still being typed.
  return {kind: /\d|^[A-Z]$|^THE?$/.test(key) ? 'nothing' : 'unknown', key};
}

/** Takes the longest known name at each step. */
export function mentionsIn(words: string[], first = true): Mention[] {
  const [word] = words;
  if (word === undefined || word === ',') {
    return word ? mentionsIn(words.slice(1), first) : [];
  }
  for (
    let size = Math.min(words.length, LONGEST_NAME_WORDS);
    size > 0;
    size--
  ) {
    const name = words.slice(0, size);
    const found = name.includes(',')
      ? []
      : recognise(name, first, size === words.length);
    if (found.length > 0) {
      return [...found, ...mentionsIn(words.slice(size), false)];
    }
  }
  const lone = loneWord(word);
  return [
    lone,
    ...mentionsIn(words.slice(1), first && lone.kind === 'nothing'),
  ];
}
