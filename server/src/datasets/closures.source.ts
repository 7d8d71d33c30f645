import {LIFETIME_SEC} from '@city/contract';
import {
  code,
  geometry,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atShape} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  /** The codes of the "on", "from" and "to" streets, which name one block or intersection. */
  oft: required(code),
  onstreetname: text,
  fromstreetname: text,
  work_start_date: required(timestamp),
  work_end_date: required(timestamp),
  purpose: text,
  the_geom: geometry,
});

const closures = {
  publisher: 'Department of Transportation',
  cadence: 'Weekly',
  date: column.work_start_date,
  position: atShape(column.the_geom),
  // It holds only current permits, so it shrinks when the paving season ends.
  copy: {checkEverySec: LIFETIME_SEC.section, mayShrink: true},
};

export const blockClosures = defineDataset({
  ...closures,
  id: 'i6b5-j7bu',
  name: 'Street closures',
  use: 'Blocks that may be closed for construction',
  busy: true,
  columns: {...column, ...columns({tostreetname: text})},
});

export const intersectionClosures = defineDataset({
  ...closures,
  id: '478a-yykk',
  name: 'Intersection closures',
  use: 'Intersections that may be closed for construction',
  columns: column,
});

export const CLOSURE_DATASETS: (typeof intersectionClosures)[] = [
  blockClosures,
  intersectionClosures,
];
