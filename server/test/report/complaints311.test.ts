import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay, stamp} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {
  LAST_REQUEST_DAY,
  requestRow,
} from '../../../stand-in/tables/service-requests.table.ts';
import {startApi} from '../support/api.ts';

const REQUESTS = 'erm2-nwe9';
const [edges, circle, wording, noisy, crowded, outage] = NEIGHBOURHOODS.map(
  ({centre}) => centre,
);
const back = days => shiftDay(LAST_REQUEST_DAY, -days);
const times = (count, ...row) =>
  Array.from({length: count}, () => requestRow(...row));

const api = await startApi({
  rows: {
    [REQUESTS]: [
      requestRow(edges, back(-30)),
      ...[
        [0, '23:59:59'],
        [89, '00:00:00'],
        [90, '23:59:59'],
        [179, '00:00:00'],
        [179, '00:00:00'],
        [180, '23:59:59'],
      ].map(([days, time]) =>
        requestRow(edges, back(days), {created_date: stamp(back(days), time)}),
      ),
      ...[5, 100].flatMap(days =>
        [
          [149, 0],
          [151, 0],
          [105, 105],
          [107, 107],
        ].map(step => requestRow(moved(circle, ...step), back(days))),
      ),
      requestRow(wording, back(1), {
        complaint_type: 'PLUMBING',
        descriptor: 'N/A',
        incident_address: '12 WEST    9 STREET',
        street_name: 'WEST    9 STREET',
        status: 'In Progress',
      }),
      requestRow(wording, back(2), {
        complaint_type: 'Plumbing',
        descriptor: 'Sewer Backup (Use Comments) (SA)',
        incident_address: '67 AVENUE',
        street_name: '67 AVENUE',
        status: 'Closed',
      }),
      requestRow(wording, back(3), {
        complaint_type: undefined,
        descriptor: undefined,
        status: 'Unspecified',
      }),
      ...[
        ['Noise - Commercial', '23:59:00'],
        ['Noise - Drone', '23:00:00'],
        ['Noise', '00:10:00'],
        ['Illegal Parking', '23:30:00'],
      ].map(([complaint_type, time]) =>
        requestRow(noisy, back(4), {
          complaint_type,
          created_date: stamp(back(4), time),
        }),
      ),
      ...times(1100, crowded, back(9)),
      ...times(400, crowded, back(80), {complaint_type: 'HEAT/HOT WATER'}),
      ...times(1200, crowded, back(100)),
      requestRow(outage, back(9)),
    ],
  },
});
const report = (...args) => api.report('complaints311', ...args);

test('both windows are whole days, and end at the newest request that is not in the future', async () => {
  const {period, summary} = await report(edges);
  assert.deepEqual(period, {from: back(89), to: LAST_REQUEST_DAY});
  assert.deepEqual(
    [summary.count, summary.priorCount, summary.trendPct],
    [2, 3, -33],
  );
});

test('both windows use the same 150 m circle', async () => {
  const {summary} = await report(circle);
  assert.deepEqual([summary.count, summary.priorCount], [2, 2]);
});

test('requests are in plain words, and types that differ only in case stay apart', async () => {
  const {items, summary} = await report(wording);
  assert.deepEqual(
    items.map(({title, detail, address, status}) => [
      title,
      detail,
      address,
      status,
    ]),
    [
      ['Apartment plumbing', undefined, '12 West 9th Street', 'open'],
      ['Plumbing', 'Sewer backup', '67th Avenue', 'closed'],
      ['Unspecified', undefined, undefined, undefined],
    ],
  );
  assert.equal(summary.byType.length, 3);
});

test('noise of every type is counted by its New York hour', async () => {
  const {noiseByHour} = (await report(noisy)).summary;
  assert.deepEqual(noiseByHour, [1, ...Array(22).fill(0), 2]);
});

test('counts are exact on a busy block, and the list is paged', async () => {
  const {summary, items, total} = await report(crowded, 1400);
  assert.deepEqual(
    [total, items.length, summary.priorCount],
    [1500, 100, 1200],
  );
  assert.deepEqual(summary.byType, [
    {type: 'Noise - Residential', label: 'Noise from neighbors', count: 1100},
    {type: 'HEAT/HOT WATER', label: 'No heat or hot water', count: 400},
  ]);
});

test('an outage is an error, and the next request asks again', async () => {
  api.portal.faults[REQUESTS] = {status: 500};
  assert.equal((await api.get('/report/complaints311', outage)).status, 502);
  api.portal.faults[REQUESTS] = undefined;
  assert.equal((await report(outage)).summary.count, 1);
});
