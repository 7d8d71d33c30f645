import type {Building} from '../city/buildings.ts';
import {daysAgo, stamp} from '../city/days.ts';
import {RENTALS} from '../city/upkeep.ts';
import type {PortalRow, Table} from '../portal/table.ts';

/** A registration runs to the first of September. */
const RENEWED_IN = Number(daysAgo(244).slice(0, 4));

export const registrationRow = (
  building: Building,
  cells: PortalRow = {},
): PortalRow => ({
  registrationid: building.bin,
  bin: building.bin,
  block: building.block,
  lot: Number(building.bbl.slice(6)),
  lastregistrationdate: stamp(`${RENEWED_IN}-08-14`),
  registrationenddate: stamp(`${RENEWED_IN + 1}-09-01`),
  ...cells,
});

export const registeredCompanyRow = (
  building: Building,
  cells: PortalRow = {},
): PortalRow => ({
  registrationid: building.bin,
  type: 'CorporateOwner',
  corporationname: `SAMPLE OWNER ${building.block}-${building.lot} LLC`,
  ...cells,
});

export const registrationTables: Table[] = [
  {
    id: 'tesw-yqqr',
    columns: {
      registrationid: 'number',
      bin: 'number',
      block: 'number',
      lot: 'number',
      lastregistrationdate: 'calendar_date',
      registrationenddate: 'calendar_date',
    },
    generate: () => RENTALS.map(building => registrationRow(building)),
  },
  {
    id: 'feu5-w2e2',
    columns: {registrationid: 'number', type: 'text', corporationname: 'text'},
    generate: () =>
      RENTALS.flatMap(building => [
        registeredCompanyRow(building),
        registeredCompanyRow(building, {
          type: 'Agent',
          corporationname: `SAMPLE MANAGEMENT ${building.neighbourhood.index + 1} INC`,
        }),
      ]),
  },
];
