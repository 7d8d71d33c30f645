import type {Point} from '@city/contract';
import proj4 from 'proj4';
import {TROUBLED} from '../city/buildings.ts';
import {CURBS, type Curb} from '../city/curbs.ts';
import type {PortalRow, Table} from '../portal/table.ts';
import {isMetered} from './parking-meters.table.ts';

const FEET_PER_METRE = 3937 / 1200;
const longIsland = proj4(
  `+proj=lcc +lat_1=${40 + 40 / 60} +lat_2=${41 + 2 / 60} +lat_0=${40 + 10 / 60} +lon_0=-74 +x_0=300000 +ellps=GRS80`,
);

export const BROOM = 'NO PARKING (SANITATION BROOM SYMBOL)';

/** Without a point, it is one of the signs that the city has not placed. */
export function signRow(
  at: Point | undefined,
  text: string,
  cells: PortalRow = {},
): PortalRow {
  const [x, y] = at
    ? longIsland
        .forward([at.lon, at.lat])
        .map(metres => Math.round(metres * FEET_PER_METRE))
    : [];
  return {
    order_number: 'S-00000001',
    record_type: 'Current',
    on_street: 'MARLOW STREET',
    from_street: 'ROGERS AVENUE',
    to_street: 'NOSTRAND AVENUE',
    side_of_street: 'N',
    sign_description: text,
    sign_x_coord: x,
    sign_y_coord: y,
    ...cells,
  };
}

/** How far along its curb a sign stands, from 0 to 1, and what it says. */
type Posted = [share: number | undefined, text: string];

const SWEEPS = ['8:30AM-10AM', '11AM-12:30PM', '9:30AM-11AM', '11:30AM-1PM'];
const ODD_ONES = [
  'NO PARKING ANYTIME --> (SUPERSEDES SP-854CA)',
  'NO STANDING FIRE ZONE -->',
  'NLZ (SYMBOL) LOADING ONLY MONDAY-FRIDAY 7AM-7PM -->',
  'STAR (SYMBOL) AVO DEPT OF EDUCATION SCHOOL DAYS 7AM-4PM <-> (PUBLIC SCHOOL SIGN)',
];
const SHOPPING_STREET: Posted[] = [
  ...[0.3, 0.6].flatMap((share): Posted[] => [
    [share, `${BROOM} 7:30AM-8AM EXCEPT SUNDAY <->`],
    [share, '2 HMP 8AM-7PM EXCEPT SUNDAY <->'],
    [share, 'PAY-BY-CELL LOCATOR NUMBER'],
  ]),
  [0.8, 'BUS STOP SIGN (BUS & HANDICAP SYMBOLS) NO STANDING W/ SINGLE ARROW'],
];
const OUTSIDE_TROUBLED: Posted[] = [
  [0.14, '2 HMP 8AM-7PM EXCEPT SUNDAY -->'],
  [0.42, 'NO PARKING 7AM-6PM TEMPORARY CONSTRUCTION REGULATION -->'],
  [undefined, 'TRUCK (SYMBOL) TRUCK LOADING ONLY MONDAY-FRIDAY 6AM-5PM -->'],
];

function sideStreet({side, neighbourhood, index}: Curb): Posted[] {
  const {borough, bustle} = neighbourhood;
  const days =
    side === 'N' || side === 'E'
      ? ['MONDAY', 'THURSDAY']
      : ['TUESDAY', 'FRIDAY'];
  const sweep = `${BROOM} ${days.slice(bustle < 1 ? 1 : 0).join(' ')} ${SWEEPS[neighbourhood.index % SWEEPS.length]} <->`;
  // Staten Island's side streets have no alternate-side rules.
  const shares = borough.code === 'SI' ? [] : [0.15, 0.38, 0.62, 0.85];
  const odd = ODD_ONES[index % 7];
  return [
    ...shares.map((share): Posted => [share, sweep]),
    [0.96, 'NO STANDING ANYTIME -->'],
    ...(odd ? [[0.5, odd] satisfies Posted] : []),
  ];
}

function signsOn(curb: Curb): PortalRow[] {
  const {index, street, from, to, side, lengthM, neighbourhood} = curb;
  const onward = side === 'N' || side === 'S' ? 'East' : 'North';
  return [
    ...(isMetered(curb) ? SHOPPING_STREET : sideStreet(curb)),
    ...(curb === TROUBLED.curb ? OUTSIDE_TROUBLED : []),
  ].map(([share, text]) =>
    signRow(share ? curb.at(share * lengthM) : undefined, text, {
      order_number: `S-0${1_400_000 + index}`,
      borough: neighbourhood.borough.name,
      on_street: street,
      from_street: from,
      to_street: to,
      side_of_street: side,
      distance_from_intersection: Math.round(
        (share ?? 0.7) * lengthM * FEET_PER_METRE,
      ),
      arrow_direction: / -->|SINGLE ARROW/.test(text) ? onward : undefined,
    }),
  );
}

export const parkingSignsTable: Table = {
  id: 'nfid-uabd',
  columns: {
    order_number: 'text',
    record_type: 'text',
    borough: 'text',
    on_street: 'text',
    on_street_suffix: 'text',
    from_street: 'text',
    to_street: 'text',
    side_of_street: 'text',
    sign_description: 'text',
    distance_from_intersection: 'number',
    arrow_direction: 'text',
    sign_design_voided_on_date: 'calendar_date',
    sign_x_coord: 'number',
    sign_y_coord: 'number',
  },
  generate: () => CURBS.flatMap(signsOn),
};
