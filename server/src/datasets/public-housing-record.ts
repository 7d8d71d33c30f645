import type {CityRecord} from '@city/contract';
import {recordDate} from '../common/calendar.ts';
import {rowUrl, type Row} from '../sources/dataset.ts';
import {pointOf} from '../sources/position.ts';
import {orderTitle} from './housing-orders.ts';
import {publicHousingViolations} from './public-housing.source.ts';

export function publicHousingRecord(
  row: Row<typeof publicHousingViolations>,
): CityRecord {
  const {id, columns, position} = publicHousingViolations;
  return {
    id: `public-housing-violation-${row.viol_seq_no}`,
    datasetId: id,
    kind: 'violations',
    title: orderTitle(row.viol_desc),
    detail: 'Public housing',
    date: recordDate(row.insp_dt),
    ...pointOf(position, row),
    sourceUrl: rowUrl(id, columns.viol_seq_no, row.viol_seq_no),
  };
}
