import {BOROUGH_NAMES, boroughOfDigit} from '@city/contract';
import {
  code,
  mixedDay,
  number,
  numberAsText,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {atLatLon, atWrittenLatLon} from '../sources/position.ts';
import {
  and,
  columns,
  equals,
  oneOf,
  or,
  type Condition,
} from '../sources/soql.ts';

const lotColumn = columns({bbl: code, borough: text, block: code, lot: code});

/** Some rows lack `bbl`, and the two systems pad and capitalize its parts differently. */
function onLot(bbl: string): Condition {
  const borough = boroughOfDigit(bbl.charAt(0));
  const name = borough ? BOROUGH_NAMES[borough] : '';
  const spellings = (digits: string): string[] => [
    String(Number(digits)),
    digits.padStart(5, '0'),
  ];
  return or(
    equals(lotColumn.bbl, bbl),
    and(
      oneOf(lotColumn.borough, [name, name.toUpperCase()]),
      oneOf(lotColumn.block, spellings(bbl.slice(1, 6))),
      oneOf(lotColumn.lot, spellings(bbl.slice(6))),
    ),
  );
}

// `job_description` is left out with the owner and applicant columns: it can name people.
const now = columns({
  work_permit: text,
  sequence_number: numberAsText,
  tracking_number: code,
  work_type: text,
  work_on_floor: text,
  permit_status: text,
  issued_date: timestamp,
  expired_date: timestamp,
  estimated_job_costs: numberAsText,
  bin: code,
  house_no: text,
  street_name: text,
  latitude: number,
  longitude: number,
});

export const permitsNow = defineDataset({
  id: 'rbx6-tga4',
  name: 'Building permits',
  publisher: 'Department of Buildings',
  use: 'A building’s permits and sidewalk sheds, and major work nearby',
  cadence: 'Daily',
  columns: {...now, ...lotColumn},
  date: now.issued_date,
  busy: true,
  position: atLatLon(now.latitude, now.longitude),
  building: {bin: now.bin, onLot},
});

const older = columns({
  permit_si_no: code,
  job__: code,
  job_doc___: code,
  job_type: text,
  permit_type: text,
  permit_subtype: text,
  permit_sequence__: numberAsText,
  permit_status: text,
  issuance_date: mixedDay,
  expiration_date: mixedDay,
  bin__: code,
  house__: text,
  street_name: text,
  gis_latitude: numberAsText,
  gis_longitude: numberAsText,
});

/** It has no `date`: its dates are text in two formats, which the portal takes a minute to compare. */
export const permitsOlder = defineDataset({
  id: 'ipu4-2q9a',
  name: 'Older building permits',
  publisher: 'Department of Buildings',
  use: 'Permits for jobs that were filed in the department’s earlier system',
  cadence: 'Daily',
  columns: {...older, ...lotColumn},
  position: atWrittenLatLon(older.gis_latitude, older.gis_longitude),
  building: {bin: older.bin__, onLot},
});
