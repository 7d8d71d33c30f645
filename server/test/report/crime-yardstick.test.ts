import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BUILDINGS, CLEAN} from '../../../stand-in/city/buildings.ts';
import {shiftDay} from '../../../stand-in/city/days.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {addressRow} from '../../../stand-in/tables/addresses.table.ts';
import {boroughTables} from '../../../stand-in/tables/boroughs.table.ts';
import {
  crimeRow,
  LAST_CRIME_DAY,
} from '../../../stand-in/tables/crime.table.ts';
import {startApi} from '../support/api.ts';

const [ADDRESSES, THIS_YEAR, HISTORIC] = [
  'uf93-f8nk',
  '5uac-w243',
  'qgea-i56i',
];
const [quiet, middling, busy, astoria, harlem] = [
  'Bay Ridge',
  'Park Slope',
  'Crown Heights',
  'Astoria',
  'Harlem',
].map(name => BUILDINGS.find(({neighbourhood}) => neighbourhood.name === name));
const crimes = (count, at, daysBack, cells) =>
  Array.from({length: count}, () =>
    crimeRow(at, shiftDay(LAST_CRIME_DAY, -daysBack), cells),
  );
const doors = (count, building) => Array(count).fill(addressRow(building));

const rows = {
  [boroughTables[0].id]: boroughTables[0].generate(),
  [ADDRESSES]: [
    ...[quiet, middling, busy].map(building => addressRow(building)),
    ...doors(1200, CLEAN),
    ...doors(1300, astoria),
  ],
  [THIS_YEAR]: [
    ...crimes(2, middling, 0),
    ...crimes(2, middling, 89, {cmplnt_num: '7'}),
    ...crimes(1, middling, 5, {ky_cd: 233}),
    ...crimes(1, moved(middling, 107, 107), 5),
    ...crimes(1, middling, 90),
    ...crimes(60, busy, 10),
    ...crimes(7, astoria, 10),
  ],
  [HISTORIC]: [...crimes(3, middling, 179), ...crimes(50, busy, 91)],
};
const api = await startApi({rows});

test('the typical address is the borough’s median one, counted as the section counts', async () => {
  const figures = {count: 3, priorCount: 4, trendPct: -25};
  const {count, priorCount, trendPct} = (await api.report('crime', middling))
    .summary;
  assert.deepEqual({count, priorCount, trendPct}, figures);
  assert.deepEqual((await api.report('crime', busy)).typical, {
    ...figures,
    borough: 'BK',
    addresses: 3,
  });
});

test('a large borough is sampled from end to end', async () => {
  const {typical} = await api.report('crime', CLEAN);
  assert.deepEqual([typical.addresses, typical.count], [1000, 7]);
});

test('a bare point gets its borough from the boundaries', async () => {
  const {typical} = await api.report('crime', {lat: busy.lat, lon: busy.lon});
  assert.equal(typical.borough, 'BK');
});

test('a borough with no addresses has no yardstick, not one of zero', async () => {
  assert.equal((await api.report('crime', harlem)).typical, undefined);
});

test('without the address index the section is whole but for its yardstick', async () => {
  const failing = await startApi({rows, faults: {[ADDRESSES]: {status: 404}}});
  const {summary, typical, sources} = await failing.report('crime', busy);
  assert.deepEqual(
    [summary.count, typical, sources.map(({status}) => status)],
    [60, undefined, ['ok', 'ok']],
  );
});
