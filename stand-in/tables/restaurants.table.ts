import type {Point} from '@city/contract';
import {BUILDINGS, buildingAt, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

export const CLOSED_ACTION =
  'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.';
export const REOPENED_ACTION = 'Establishment re-opened by DOHMH.';

// Unlikely pairs, so that no real restaurant gets a made-up grade.
const QUALITIES =
  'DROWSY PLAID TIN WOBBLY MOONLIT THRIFTY WOOLLY PUNCTUAL CORDUROY BASHFUL'.split(
    ' ',
  );
const CREATURES =
  'HERON NEWT WALRUS MARMOT TAPIR PUFFIN IBEX MOTH LEMUR PLOVER OKAPI'.split(
    ' ',
  );
// prettier-ignore
const KITCHENS: [cuisine: string, sign: string][] = [
  ['American', 'DINER'], ['Chinese', 'DUMPLINGS'], ['Coffee/Tea', 'COFFEE'], ['Pizza', 'PIZZA'],
  ['Mexican', 'TAQUERIA'], ['Bakery Products/Desserts', 'BAKERY'], ['Caribbean', 'ROTI SHOP'],
  ['Japanese', 'RAMEN'], ['Italian', 'TRATTORIA'], ['Indian', 'TANDOOR'], ['Thai', 'NOODLES'],
];
const CRITICAL_CODES = ['02B', '02G', '04A', '04L', '04M', '04N', '06C', '06D'];
const POINTS_A_FINDING = 11;
const SHUT_DOWN = buildingAt('419 MARLOW STREET');

export const inspectionRow = (
  {lat, lon}: Point,
  camis: number,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  camis,
  dba: 'DROWSY HERON DINER',
  cuisine_description: 'American',
  inspection_date: stamp(day),
  action: 'Violations were cited in the following area(s).',
  violation_code: '10F',
  critical_flag: 'Not Critical',
  score: 9,
  grade: 'A',
  latitude: lat,
  longitude: lon,
  ...cells,
});

type Visit = [
  daysEarlier: number,
  score: number,
  grade?: string,
  action?: string,
];

const CLOSING: Visit[] = [
  [0, 58, undefined, CLOSED_ACTION],
  [300, 12, 'A'],
];
// prettier-ignore
const HISTORIES: [weight: number, visits: Visit[]][] = [
  [42, [[0, 7, 'A'], [390, 10, 'A']]],
  [30, [[0, 12, 'A'], [400, 9, 'A']]],
  [6, [[0, 24], [380, 12, 'A']]],
  [8, [[0, 22, 'B'], [45, 26]]],
  [3, [[0, 35, 'C'], [50, 41]]],
  [4, [[0, 19, 'Z'], [40, 23]]],
  [2, [[0, 10, 'A'], [195, 4, 'P', REOPENED_ACTION], [200, 51, undefined, CLOSED_ACTION]]],
  [5, []],
];
const WEIGHTS = HISTORIES.map(([weight]) => weight);

function restaurantRows(
  building: Building,
  camis: number,
  {random}: Generation,
): PortalRow[] {
  const [cuisine_description, sign] = random.pickone(KITCHENS);
  const shop = {
    dba: `${random.pickone(QUALITIES)} ${random.pickone(CREATURES)} ${sign}`,
    building: building.houseNumber,
    street: building.street,
  };
  const shut = building === SHUT_DOWN;
  const visits = shut ? CLOSING : random.weighted(HISTORIES, WEIGHTS)[1];
  if (visits.length === 0) {
    const {lat: latitude, lon: longitude} = building;
    return [
      {
        ...shop,
        camis,
        latitude,
        longitude,
        inspection_date: stamp('1900-01-01'),
        critical_flag: 'Not Applicable',
      },
    ];
  }
  const latest = shut ? 2 : random.integer({min: 2, max: 300});
  return visits.flatMap(([daysEarlier, score, grade, action]) => {
    const visit = inspectionRow(
      building,
      camis,
      daysAgo(latest + daysEarlier),
      {
        ...shop,
        cuisine_description,
        score,
        grade,
        ...(action && {action}),
      },
    );
    const critical = random
      .pickset(CRITICAL_CODES, Math.floor(score / POINTS_A_FINDING))
      .map(violation_code => ({
        ...visit,
        violation_code,
        critical_flag: 'Critical',
      }));
    return [visit, ...critical];
  });
}

function* generate(generation: Generation): Iterable<PortalRow> {
  const {random, scale} = generation;
  let camis = 90_000_000;
  for (const building of BUILDINGS) {
    const expected = 0.16 * building.neighbourhood.bustle ** 1.5 * scale;
    const count =
      building === SHUT_DOWN
        ? 1
        : Math.floor(expected + random.floating({min: 0, max: 0.99}));
    for (let left = count; left > 0; left--) {
      yield* restaurantRows(building, camis++, generation);
    }
  }
}

export const restaurantTable: Table = {
  id: '43nn-pn8j',
  columns: {
    camis: 'text',
    dba: 'text',
    building: 'text',
    street: 'text',
    cuisine_description: 'text',
    inspection_date: 'calendar_date',
    action: 'text',
    violation_code: 'text',
    critical_flag: 'text',
    score: 'number',
    grade: 'text',
    latitude: 'number',
    longitude: 'number',
  },
  generate,
};
