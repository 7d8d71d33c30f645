import {LIFETIME_SEC} from '@city/contract';
import {code, geometry, required} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  the_geom: required(geometry),
  borocode: required(code),
});

const outline = {
  publisher: 'Department of City Planning',
  cadence: 'Quarterly',
  position: atShape(column.the_geom),
  copy: {checkEverySec: LIFETIME_SEC.civic},
};

export const boroughs = defineDataset({
  ...outline,
  id: 'gthc-hcne',
  name: 'Borough boundaries',
  use: 'Deciding whether a point is in the city',
  columns: column,
});

export const boroughsWithWater = defineDataset({
  ...outline,
  id: 'wh2p-dxnf',
  name: 'Borough boundaries with water',
  use: 'Accepting piers and other points off the shore',
  columns: {the_geom: column.the_geom},
});
