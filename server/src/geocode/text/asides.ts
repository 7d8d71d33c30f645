export const UNIT_WORDS: string[] =
  'APARTMENT APT UNIT SUITE STE ROOM RM FLOOR FLR BUILDING BLDG PENTHOUSE PH BASEMENT BSMT BUZZER'.split(
    ' ',
  );

const UNIT_NAME =
  '(?:[A-Z]{0,3}-?\\d{1,4}(?:-?[A-Z]{1,2}|-\\d{1,3})?|PH-?[A-Z]?|[A-Z])\\b';

const ASIDES = [
  // "In Park Slope" is not in Indiana.
  /(?<=[^,] )IN\b(?! \d{5})/g,
  /\bC\/O\b[^,\d]*/g,
  /#[A-Z]{2,}\b(?!-)|\b(?:APT|UNIT) (?!NO|PH)[A-Z]{2}\b(?!-)/g,
  /\b(?:LOWER|UPPER|GARDEN|PARLOR) (?:LEVEL|FLOOR)\b/g,
  /\([^)]*\)?/g,
  /,[A-Z ]+ (?:BUILDING|TOWERS?|HOUSES|APARTMENTS|HOTEL)(?= ?,|$)/g,
  /\b(?:\d+(?:ST|ND|RD|TH)|FIRST|SECOND|THIRD|FOURTH|FIFTH|SIXTH|GROUND|TOP) (?:FLOOR|FLR|FL)\b(?! \d{1,3}\b)/g,
  new RegExp(
    `(?:\\b(?:${UNIT_WORDS.join('|')})(?![A-Z])|#)[ #:-]*(?:NO )?(?:${UNIT_NAME})?`,
    'g',
  ),
  /\bFL ?\d{1,3}\b/g,
  // A floor and a side: "2 FL" is not in Florida, and "4RR" is rear right.
  /(?<=[A-Z]{2},? )\d{1,2}(?: FL|[FR][EFLRW])\b/g,
  /(?<=[A-Z]{2})[ ,]+(?:REAR|FRONT)(?= ?,|$)/g,
  /(?<=^\d\S* .+) (?:AT|@|BETWEEN|BTWN|NEAR|CORNER OF) [^,]*/g,
];
/** "Address: 350" and "The Aspen at 350", but not the corner "Broadway at 86 Street". */
const LABEL_BEFORE_ADDRESS =
  /^(?!APT|APARTMENT|UNIT)\D*(?::| -| AT) ?(?=\d[\d-]* (?!(?:ST|STREET|AVE?|AVENUE)\b)\w)/;
const NAME_BEFORE_ADDRESS =
  /^(?:\D*|\d+[A-Z](?=, ?\d+ \S+ )), ?(?=\d\S* .*[A-Z])|^[ ,]+/;

/** Drops apartments, floors, cross streets and building names from plain text. */
export function withoutAsides(plain: string): string {
  const text = plain
    .replace(LABEL_BEFORE_ADDRESS, '')
    .replace(/^(?:#|NO ) ?(?=\d[\d-]* )/, '')
    .replace(/\b(?:N Y C|N [YJ]|U S A)\b/g, initials =>
      initials.replaceAll(' ', ''),
    );
  // A lone word after the number begins a street: "30 Ste" is Steinway, not a suite.
  return /^[\d-]+ [A-Z]+$/.test(text)
    ? text
    : ASIDES.reduce((rest, aside) => rest.replace(aside, ','), text).replace(
        NAME_BEFORE_ADDRESS,
        '',
      );
}
