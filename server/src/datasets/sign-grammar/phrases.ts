import type {ParkingRuleType} from '@city/contract';
import {sentenceCase} from '../../common/text.ts';
import {AGENCY, agencyName} from './agencies.ts';

/** Plain words, or how to make them from the phrase and its groups. */
export type Wording =
  string | ((phrase: string, ...groups: string[]) => string);

export type Phrase = {pattern: string; words: Wording};
type Heading = Phrase & {type: ParkingRuleType};

const heading = (
  pattern: string,
  type: ParkingRuleType,
  words: Wording = sentenceCase,
): Heading => ({pattern, type, words});

const modifier = (
  pattern: string,
  words: Wording = phrase => phrase.toLowerCase(),
): Phrase => ({pattern, words});

const COUNT = String.raw`([1-9]\d?)`;
const LENGTH = `${COUNT} (HOUR|HR|MINUTE)`;

const long = (count: string, unit: string): string =>
  `${count}-${unit.startsWith('H') ? 'hour' : 'minute'}`;

/** The phrases that begin a rule. */
// prettier-ignore
export const HEADINGS: Heading[] = [
  heading(String.raw`NO PARKING \(SANITATION BROOM SYMBOL\)`, 'cleaning', 'Street cleaning'),
  heading('NO PARKING', 'noParking'),
  heading('NO STANDING', 'noStanding'),
  heading('NO STOPPING', 'noStopping'),
  heading('(BUS STOP|BUS LAYOVER AREA|PEDESTRIAN CROSSWALK)(?: SIGN)? NO STANDING', 'noStanding', (_, place) => `No standing, ${place.toLowerCase()}`),
  heading(`${COUNT} ([HM])MP`, 'metered', (_, count, unit) => `${long(count, unit)} metered parking`),
  heading(`${LENGTH} (?:METERED|MUNI-METER) PARKING`, 'metered', (_, count, unit) => `${long(count, unit)} metered parking`),
  heading(`${LENGTH} PARKING`, 'timeLimit', (_, count, unit) => `${long(count, unit)} parking`),
  heading('(?:AVO|AUTHORIZED VEHICLES ONLY) CONSUL(?:-C| &) DIPLOMAT(?:-A & D)? LICENSE PLATES(?: D/S DECALS ONLY)?', 'reserved', 'Authorized consul and diplomat vehicles only'),
  heading(`(?:AVO|AUTHORIZED VEHICLES? ONLY)(${AGENCY})`, 'reserved', (_, agency) => `Authorized vehicles only${agency && ` (${agencyName(agency)})`}`),
  heading('(?:TRUCK |FLEA MARKET )?LOADING ONLY|HOTEL LOADING ZONE', 'reserved'),
  heading('AMBULANCE AMBULETTE ONLY', 'reserved', 'Ambulance and ambulette only'),
  heading('(?:AMBULANCE|AMBULETTE|DOCTOR LICENSE PLATES|FARMERS MARKET|ELECTRIC VEHICLE CHARGING|(?:CARSHARE|MOTORCYCLE) PARKING) ONLY', 'reserved'),
  heading('FOR[- ]HIRE VEHICLES ONLY', 'reserved', 'For-hire vehicles only'),
  heading('NYP LICENSE PLATES ONLY', 'reserved', 'Press license plates only'),
  heading('TAXI( ?/ ?FHV)? ((?:RELIEF )?STAND)', 'reserved', (_, forHire, stand) => `Taxi ${forHire ? 'and for-hire vehicle ' : ''}${stand.toLowerCase()}`),
  heading(String.raw`(BACK|HEAD) IN (?:ANGLE|(\d\d) DEG) PARKING ONLY`, 'other', (_, end, degrees) => `${sentenceCase(end)}-in ${degrees ? `${degrees}-degree` : 'angle'} parking only`),
  heading('(?:ANGLE|PARALLEL) PARKING ONLY', 'other'),
];

/** Who or what a rule is for. These come between its heading and its times. */
// prettier-ignore
export const PURPOSES: Phrase[] = [
  modifier('(?:COMMERCIAL VEHICLES|BUSES(?: WITH PERMIT)?) ONLY'),
  modifier('(?:FIRE|(?:HOTEL )?LOADING) ZONE|SECURITY CHECKPOINT|TRUCK WAITING LINE'),
  modifier('ACCESS-A-RIDE BUS STOP', 'Access-A-Ride stop'),
  modifier('OTHERS NO STANDING', 'no standing for others'),
];

/** These may also follow the times. */
// prettier-ignore
export const PROVISOS: Phrase[] = [
  modifier('EXCEPT TRUCKS LOADING & UNLOADING', 'except trucks loading and unloading'),
  modifier('EXCEPT (?:AUTHORIZED VEHICLES|(?:SCHOOL )?BUSES)'),
  modifier(`${LENGTH} LIMIT`, (_, count, unit) => `${long(count, unit)} limit`),
];
