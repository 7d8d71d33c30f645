import {bblSchema} from '@city/contract';
import {code, geometry} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns, equals, or} from '../sources/soql.ts';

const column = columns({
  bin: code,
  base_bbl: code,
  mappluto_bbl: code,
  feature_code: code,
  the_geom: geometry,
});

export const footprints = defineDataset({
  id: '5zhs-2jue',
  name: 'Building footprints',
  publisher: 'Office of Technology and Innovation',
  use: 'Which buildings stand on which lots',
  cadence: 'Weekly',
  columns: column,
  position: atShape(column.the_geom),
  building: {
    bin: column.bin,
    onLot: (bbl: string) =>
      or(equals(column.base_bbl, bbl), equals(column.mappluto_bbl, bbl)),
  },
});

/** A building's lots. A condominium's billing lot comes before the ground that it stands on. */
export const lotsUnder = (row: {
  mappluto_bbl?: string;
  base_bbl?: string;
}): string[] =>
  [row.mappluto_bbl, row.base_bbl].flatMap(
    lot => bblSchema.safeParse(lot).data ?? [],
  );
