import {LIFETIME_SEC} from '@city/contract';
import {geometry, required, text} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

/** 2024-25. Each school year's zones get new dataset ids, so change this with them. */
export const ZONE_YEAR = 2024;

const column = columns({
  the_geom: required(geometry),
  dbn: text,
  remarks: text,
});

const zones = {
  publisher: 'Department of Education',
  use: 'The schools that an address is zoned for',
  cadence: 'A new dataset for a school year',
  columns: column,
  position: atShape(column.the_geom),
  copy: {checkEverySec: LIFETIME_SEC.civic},
};

export const elementaryZones = defineDataset({
  ...zones,
  id: 'cmjf-yawu',
  name: 'Elementary school zones',
});

export const middleZones = defineDataset({
  ...zones,
  id: 't26j-jbq7',
  name: 'Middle school zones',
});

export const highZones = defineDataset({
  ...zones,
  id: 'ruu9-egea',
  name: 'High school zones',
});
