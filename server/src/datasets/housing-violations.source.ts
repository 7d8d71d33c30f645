import type {ViolationRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetAddress} from '../common/street-address.ts';
import {sentenceCase, squeeze} from '../common/text.ts';
import {
  code,
  numberAsText,
  required,
  text,
  timestamp,
} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {onNumberedLot} from '../sources/lot-columns.ts';
import {atWrittenLatLon, pointOf} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';
import {housingRating, orderTitle, withoutContact} from './housing-orders.ts';
import {topicOf} from './violation-topics.ts';

const column = columns({
  violationid: required(code),
  buildingid: code,
  bin: code,
  boroid: code,
  block: code,
  lot: code,
  housenumber: text,
  streetname: text,
  apartment: text,
  class: text,
  novdescription: text,
  rentimpairing: text,
  violationstatus: text,
  currentstatus: text,
  currentstatusdate: timestamp,
  inspectiondate: timestamp,
  latitude: numberAsText,
  longitude: numberAsText,
});

export const housingViolations = defineDataset({
  id: 'wvxf-dwi5',
  name: 'Housing code violations',
  publisher: 'Department of Housing Preservation and Development',
  use: 'What housing inspectors found wrong in a building',
  cadence: 'Daily',
  columns: column,
  date: column.inspectiondate,
  busy: true,
  position: atWrittenLatLon(column.latitude, column.longitude),
  building: {
    bin: column.bin,
    // Some rows lack the `bbl` column, but none lacks its three parts.
    onLot: onNumberedLot(column.boroid, column.block, column.lot),
  },
});

const STATUSES = new Map<string | undefined, ViolationRecord['status']>([
  ['Open', 'open'],
  ['Close', 'closed'],
]);

// prettier-ignore
const PROGRESS: [RegExp, string][] = [
  [/NOV SENT|NOTICE OF ISSUANCE/, 'Notice sent'],
  [/NO ACCESS/, 'The inspector could not get in to check the repair'],
  [/NOT COMPLIED/, 'Checked again and not fixed'],
  [/(INVALID|FALSE) CERTIFICATION/, 'The city rejected the owner’s claim that it is fixed'],
  [/NOV CERTIFIED/, 'The owner says it is fixed; the city has not confirmed it'],
  [/WILL BE REINSPECTED/, 'To be inspected again'],
];

const progressOf = (step: string): string =>
  PROGRESS.find(([pattern]) => pattern.test(step))?.[1] ?? sentenceCase(step);

export function housingViolationRecord(
  row: Row<typeof housingViolations>,
): ViolationRecord {
  const {id, position} = housingViolations;
  const title = orderTitle(row.novdescription);
  const status = STATUSES.get(row.violationstatus);
  return {
    id: `housing-violation-${row.violationid}`,
    datasetId: id,
    kind: 'violations',
    issuer: 'housing',
    reference: row.violationid,
    title,
    topic: topicOf(title),
    detail: row.apartment && `Apartment ${squeeze(row.apartment)}`,
    wording: row.novdescription && withoutContact(row.novdescription),
    ...housingRating(row.class),
    rentImpairing: row.rentimpairing === 'Y' || undefined,
    status,
    progress: row.currentstatus && progressOf(row.currentstatus),
    date: recordDate(row.inspectiondate),
    closedAt:
      status === 'closed' ? recordDate(row.currentstatusdate) : undefined,
    address: streetAddress(row.housenumber, row.streetname),
    ...pointOf(position, row),
    sourceUrl: row.buildingid
      ? `https://hpdonline.nyc.gov/hpdonline/building/${encodeURIComponent(row.buildingid)}/violations`
      : rowUrl(id, column.violationid, row.violationid),
  };
}
