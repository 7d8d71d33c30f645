import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMonths, parseISO, startOfMonth} from 'date-fns';
import {asDay, shiftDay, stamp, today} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {crimeRow} from '../../../stand-in/tables/crime.table.ts';
import {visitRow} from '../../../stand-in/tables/rodents.table.ts';
import {requestRow} from '../../../stand-in/tables/service-requests.table.ts';
import {startApi} from '../support/api.ts';

const [THIS_YEAR, HISTORIC, REQUESTS, RODENTS] = [
  '5uac-w243',
  'qgea-i56i',
  'erm2-nwe9',
  'p937-wjvj',
];
const [here, elsewhere] = NEIGHBOURHOODS.map(({centre}) => centre);
/** Months are numbered from 0, the oldest of the twelve. */
const first = month =>
  asDay(addMonths(startOfMonth(parseISO(today())), month - 12));
const last = month => shiftDay(first(month + 1), -1);
const repeated = visitRow(here, first(2), {result: 'Failed for Rat Activity'});

const rows = {
  [HISTORIC]: [last(-1), first(0), last(2)].map(day => crimeRow(here, day)),
  [THIS_YEAR]: [
    crimeRow(here, first(3)),
    crimeRow(here, first(3), {ky_cd: 104}),
    crimeRow(elsewhere, last(8)),
  ],
  [REQUESTS]: [
    requestRow(here, last(0), {created_date: stamp(last(0), '23:59:00')}),
    requestRow(here, first(1), {created_date: stamp(first(1))}),
    requestRow(here, first(1)),
    requestRow(moved(here, 149, 0), first(1), {complaint_type: 'Sewer'}),
    requestRow(moved(here, 107, 107), first(1)),
    requestRow(here, last(11), {created_date: stamp(last(11), '01:50:00')}),
  ],
  [RODENTS]: [
    repeated,
    repeated,
    visitRow(here, first(2)),
    visitRow(here, last(11)),
  ],
};

const line = ({series}, kind, field = 'count') =>
  series
    .find(one => one.kind === kind)
    .months.map(
      month => month[field] ?? {failed: '!', unpublished: '-'}[month.gap],
    )
    .join('');

test('months are counted as each section counts, and one not wholly published is a gap', async () => {
  const trends = await (await startApi({rows})).report('trends', here);
  assert.equal(line(trends, 'crime'), '101100000---');
  assert.equal(line(trends, 'complaints311'), '13000000000-');
  assert.equal(line(trends, 'complaints311', 'noise'), '12000000000-');
  assert.equal(line(trends, 'rodents'), '002000000001');
  assert.equal(line(trends, 'rodents', 'failedForRats'), '001000000000');
  assert.equal(trends.summary.count, 10);
});

test('a failed source and an empty one leave different gaps', async () => {
  const api = await startApi({
    rows: {...rows, [RODENTS]: []},
    faults: {[HISTORIC]: {status: 500}, [REQUESTS]: {status: 500}},
  });
  const trends = await api.report('trends', here);
  assert.equal(line(trends, 'crime'), '!!!100000---');
  assert.equal(line(trends, 'complaints311'), '!'.repeat(12));
  assert.equal(line(trends, 'rodents'), '-'.repeat(12));
});
