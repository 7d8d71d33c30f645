import {squeeze} from '../../common/text.ts';

export type Arrow = 'both' | 'one';

/** Slips in the city's texts that have only one possible meaning. */
const MISSPELLINGS: [RegExp, string][] = [
  [/\bSANITATIOJN\b/g, 'SANITATION'],
  [/\b(?:BRROM|BROOMM)\b/g, 'BROOM'],
  [/\b(?:THU RSDAY|THURSDA)\b/g, 'THURSDAY'],
  [/\bSATURAY\b/g, 'SATURDAY'],
  [/\bEXEPT\b/g, 'EXCEPT'],
  [/(?<=\d) ?([AP]) ?M\b/g, '$1M'],
];

const ARROWS = /(<-+>)|-+>|\((?:SINGLE )?ARROW\)|(?:W\/ ?)?SINGLE ARROW/g;

const DESIGN = String.raw`(?:[A-Z]{1,2}\d?-|SP)\d[-\dA-Z]*`;

/** Drafting remarks, and pictures that repeat the words. Any other bracket may hold a rule, so it stays. */
const NOT_ON_THE_SIGN = new RegExp(
  [
    String.raw`(?:& )?\(?(?:SUPERSEDES|REPLACES|(?:SUPERSEDED|REPLACED) BY) ${DESIGN}(?:(?:, ?| & | AND )${DESIGN})*(?: DATED [-\d]+)? ?\)?`,
    String.raw`DON'T USE ${DESIGN}`,
    String.raw`\((?:REVISED [\d/]+|(?:PUBLIC|PRIVATE) SCHOOL SIGN|DON'T LITTER)\)`,
    String.raw`\((?:THIS SMO )?REQUIRES (?:T[A-Z]&[A-Z] )?[AD]/C APPROVAL\)`,
    String.raw`^(?:STAR|TRUCK|CROSS|BUS|CAR|PRESS|NLZ|FHV|MICROHUB|TAXI(?: HAIL(?:ING)?)?|(?:FOR HIRE|ELECTRIC) VEHICLE) \(SYMBOL\)`,
    String.raw`MOON & STARS \(SYMBOLS\)|^NIGHT REGULATION\b`,
    String.raw`(?:W/ ?)?\((?:MOON(?:/| & )STARS|BUS & HANDICAP|ACCESS-A-RIDE) SYMBOLS?\)`,
  ].join('|'),
  'g',
);

/** What a driver sees of the city's description: its words, evenly spaced, and its arrows. */
export function signFace(text: string): {words: string; arrows: Set<Arrow>} {
  const mended = MISSPELLINGS.reduce(
    (soFar, [slip, meant]) => soFar.replace(slip, meant),
    squeeze(text).toUpperCase(),
  ).replace(NOT_ON_THE_SIGN, ' ');
  const words = mended
    .replace(ARROWS, ' ')
    .replace(/&|\([^()]*\)/g, ' $& ')
    .replace(/ *- */g, '-');
  return {
    words: squeeze(words),
    arrows: new Set(
      Array.from(mended.matchAll(ARROWS), ([, both]) =>
        both ? 'both' : 'one',
      ),
    ),
  };
}
