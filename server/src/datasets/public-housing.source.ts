import {
  code,
  number,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atLatLon} from '../sources/position.ts';
import {columns, equals, isNull, not, or} from '../sources/soql.ts';

const column = columns({
  viol_seq_no: required(code),
  development_name: text,
  hzrd_clas: text,
  viol_desc: text,
  issued_in_err: text,
  insp_dt: timestamp,
  bin: code,
  bbl: code,
  latitude: number,
  longitude: number,
});

export const publicHousingViolations = defineDataset({
  id: 'im9z-53hg',
  name: 'Public housing violations',
  publisher: 'Department of Housing Preservation and Development',
  use: 'What housing inspectors found wrong in public housing',
  cadence: 'After inspections that a housing court asks for',
  columns: column,
  date: column.insp_dt,
  position: atLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
  only: or(
    isNull(column.issued_in_err),
    not(equals(column.issued_in_err, 'Y')),
  ),
});
