import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay, stamp} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {
  crimeRow,
  LAST_CRIME_DAY,
} from '../../../stand-in/tables/crime.table.ts';
import {startApi} from '../support/api.ts';

const [THIS_YEAR, HISTORIC] = ['5uac-w243', 'qgea-i56i'];
const [elsewhere, edges, circle, kinds, crowded] = NEIGHBOURHOODS.map(
  ({centre}) => centre,
);
const back = days => shiftDay(LAST_CRIME_DAY, -days);

const rows = {
  [THIS_YEAR]: [
    crimeRow(elsewhere, back(0), {ky_cd: 104}),
    crimeRow(elsewhere, back(120)),
    crimeRow(elsewhere, '2207-05-01'),
    ...[1, 89, 90].map(days => crimeRow(edges, back(days))),
    ...[149, 151].map(metres => crimeRow(moved(circle, metres, 0), back(5))),
    crimeRow(kinds, back(5), {
      ky_cd: 578,
      ofns_desc: 'HARRASSMENT 2',
      law_cat_cd: 'VIOLATION',
      cmplnt_num: '7',
    }),
    crimeRow(kinds, back(5), {
      ky_cd: 578,
      law_cat_cd: 'VIOLATION',
      cmplnt_num: '7',
    }),
    crimeRow(kinds, back(6), {
      cmplnt_fr_dt: stamp('1016-03-02'),
      prem_typ_desc: '(null)',
    }),
    crimeRow(kinds, back(5), {ky_cd: 233}),
    ...Array.from({length: 620}, () => crimeRow(crowded, back(9))),
  ],
  [HISTORIC]: [121, 179, 180].map(days => crimeRow(edges, back(days))),
};
const api = await startApi({rows});

test('both windows end where the data ends, and span the two datasets', async () => {
  const {period, summary} = await api.report('crime', edges);
  assert.deepEqual(period, {from: back(89), to: LAST_CRIME_DAY});
  assert.deepEqual(
    [summary.count, summary.priorCount, summary.trendPct],
    [2, 3, -33],
  );
});

test('the radius is 150 m', async () => {
  assert.deepEqual(
    (await api.report('crime', circle)).items.map(({distanceM}) => distanceM),
    [149],
  );
});

test('a complaint counts once, in plain words, and sex crimes are left out', async () => {
  const {items} = await api.report('crime', kinds);
  assert.deepEqual(
    items.map(({title, level}) => [title, level]),
    [
      ['Harassment', 'violation'],
      ['Petty theft', 'misdemeanor'],
    ],
  );
  assert.deepEqual(
    [items[1].occurredAt, items[1].detail],
    [undefined, undefined],
  );
});

test('the count is exact past 500, and the rest is paged', async () => {
  const pages = [
    await api.report('crime', crowded),
    await api.report('crime', crowded, 500),
  ];
  assert.deepEqual(
    pages.map(({summary, items}) => [summary.count, items.length]),
    [
      [620, 500],
      [620, 120],
    ],
  );
  assert.equal(
    new Set(pages.flatMap(({items}) => items.map(({id}) => id))).size,
    620,
  );
});

test('a failed dataset is never a zero, and is asked again', async () => {
  const failing = await startApi({
    rows,
    faults: {[THIS_YEAR]: {status: 500}, [HISTORIC]: {status: 500}},
  });
  assert.equal((await failing.get('/report/crime', edges)).status, 502);

  failing.portal.faults[THIS_YEAR] = undefined;
  const partial = await failing.report('crime', edges);
  assert.deepEqual(
    [partial.summary.count, partial.summary.priorCount],
    [2, undefined],
  );
  assert.equal(
    partial.sources.find(({datasetId}) => datasetId === HISTORIC).status,
    'error',
  );

  assert.equal(partial.provisional, true);

  failing.portal.faults[HISTORIC] = undefined;
  assert.equal((await failing.report('crime', edges)).summary.priorCount, 3);
});
