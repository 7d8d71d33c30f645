import {code, numberAsText, text, timestamp} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atWrittenLatLon} from '../sources/position.ts';
import {columns, startsWith} from '../sources/soql.ts';

// The apartment and the court's case number lead to a tenant, so neither is read.
const column = columns({
  docket_number: code,
  residential_commercial_ind: text,
  executed_date: timestamp,
  bin: code,
  bbl: code,
  latitude: numberAsText,
  longitude: numberAsText,
});

export const evictions = defineDataset({
  id: '6z8x-wfk4',
  name: 'Evictions',
  publisher: 'Department of Investigation',
  use: 'Evictions from homes that marshals carried out since 2017',
  cadence: 'Daily',
  columns: column,
  date: column.executed_date,
  position: atWrittenLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
  only: startsWith(column.residential_commercial_ind, 'R'),
});
