import type {ViolationRecord} from '@city/contract';
import {sentenceCase, squeeze} from '../common/text.ts';

export type Rating = Pick<ViolationRecord, 'hazard' | 'hazardClass'>;

const CLASSES = new Map<string | undefined, Rating>([
  ['C', {hazard: 'immediate', hazardClass: 'C: immediately hazardous'}],
  ['B', {hazard: 'hazardous', hazardClass: 'B: hazardous'}],
  ['A', {hazard: 'minor', hazardClass: 'A: not hazardous'}],
  ['I', {hazard: 'unrated', hazardClass: 'I: an order or notice'}],
]);

export const housingRating = (letter?: string): Rating =>
  CLASSES.get(letter) ?? {hazard: 'unrated'};

const CITATION_PARTS = [
  /\( ?[a-z]{1,3} ?\)/,
  /[^a-z]/,
  /sections?(?![a-z])/,
  /d(?=26)/,
  /adm(in(istrative)?)?\.? ?code/,
  /m[./]d\.? ?law/,
  /(dept\.?|department) rules (and|&) reg(ulation)?s/,
  /(hmc|mdl|rcny|nyc|and)\b/,
];
const CITATION = new RegExp(
  `^(${CITATION_PARTS.map(({source}) => source).join('|')})+`,
);

export const ENFORCEMENT_PROGRAM =
  'Placed in the city’s program for badly run-down buildings';

/** Orders that are boilerplate from end to end. */
// prettier-ignore
const STANDARD_ORDERS: [RegExp, string][] = [
  [/selected .* alternative enforcement program/, ENFORCEMENT_PROGRAM],
  [/order to identify and address underlying/, 'Ordered to fix the causes of repeated violations'],
  [/failed to file a valid registration/, 'The owner did not register the building'],
  [/vacated by this department/, 'Ordered vacated by the city'],
  [/file annual bedbug report/, 'File the yearly bedbug report'],
  [/^correct the lead.* presumed lead paint/, 'Peeling or damaged paint, presumed to contain lead'],
  [/^correct the lead.* tested positive/, 'Peeling or damaged paint that tested positive for lead'],
  [/^install .* window guard/, 'Install or repair window guards'],
];

// prettier-ignore
const REWORDINGS: [RegExp, string][] = [
  [/ located at .*| ?, section\b.*|\. a sample notice.*/, ''],
  [/^(.* the source and )?abate the ((nuisance|infestation) consisting of|evidence of an?|visible)/, ''],
  [/,? in (a )?form approved by the (commissioner|department),?/, ''],
  [/(, installed)? in accordance with (applicable law and rules|dept\. regulation)/, ''],
  [/ to the satisfaction of this department| with similar material|\bproperly /g, ''],
  [/detecting device(\(s\))?/g, 'detector'],
  [/water closet/g, 'toilet'],
  [/fire egress defective\./, 'fire exit unsafe:'],
  [/encumbrances consisting of/, 'obstructions:'],
  [/â?§ ?[\d.-]+(\(\w\))*/g, ''],
  [/\.{2,}|\s[.,](?=\s)|\.(?= (in|at) )/g, ' '],
  [/''|[\s.,]+$/g, ''],
];

/** Some old orders end in a tenant's surname and phone number. */
export const withoutContact = (wording: string): string =>
  squeeze(wording).replace(
    / ([a-z'-]+ )?(\(?\d{3}\)?[ -])?\d{3}[ -]\d{4}\b.*/i,
    '',
  );

/** What a housing inspector's order is about, without its legal citation, boilerplate and location. */
export function orderTitle(wording = ''): string {
  const order = withoutContact(wording)
    .replace(/\p{Cc}/gu, '')
    .toLowerCase()
    .replace(CITATION, '');
  const standard = STANDARD_ORDERS.find(([pattern]) => pattern.test(order));
  const plain = REWORDINGS.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    order,
  );
  return standard?.[1] ?? (sentenceCase(plain) || 'Housing code violation');
}
