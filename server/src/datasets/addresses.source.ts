import type {SourceInfo} from '@city/contract';
import {OPEN_DATA} from '../sources/city-client.ts';
import {code, geometry, text} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  the_geom: geometry,
  bin: code,
  boroughcode: code,
  zipcode: code,
  house_number: text,
  house_number_suffix: text,
  house_number_range: text,
  house_number_range_suffix: text,
  full_street_name: text,
});

export const addressPoints = defineDataset({
  id: 'uf93-f8nk',
  name: 'Address points',
  publisher: 'Office of Technology and Innovation',
  use: 'Finding an address and its building',
  cadence: 'Weekly',
  columns: column,
  position: atShape(column.the_geom),
});

export const addressDirectory: SourceInfo & {download: string} = {
  id: 'bc8t-ecyu',
  name: 'Property Address Directory',
  publisher: 'Department of City Planning',
  use: 'Valid addresses that have no address point',
  cadence: 'Quarterly',
  url: `${OPEN_DATA}/d/bc8t-ecyu`,
  download: `${OPEN_DATA}/download/bc8t-ecyu/application%2Fzip`,
};
