import {BUILDINGS, type Building} from '../city/buildings.ts';
import type {PortalRow, Table} from '../portal/table.ts';

export const lotRow = (
  building: Building,
  cells: PortalRow = {},
): PortalRow => ({
  bbl: building.bbl,
  yearbuilt: building.yearBuilt,
  numfloors: building.floors,
  numbldgs: 1,
  unitsres: building.homes,
  ownername: `SAMPLE OWNER ${building.block}-${building.lot} LLC`,
  ...cells,
});

export const lotTable: Table = {
  id: '64uk-42ks',
  columns: {
    bbl: 'number',
    yearbuilt: 'number',
    numfloors: 'number',
    numbldgs: 'number',
    unitsres: 'number',
    ownername: 'text',
  },
  generate: () => BUILDINGS.map(building => lotRow(building)),
};
