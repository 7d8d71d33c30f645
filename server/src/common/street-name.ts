import {titleCase} from './text.ts';

/** Each word in full, then the ways in which the city and its people shorten it. */
// prettier-ignore
const SPELLINGS = [
  'NORTH N NO', 'SOUTH S SO', 'EAST E', 'WEST W', 'SOUTHWEST SW',
  'STREET ST STR', 'AVENUE AVE AV AVEN AVN', 'ROAD RD', 'PLACE PL', 'DRIVE DR DRV',
  'BOULEVARD BLVD BLV BVD BOUL BL', 'LANE LN', 'COURT CT CRT', 'TERRACE TER TERR',
  'PARKWAY PKWY PKW PKY PWY PKWAY', 'EXPRESSWAY EXPY EXPWY EXWY', 'HIGHWAY HWY',
  'TURNPIKE TPKE TPK TNPK', 'FREEWAY FWY', 'THRUWAY THWY', 'CRESCENT CRES', 'CIRCLE CIR',
  'PLAZA PLZ', 'SQUARE SQ', 'TRAIL TRL', 'GREEN GRN', 'ALLEY ALY', 'WALK WK', 'WAY WY',
  'CONCOURSE CONC', 'EXTENSION EXT', 'BROADWAY BWAY BDWY BWY', 'BEACH BCH', 'PARK PK PRK',
  'FORT FT', 'MOUNT MT', 'POINT PT', 'CENTER CTR', 'HEIGHTS HTS', 'GARDENS GDNS', 'HILL HL',
  'ISLAND IS ISL', 'BRIDGE BRG', 'RIDGE RDG', 'RIVER RIV', 'VILLAGE VLG', 'PLAINS PLNS',
  'MANOR MNR', 'COVE CV', 'LANDING LNDG', 'MEMORIAL MEM', 'SERVICE SVC', 'MARKET MKT',
  'REVEREND REV', 'MONSIGNOR MSGR', 'FATHER FR', 'CORPORAL CPL', 'SERGEANT SGT', 'MAJOR MAJ',
];

const IN_FULL = new Map(
  SPELLINGS.flatMap(line => {
    const [full = '', ...shortForms] = line.split(' ');
    return shortForms.map(short => [short, full] as const);
  }),
);

const SAINT = /(?<=^|^(?:[NS]|NORTH|SOUTH|AVE|AVENUE) )ST(?= [A-Z']{3})/;
const SMALL_WORDS = new Set(['OF', 'THE', 'AND']);
const INITIALS = new Set(['FDR', 'JFK', 'LGA', 'USS', 'NY']);

/** Takes a word in capitals. */
export const wordInFull = (word: string): string => IN_FULL.get(word) ?? word;

const ORDINAL_ENDINGS: Record<string, string> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};
const ordinals = new Intl.PluralRules('en-US', {type: 'ordinal'});
export const ordinal = (number: number): string =>
  number + (ORDINAL_ENDINGS[ordinals.select(number)] ?? 'th');

/** The S of "AVE S" and "THOMAS S BOYLAND ST" is not South, nor a leading DR a Drive. */
function standsAsItIs(word: string, index: number, words: string[]): boolean {
  if (word.length > 1) {
    return word === 'DR' && index === 0;
  }
  const lettered = index === 1 && wordInFull(words[0] ?? '') === 'AVENUE';
  const initial =
    index > 0 &&
    index < words.length - 2 &&
    !/^\d/.test(words[index + 1] ?? '');
  return lettered || initial;
}

function readable(word: string, index: number, words: string[]): string {
  const numbered = /^(\d+)(ST|ND|RD|TH)?$/.exec(word);
  if (numbered && (numbered[2] || index < words.length - 1)) {
    return ordinal(Number(numbered[1]));
  }
  if (INITIALS.has(word)) {
    return word;
  }
  if (index > 0 && SMALL_WORDS.has(word)) {
    return word.toLowerCase();
  }
  return titleCase(standsAsItIs(word, index, words) ? word : wordInFull(word));
}

/** "WEST    9 STREET" and "W 9 ST" become "West 9th Street". Pass no house number. */
export const streetName = (text: string): string =>
  text
    .toUpperCase()
    .replace(/[\s.]+/g, ' ')
    .trim()
    .replace(/ SR(?= [NSEW]\w*$)/, ' SERVICE ROAD')
    .replace(SAINT, 'ST.')
    .split(' ')
    .map(readable)
    .join(' ')
    .replace(
      /\b(Mc ?|Mac )(\p{L})/gu,
      (_, prefix: string, letter: string) =>
        prefix.trim() + letter.toUpperCase(),
    );
