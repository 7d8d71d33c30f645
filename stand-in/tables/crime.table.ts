import type {Point} from '@city/contract';
import {differenceInCalendarDays, parseISO, startOfQuarter} from 'date-fns';
import {CURBS} from '../city/curbs.ts';
import {asDay, clockTime, daysAgo, shiftDay, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

// prettier-ignore
const OFFENCES: [weight: number, code: number, label: string, level: string][] = [
  [22, 341, 'PETIT LARCENY', 'MISDEMEANOR'],
  [15, 578, 'HARRASSMENT 2', 'VIOLATION'],
  [11, 344, 'ASSAULT 3 & RELATED OFFENSES', 'MISDEMEANOR'],
  [9, 109, 'GRAND LARCENY', 'FELONY'],
  [7, 351, 'CRIMINAL MISCHIEF & RELATED OF', 'MISDEMEANOR'],
  [5, 106, 'FELONY ASSAULT', 'FELONY'],
  [4, 348, 'VEHICLE AND TRAFFIC LAWS', 'MISDEMEANOR'],
  [3, 105, 'ROBBERY', 'FELONY'],
  [3, 107, 'BURGLARY', 'FELONY'],
  [3, 110, 'GRAND LARCENY OF MOTOR VEHICLE', 'FELONY'],
  [2, 235, 'DANGEROUS DRUGS', 'MISDEMEANOR'],
  [1, 233, 'SEX CRIMES', 'MISDEMEANOR'],
];
const WEIGHTS = OFFENCES.map(([weight]) => weight);
const PREMISES = [
  'STREET',
  'STREET',
  'RESIDENCE - APT. HOUSE',
  'CHAIN STORE',
  'GROCERY/BODEGA',
  '(null)',
];

/** A quarter is published about four weeks after it ends. */
export const LAST_CRIME_DAY: string = shiftDay(
  asDay(startOfQuarter(parseISO(daysAgo(27)))),
  -1,
);
const NEW_YEAR = `${LAST_CRIME_DAY.slice(0, 4)}-01-01`;

let serial = 290_000_000;

export const crimeRow = (
  {lat, lon}: Point,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  cmplnt_num: serial++,
  rpt_dt: stamp(day),
  cmplnt_fr_dt: stamp(day),
  cmplnt_fr_tm: '14:30:00',
  ky_cd: 341,
  ofns_desc: 'PETIT LARCENY',
  law_cat_cd: 'MISDEMEANOR',
  prem_typ_desc: 'STREET',
  latitude: lat,
  longitude: lon,
  ...cells,
});

function* complaints(
  first: string,
  last: string,
  firstId: number,
  {random, scale}: Generation,
): Iterable<PortalRow> {
  const days = Array.from(
    {length: differenceInCalendarDays(last, first) + 1},
    (_, index) => shiftDay(first, index),
  );
  let id = firstId;
  for (const curb of CURBS) {
    const spots = [0.1, 0.5].map(share => curb.at(curb.lengthM * share));
    const perDay =
      0.035 * curb.neighbourhood.bustle * random.floating({min: 0.3, max: 1.7});
    for (
      let left = Math.round(perDay * days.length * scale);
      left > 0;
      left--
    ) {
      const [, ky_cd, ofns_desc, law_cat_cd] = random.weighted(
        OFFENCES,
        WEIGHTS,
      );
      yield crimeRow(random.pickone(spots), random.pickone(days), {
        cmplnt_num: id++,
        cmplnt_fr_tm: clockTime(
          random.integer({min: 0, max: 23}),
          random.pickone([0, 15, 30, 45]),
        ),
        prem_typ_desc: random.pickone(PREMISES),
        boro_nm: curb.neighbourhood.borough.name.toUpperCase(),
        ky_cd,
        ofns_desc,
        law_cat_cd,
      });
    }
  }
}

const columns: Table['columns'] = {
  cmplnt_num: 'text',
  rpt_dt: 'calendar_date',
  cmplnt_fr_dt: 'calendar_date',
  cmplnt_fr_tm: 'text',
  ky_cd: 'number',
  ofns_desc: 'text',
  pd_desc: 'text',
  law_cat_cd: 'text',
  prem_typ_desc: 'text',
  boro_nm: 'text',
  latitude: 'number',
  longitude: 'number',
};

export const crimeTables: Table[] = [
  {
    id: '5uac-w243',
    columns,
    generate: generation =>
      complaints(NEW_YEAR, LAST_CRIME_DAY, 320_000_000, generation),
  },
  {
    id: 'qgea-i56i',
    columns,
    generate: generation =>
      complaints(
        shiftDay(NEW_YEAR, -300),
        shiftDay(NEW_YEAR, -1),
        300_000_000,
        generation,
      ),
  },
];
