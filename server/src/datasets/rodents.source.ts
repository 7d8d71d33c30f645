import type {VisitRecord, VisitResult} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {streetAddress} from '../common/street-address.ts';
import {code, number, text, timestamp} from '../sources/column-types.ts';
import {defineDataset, rowUrl, type Row} from '../sources/dataset.ts';
import {byBinOrBbl} from '../sources/lot-columns.ts';
import {atLatLon, pointOf} from '../sources/position.ts';
import {columns} from '../sources/soql.ts';

const column = columns({
  job_id: code,
  inspection_date: timestamp,
  inspection_type: text,
  result: text,
  house_number: text,
  street_name: text,
  bin: code,
  bbl: code,
  latitude: number,
  longitude: number,
});

export const rodentVisits = defineDataset({
  id: 'p937-wjvj',
  name: 'Rodent inspections',
  publisher: 'Health Department',
  use: 'Rat inspections and treatments at a building and near it',
  cadence: 'Daily',
  columns: column,
  date: column.inspection_date,
  busy: true,
  position: atLatLon(column.latitude, column.longitude),
  building: byBinOrBbl(column),
});

/** The first match decides. Older rows are cut short: "Failed for Rat Act". */
const RESULTS: [wording: RegExp, result: VisitResult, title: string][] = [
  [/rat act/i, 'rats', 'Signs of rats found'],
  [/^failed for other/i, 'otherFailure', 'Garbage, clutter or mice found'],
  [/^passed/i, 'passed', 'No signs of rats found'],
  [/^bait/i, 'treatment', 'Rat bait put down'],
  [/^monitoring/i, 'treatment', 'Rat monitoring visit'],
  [/^stoppage/i, 'treatment', 'Rat holes sealed'],
  [/^clean ?up/i, 'treatment', 'Property cleaned up'],
];

export function visitRecord(row: Row<typeof rodentVisits>): VisitRecord {
  const {job_id, inspection_date, inspection_type, street_name} = row;
  const [, result = 'unknown', title = 'Rodent visit'] =
    RESULTS.find(([wording]) => wording.test(row.result ?? '')) ?? [];
  const occasion = inspection_type === 'Compliance' ? 'Follow-up' : undefined;
  // Rows have no key, and a job covers every visit of a case.
  const job = job_id ?? [row.bbl, row.latitude, row.longitude].join();
  return {
    id: ['rodents', job, inspection_date, inspection_type].join('-'),
    datasetId: rodentVisits.id,
    kind: 'rodents',
    title,
    detail: result === 'unknown' ? row.result : occasion,
    result,
    date: recordDate(inspection_date),
    address: streetAddress(row.house_number, street_name),
    ...pointOf(rodentVisits.position, row),
    sourceUrl: job_id
      ? rowUrl(rodentVisits.id, column.job_id, job_id)
      : rodentVisits.url,
  };
}
