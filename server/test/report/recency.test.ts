import assert from 'node:assert/strict';
import {readdirSync, utimesSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {CLEAN, TROUBLED} from '../../../stand-in/city/buildings.ts';
import {daysAgo, shiftDay} from '../../../stand-in/city/days.ts';
import {runServer} from '../../../stand-in/run-server.ts';
import {serveSampleCity} from '../../../stand-in/serve.ts';
import {blockClosureRow} from '../../../stand-in/tables/closures.table.ts';
import {crimeRow} from '../../../stand-in/tables/crime.table.ts';
import {housingComplaintRow} from '../../../stand-in/tables/housing-complaints.table.ts';
import {housingViolationRow} from '../../../stand-in/tables/housing-violations.table.ts';
import {olderPermitRow} from '../../../stand-in/tables/older-permits.table.ts';
import {summonsRow} from '../../../stand-in/tables/summonses.table.ts';
import {withoutCopy} from '../support/api.ts';
import {scratchFolder} from '../support/scratch.ts';

const [HOUSING, COMPLAINTS, SUMMONSES] = [
  'wvxf-dwi5',
  'ygpa-z7cr',
  '6bgk-3dad',
];
const DATA_DIR = scratchFolder();

const city = await serveSampleCity({
  empty: true,
  rows: {
    [COMPLAINTS]: [housingComplaintRow(CLEAN, daysAgo(3))],
    [SUMMONSES]: [summonsRow(CLEAN, daysAgo(125))],
    'i6b5-j7bu': [blockClosureRow(TROUBLED.curb, [125, 100])],
    'ipu4-2q9a': [olderPermitRow(TROUBLED, [10, -10])],
  },
});
let server;
async function start() {
  server = await runServer(city.url, {DATA_DIR});
  await server.ready();
}
after(() => server.stop().finally(city.stop));
await start();

/** As if an hour had passed for these datasets. */
async function restartAndCheck(...ids) {
  await server.stop();
  for (const id of ids) {
    const copy = join(
      DATA_DIR,
      readdirSync(DATA_DIR)[0],
      `copies/${id}.sqlite`,
    );
    utimesSync(copy, new Date(), new Date(Date.now() - 3600_000));
  }
  await start();
}

async function report(kind) {
  const {lat, lon, bbl, bin} = TROUBLED;
  const query = new URLSearchParams({lat, lon, bbl, bin});
  return (await fetch(`${server.url}/report/${kind}?${query}`)).json();
}

test('a busy dataset with nothing new for months is marked as frozen', async () => {
  const {sources} = await report('violations');
  assert.deepEqual(
    sources.filter(({frozen}) => frozen).map(({datasetId}) => datasetId),
    [SUMMONSES],
  );
});

test('an empty or frozen dataset does not rule out a shed or a closure', async () => {
  const {summary, unpublished, sheds} = await report('permits');
  assert.deepEqual(
    [summary.count, unpublished, sheds, summary.closures.coverage],
    [1, ['Building permits'], undefined, 'unpublished'],
  );
});

test('a cached reply does not stand for what the city has published since', async () => {
  await report('violations');
  city.portal.dataset(HOUSING).add([housingViolationRow(TROUBLED, daysAgo(9))]);
  city.portal
    .dataset(COMPLAINTS)
    .add([housingComplaintRow(TROUBLED, daysAgo(1))]);
  await restartAndCheck(HOUSING, COMPLAINTS);
  const {summary, history} = await report('violations');
  assert.deepEqual([summary.count, history.complaints.count], [1, 1]);
});

test('a live dataset that has lost its rows counts as failed until it is whole', async () => {
  const housing = city.portal.dataset(HOUSING);
  const [here, elsewhere] = [TROUBLED, CLEAN].map(building =>
    housingViolationRow(building, daysAgo(9)),
  );
  const outcomes = [];
  for (const rows of [[here, elsewhere], [elsewhere], [here, elsewhere]]) {
    housing.replace(rows);
    await restartAndCheck(HOUSING);
    const {summary, sources} = await report('violations');
    outcomes.push([sources[0].status, summary.count]);
  }
  assert.deepEqual(outcomes, [
    ['ok', 1],
    ['error', 0],
    ['ok', 1],
  ]);
});

test('without a copy, crime is asked for only through the last day published', async () => {
  const [id, last] = ['5uac-w243', daysAgo(100)];
  const api = await withoutCopy(id, [crimeRow(TROUBLED, last)]);
  await api.report('trends', TROUBLED);
  const where = api.portal.requests
    .filter(request => request.id === id)
    .map(({url}) => url.searchParams.get('$where'))
    .find(clause => clause?.includes('latitude'));
  assert.ok(where.includes(`rpt_dt < '${shiftDay(last, 1)}`), where);
});
