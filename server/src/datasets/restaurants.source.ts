import {LIFETIME_SEC} from '@city/contract';
import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atLatLon} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  camis: required(code),
  dba: text,
  building: text,
  street: text,
  cuisine_description: text,
  inspection_date: timestamp,
  action: text,
  grade: text,
  score: number,
  violation_code: text,
  critical_flag: text,
  latitude: number,
  longitude: number,
});

/** A row is one violation at one inspection. */
export const restaurantInspections = defineDataset({
  id: '43nn-pn8j',
  name: 'Restaurant inspections',
  publisher: 'Department of Health and Mental Hygiene',
  use: 'Grades, findings and closures of nearby restaurants',
  cadence: 'Most weekdays, about two days behind',
  columns: column,
  date: column.inspection_date,
  busy: true,
  position: atLatLon(column.latitude, column.longitude),
  key: column.camis,
  copy: {checkEverySec: LIFETIME_SEC.section},
});
