import {sentenceCase} from '../common/text.ts';
import type {Rating} from './housing-orders.ts';

export const SEVERITIES = new Map<string | undefined, Rating>([
  ['CLASS - 1', {hazard: 'immediate', hazardClass: '1: immediately hazardous'}],
  ['CLASS - 2', {hazard: 'hazardous', hazardClass: '2: major'}],
  ['CLASS - 3', {hazard: 'minor', hazardClass: '3: lesser'}],
  ['Hazardous', {hazard: 'hazardous', hazardClass: 'Hazardous'}],
  ['Non-Hazardous', {hazard: 'minor', hazardClass: 'Not hazardous'}],
]);

export const HEARINGS = new Map<string | undefined, string>([
  ['PENDING', 'Waiting for a hearing'],
  ['IN VIOLATION', 'Upheld at a hearing'],
  ['DEFAULT', 'Upheld because nobody came to the hearing'],
  ['DISMISSED', 'Dismissed'],
  ['CURED/IN-VIO', 'Admitted and fixed before the hearing'],
  ['STIPULATION/IN-VIO', 'Admitted, with more time given to fix it'],
  ['WRITTEN OFF', 'The fine was written off'],
]);

/** The city cuts a charge at this length, often in the middle of a word. */
const CUT_AT = 70;

// prettier-ignore
const REWORDINGS: [RegExp, string][] = [
  [/ in (a )?code[- ]compl(ia|ai)nt manner.*/, ' up to code'],
  [/\bbldg\b/g, 'building'],
  [/\bw\/o\b/g, 'without'],
  [/\bc of o\b/g, 'certificate of occupancy'],
  [/\(s\)/g, 's'],
  [/^fail\b/, 'failure'],
  [/^occ\b/, 'occupancy'],
  [/^wrk .* approv docs.*/, 'work does not conform to approved plans'],
];

/** The cell holds a section of law, a run of spaces, then the charge. */
export function chargeTitle(cell = ''): string {
  const charge = cell
    .replace(/^.*?\s{3,}/, '')
    .trim()
    .toLowerCase();
  const whole =
    charge.length < CUT_AT ? charge : charge.replace(/\W+\w*$/, '…');
  const plain = REWORDINGS.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    whole,
  );
  return sentenceCase(plain) || 'Building code summons';
}
