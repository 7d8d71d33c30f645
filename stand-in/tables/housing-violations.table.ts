import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {befallen, PUBLIC_HOUSING, whereItStands} from '../city/upkeep.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

// prettier-ignore
const ORDERS: [hazardClass: string, wording: string][] = [
  ['C', '§ 27-2029 ADM CODE PROVIDE AN ADEQUATE SUPPLY OF HEAT FOR THE APARTMENT'],
  ['C', '§ 27-2031 ADM CODE PROVIDE HOT WATER AT ALL HOT WATER FIXTURES'],
  ['C', 'HMC ADM CODE: § 27-2017.4 ABATE THE INFESTATION CONSISTING OF MICE IN THE KITCHEN'],
  ['C', '§ 27-2056.6 ADM CODE - CORRECT THE LEAD-BASED PAINT HAZARD - PRESUMED LEAD PAINT THAT IS PEELING AT WEST WALL'],
  ['B', '§ 27-2018 ADMIN. CODE: ABATE THE NUISANCE CONSISTING OF ROACHES IN THE KITCHEN'],
  ['B', '§ 27-2017.3 HMC: TRACE AND REPAIR THE SOURCE AND ABATE THE VISIBLE MOLD CONDITION... AT CEILING IN THE BATHROOM'],
  ['B', '§ 27-2026, 2027 HMC: PROPERLY REPAIR THE SOURCE AND ABATE THE EVIDENCE OF A WATER LEAK AT NORTH WALL IN THE BATHROOM'],
  ['B', '§ 27-2045 ADM CODE REPAIR OR REPLACE THE SMOKE DETECTOR'],
  ['B', '§ 27-2005 ADM CODE REPAIR THE ROOF SO THAT IT WILL NOT LEAK OVER THE BEDROOM'],
  ['B', '§ 27-2005 ADM CODE PROPERLY REPAIR THE BROKEN OR DEFECTIVE LOCK AT ENTRANCE DOOR'],
  ['A', '§ 27-2013 ADM CODE PAINT WITH LIGHT COLORED PAINT TO THE SATISFACTION OF THIS DEPARTMENT THE CEILING IN THE FOYER'],
  ['A', '§ 27-2005 ADM CODE REPAIR THE BROKEN OR DEFECTIVE PLASTERED SURFACES IN THE PRIVATE HALLWAY'],
  ['A', '§ 27-2005 ADM CODE PROPERLY REPAIR WITH SIMILAR MATERIAL THE BROKEN OR DEFECTIVE FLOOR TILES IN THE KITCHEN'],
];

let serial = 17_000_000;

export const housingViolationRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  violationid: serial++,
  ...whereItStands(building),
  boroid: building.neighbourhood.borough.digit,
  block: building.block,
  lot: Number(building.bbl.slice(6)),
  housenumber: building.houseNumber,
  streetname: building.street,
  class: 'B',
  novdescription: '§ 27-2045 ADM CODE REPAIR OR REPLACE THE SMOKE DETECTOR',
  rentimpairing: 'N',
  violationstatus: 'Open',
  currentstatus: 'NOV SENT OUT',
  inspectiondate: stamp(day),
  currentstatusdate: stamp(day),
  ...cells,
});

export const publicHousingViolationRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  viol_seq_no: serial++,
  ...whereItStands(building),
  development_name: 'MARLOW HOUSES',
  hzrd_clas: 'B',
  viol_desc: '§ 27-2045 ADM CODE REPAIR OR REPLACE THE SMOKE DETECTOR',
  insp_dt: stamp(day),
  issued_in_err: 'N',
  ...cells,
});

function inspections(generation: Generation): PortalRow[] {
  const {random} = generation;
  const cited = [
    ...Array<Building>(130).fill(TROUBLED),
    ...befallen(0.12, generation),
  ];
  return cited.map((building, index) => {
    const age = 1 + Math.floor(random.floating({min: 1, max: 49}) ** 2);
    const [hazardClass, order] = random.pickone(ORDERS);
    const apartment = `${random.integer({min: 1, max: building.floors})}${random.pickone([...'ABCD'])}`;
    const open =
      age < 45 || random.bool({likelihood: building === TROUBLED ? 35 : 12});
    return housingViolationRow(building, daysAgo(age), {
      violationid: 15_000_000 + index,
      class: hazardClass,
      apartment,
      novdescription: `${order} LOCATED AT APT ${apartment}`,
      rentimpairing: order.includes('ROOF') ? 'Y' : 'N',
      ...(open
        ? age > 200 && {currentstatus: 'NOT COMPLIED WITH'}
        : {
            violationstatus: 'Close',
            currentstatus: 'VIOLATION CLOSED',
            currentstatusdate: stamp(daysAgo(age - 40)),
          }),
    });
  });
}

export const housingViolationTable: Table = {
  id: 'wvxf-dwi5',
  columns: {
    violationid: 'number',
    buildingid: 'number',
    bin: 'text',
    bbl: 'text',
    boroid: 'number',
    block: 'number',
    lot: 'number',
    housenumber: 'text',
    streetname: 'text',
    apartment: 'text',
    class: 'text',
    novdescription: 'text',
    rentimpairing: 'text',
    violationstatus: 'text',
    currentstatus: 'text',
    currentstatusdate: 'calendar_date',
    inspectiondate: 'calendar_date',
    latitude: 'text',
    longitude: 'text',
  },
  generate: inspections,
};

export const publicHousingViolationTable: Table = {
  id: 'im9z-53hg',
  columns: {
    viol_seq_no: 'number',
    bin: 'number',
    bbl: 'number',
    development_name: 'text',
    hzrd_clas: 'text',
    viol_desc: 'text',
    insp_dt: 'calendar_date',
    issued_in_err: 'text',
    latitude: 'number',
    longitude: 'number',
  },
  generate: () =>
    ORDERS.slice(1, 8).map(([hzrd_clas, viol_desc], index) =>
      publicHousingViolationRow(PUBLIC_HOUSING, daysAgo(12 + 55 * index), {
        hzrd_clas,
        viol_desc,
      }),
    ),
};
