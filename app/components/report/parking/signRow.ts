import {
  COMPASS_NAMES,
  curbName,
  type ParkingMeter,
  type ParkingRuleType,
  type ParkingSign,
} from '@city/contract';
import {compact, dotted} from '../../../common/lists';
import type {RowView} from '../model/blocks';
import {distanceAway, facts, sourceLink} from '../model/phrases';
import type {Reader} from '../model/presenter';

const AS_WRITTEN = 'As written';

const RULES: Record<ParkingRuleType, {tag: string; meaning?: string}> = {
  cleaning: {
    tag: 'Street cleaning',
    meaning:
      'No parking for the whole time, even after the sweeper has passed.',
  },
  noParking: {
    tag: 'No parking',
    meaning: 'No parking: you may stop only to load or unload people or goods.',
  },
  noStanding: {
    tag: 'No standing',
    meaning: 'No standing: you may stop only to drop off or pick up people.',
  },
  noStopping: {
    tag: 'No stopping',
    meaning: 'No stopping: you may not stop at all, even to drop someone off.',
  },
  metered: {tag: 'Metered'},
  timeLimit: {tag: 'Time limit'},
  reserved: {tag: 'Reserved'},
  other: {tag: 'Other rules'},
};

export function arrowWords({arrow}: ParkingSign): string | undefined {
  if (arrow === 'both' || arrow === 'one') {
    return arrow === 'both'
      ? 'Arrows both ways'
      : 'One arrow, direction not given';
  }
  return arrow && `Arrow points ${COMPASS_NAMES[arrow]}`;
}

export const whereItStands = (sign: ParkingSign, reader: Reader): string =>
  distanceAway(sign, reader) ?? 'Somewhere on this curb';

export function signRow(sign: ParkingSign, reader: Reader): RowView {
  const {id, title, understood, rules, signText, olderDesign} = sign;
  const kinds = [...new Set(rules.map(({type}) => RULES[type]))];
  return {
    id,
    title,
    subtitle: curbName(sign),
    meta: dotted(whereItStands(sign, reader), arrowWords(sign)),
    badge: understood ? undefined : {text: AS_WRITTEN, tone: 'caution'},
    tags: compact([
      curbName(sign),
      ...kinds.map(({tag}) => tag),
      !understood && AS_WRITTEN,
    ]),
    link: sourceLink(sign),
    details: facts({
      Curb: curbName(sign),
      Between: sign.between,
      Distance:
        distanceAway(sign, reader) ??
        (sign.lat === undefined && 'The city gives no position'),
      Direction: arrowWords(sign),
      Meaning: understood
        ? compact(kinds.map(({meaning}) => meaning)).join(' ')
        : 'We could not read this sign with certainty, so these are the city’s own words.',
      'The city’s text': understood && signText,
      'Older sign':
        olderDesign &&
        'The city has retired this design. The sign may still stand.',
    }),
  };
}

export const meterRow = (meter: ParkingMeter, reader: Reader): RowView => ({
  id: meter.id,
  title: meter.title,
  subtitle: curbName(meter),
  meta: dotted(
    distanceAway(meter, reader),
    meter.zone && `Pay-by-phone zone ${meter.zone}`,
  ),
  tags: [],
  link: sourceLink(meter),
  details: facts({
    Curb: curbName(meter),
    Distance: distanceAway(meter, reader),
    'Pay-by-phone zone': meter.zone,
  }),
});
