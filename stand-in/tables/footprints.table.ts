import {BUILDINGS, type Building} from '../city/buildings.ts';
import {rectangle} from '../city/shapes.ts';
import type {PortalRow, Table} from '../portal/table.ts';

export const footprintRow = (
  building: Building,
  cells: PortalRow = {},
): PortalRow => ({
  the_geom: rectangle(building, 14, 14),
  bin: building.bin,
  base_bbl: building.baseBbl,
  mappluto_bbl: building.bbl,
  feature_code: 2100,
  construction_year: building.yearBuilt,
  ...cells,
});

export const footprintTable: Table = {
  id: '5zhs-2jue',
  columns: {
    the_geom: 'multipolygon',
    bin: 'number',
    base_bbl: 'text',
    mappluto_bbl: 'text',
    feature_code: 'number',
    construction_year: 'number',
  },
  generate: () => BUILDINGS.map(building => footprintRow(building)),
};
