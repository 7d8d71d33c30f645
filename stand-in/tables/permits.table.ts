import {
  BUILDINGS,
  buildingAt,
  TROUBLED,
  type Building,
} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

// prettier-ignore
const WORK = {
  GC: ['General Construction', 'Floor Number(s) 2 through 2', 85_000],
  PL: ['Plumbing', 'Cellar, Floor Number(s) 1 through 2', 18_000],
  MS: ['Mechanical Systems', 'Roof', 42_000],
  BE: ['Boiler Equipment', 'Cellar', 36_000],
  SP: ['Sprinklers', 'Cellar', 12_000],
  SH: ['Sidewalk Shed', 'Sidewalk', 5000],
  SF: ['Supported Scaffold', 'Facade', 9000],
  FN: ['Construction Fence', 'Open Space', 1],
  DM: ['Full Demolition', 'Open Space', 140_000],
  EA: ['Earth Work', 'Cellar', 310_000],
  FO: ['Foundation', 'Cellar', 920_000],
} as const;
type WorkCode = keyof typeof WORK;

const EVERYDAY: WorkCode[] = [
  'GC',
  'GC',
  'GC',
  'PL',
  'PL',
  'MS',
  'BE',
  'SP',
  'SH',
];

let serial = 1_000_000;

/** A permit's rows: its first issue and each renewal, as [issued, ending] in days ago. */
export function permitRows(
  building: Building,
  code: WorkCode,
  terms: [number, number][],
  cells: PortalRow = {},
): PortalRow[] {
  const {borough} = building.neighbourhood;
  const [work_type, work_on_floor, estimated_job_costs] = WORK[code];
  const filing = `${'MXBQS'[borough.digit - 1]}0${serial++}-I1`;
  return terms.map(([issued, ending], renewal) => ({
    job_filing_number: filing,
    work_permit: `${filing}-${code}`,
    sequence_number: renewal + 1,
    tracking_number: 500_000_000 + serial++,
    filing_reason: renewal
      ? 'Renewal Permit Without Changes'
      : 'Initial Permit',
    permit_status: 'Permit Issued',
    issued_date: stamp(daysAgo(issued)),
    expired_date: stamp(daysAgo(ending), '04:00:00'),
    work_type,
    work_on_floor,
    estimated_job_costs,
    house_no: building.houseNumber,
    street_name: building.street,
    borough: borough.name.toUpperCase(),
    block: building.block,
    lot: building.lot,
    bbl: building.bbl,
    bin: building.bin,
    latitude: building.lat,
    longitude: building.lon,
    ...cells,
  }));
}

/** Terms of this length, end to end, from this many days ago until past today. */
const renewedSince = (days: number, termDays: number): [number, number][] =>
  Array.from({length: Math.ceil(days / termDays)}, (_, index) => [
    days - index * termDays,
    days - (index + 1) * termDays,
  ]);

const buildingSite = (building: Building, days: number): PortalRow[] =>
  (['EA', 'FO', 'FN'] as const).flatMap(code =>
    permitRows(building, code, renewedSince(days, 365)),
  );

function* generate({random, scale}: Generation): Iterable<PortalRow> {
  yield* permitRows(TROUBLED, 'SH', [
    [1290, 925],
    [930, 565],
    [570, 320],
    ...renewedSince(320, 90),
  ]);
  yield* permitRows(TROUBLED, 'SF', renewedSince(410, 365));
  yield* permitRows(TROUBLED, 'BE', renewedSince(4, 365));
  yield* permitRows(TROUBLED, 'GC', renewedSince(150, 365));
  yield* permitRows(TROUBLED, 'PL', [[700, 335]]);
  yield* buildingSite(buildingAt('414 MARLOW STREET'), 21);
  yield* permitRows(
    buildingAt('408 PROSPECT PLACE'),
    'DM',
    renewedSince(1, 180),
  );
  for (const building of BUILDINGS.filter(
    ({condition}) => condition === 'ordinary',
  )) {
    const count = random.floating({min: 0, max: building.floors * 0.5 * scale});
    for (let left = Math.floor(count); left > 0; left--) {
      const issued = random.integer({
        min: 1,
        max: random.pickone([60, 1800, 1800]),
      });
      const signedOff = issued > 200 && random.bool({likelihood: 70});
      yield* permitRows(
        building,
        random.pickone(EVERYDAY),
        [[issued, issued - 365]],
        {
          permit_status: signedOff ? 'Signed-off' : 'Permit Issued',
        },
      );
    }
    if (random.bool({likelihood: 2})) {
      yield* buildingSite(building, random.integer({min: 1, max: 500}));
    }
  }
}

export const permitTable: Table = {
  id: 'rbx6-tga4',
  columns: {
    job_filing_number: 'text',
    work_permit: 'text',
    sequence_number: 'text',
    tracking_number: 'text',
    filing_reason: 'text',
    permit_status: 'text',
    issued_date: 'calendar_date',
    expired_date: 'calendar_date',
    work_type: 'text',
    work_on_floor: 'text',
    estimated_job_costs: 'text',
    job_description: 'text',
    owner_name: 'text',
    house_no: 'text',
    street_name: 'text',
    borough: 'text',
    block: 'text',
    lot: 'text',
    bbl: 'number',
    bin: 'text',
    latitude: 'number',
    longitude: 'number',
  },
  generate,
};
