import {TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {befallen, issuedAt, whereItStands} from '../city/upkeep.ts';
import type {PortalRow, Table} from '../portal/table.ts';

let serial = 2_600_000;

export const buildingViolationRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  isn_dob_bis_viol: ++serial,
  number: `VE${serial}`,
  ...issuedAt(building, day, 5),
  house_number: building.houseNumber,
  street: building.street,
  violation_category: 'V-DOB VIOLATION - ACTIVE',
  violation_type_code: 'E',
  violation_type: 'E-ELEVATOR          ELEVATORREQUIRED',
  ...cells,
});

export const safetyViolationRow = (
  building: Building,
  day: string,
  cells: PortalRow = {},
): PortalRow => ({
  violation_number: `VIO-FTF-${++serial}`,
  ...whereItStands(building),
  house_number: building.houseNumber,
  street: building.street,
  violation_status: 'Active',
  violation_type: 'LBLVIO',
  device_type: 'Boiler',
  violation_issue_date: stamp(day),
  ...cells,
});

export const buildingViolationTable: Table = {
  id: '3h2n-5cm9',
  columns: {
    isn_dob_bis_viol: 'text',
    number: 'text',
    bin: 'text',
    boro: 'text',
    block: 'text',
    lot: 'text',
    house_number: 'text',
    street: 'text',
    violation_category: 'text',
    violation_type_code: 'text',
    violation_type: 'text',
    description: 'text',
    issue_date: 'text',
    disposition_date: 'text',
  },
  generate: generation =>
    [
      buildingViolationRow(TROUBLED, daysAgo(4)),
      buildingViolationRow(TROUBLED, daysAgo(3300), {
        violation_type_code: 'C',
        violation_type: 'C-CONSTRUCTION          OTHER   OPTIONAL',
        description: 'CRACKED LINTEL OVER CELLAR DOOR',
      }),
      ...befallen(0.04, generation).map(building => {
        const age = generation.random.integer({min: 200, max: 7000});
        return buildingViolationRow(building, daysAgo(age), {
          violation_category: 'V*-DOB VIOLATION - Resolved',
          violation_type_code: 'P',
          violation_type: 'P-PLUMBING          NONE',
          disposition_date: daysAgo(age - 150).replaceAll('-', ''),
        });
      }),
    ].map((row, index) => ({...row, isn_dob_bis_viol: 2_000_000 + index})),
};

export const safetyViolationTable: Table = {
  id: '855j-jady',
  columns: {
    violation_number: 'text',
    bin: 'text',
    bbl: 'number',
    house_number: 'text',
    street: 'text',
    violation_status: 'text',
    violation_type: 'text',
    violation_remarks: 'text',
    device_type: 'text',
    violation_issue_date: 'calendar_date',
    latitude: 'number',
    longitude: 'number',
  },
  generate: generation =>
    [TROUBLED, TROUBLED, ...befallen(0.02, generation)].map(
      (building, index) => {
        const age = generation.random.integer({min: 2, max: 1500});
        return safetyViolationRow(building, daysAgo(age), {
          violation_number: `VIO-FTF-${100_000 + index}`,
          violation_status:
            age < 400 || building === TROUBLED ? 'Active' : 'Dismissed',
        });
      },
    ),
};
