import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  readdirSync,
  readFileSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import which from 'which';
import {TROUBLED} from '../../../stand-in/city/buildings.ts';
import {shiftDay} from '../../../stand-in/city/days.ts';
import {runServer} from '../../../stand-in/run-server.ts';
import {serveSampleCity} from '../../../stand-in/serve.ts';
import {
  crimeRow,
  LAST_CRIME_DAY,
} from '../../../stand-in/tables/crime.table.ts';
import {scratchFolder} from '../support/scratch.ts';
import {until} from '../support/until.ts';

const CRIME = '5uac-w243';
const thefts = count => [
  crimeRow(TROUBLED, shiftDay(LAST_CRIME_DAY, -179)),
  ...Array.from({length: count}, () => crimeRow(TROUBLED, LAST_CRIME_DAY)),
];
const counted = count => [{type: 'Petty theft', count}];

/** One city and one data folder, on which the server can be started again and again. */
async function installation(faults) {
  const city = await serveSampleCity({
    empty: true,
    rows: {[CRIME]: thefts(1000)},
    faults,
  });
  const DATA_DIR = scratchFolder();
  let server;
  after(() => server.stop().finally(city.stop));
  const get = async path => (await fetch(server.url + path)).json();
  const file = name => join(DATA_DIR, readdirSync(DATA_DIR)[0] ?? '', name);
  const copy = () => file(`copies/${CRIME}.sqlite`);
  return {
    portal: city.portal,
    file,
    copy,
    start: async () => (server = await runServer(city.url, {DATA_DIR})),
    stop: signal => server.stop(signal),
    crime: (lat = TROUBLED.lat) =>
      get(`/report/crime?lat=${lat}&lon=${TROUBLED.lon}`),
    copyIs: state =>
      until(async () =>
        (await get('/health')).copies.some(
          status => status.name === CRIME && status.state === state,
        ),
      ),
    expireCopy: () =>
      utimesSync(copy(), new Date(), new Date(Date.now() - 7 * 3600_000)),
  };
}

const rewrite = (file, change) =>
  writeFileSync(file, change(readFileSync(file, 'latin1')), 'latin1');

test('a copy that is cut short, or has changed bytes, is loaded again', async () => {
  const app = await installation();
  await app.start();
  for (const damage of [
    bytes => bytes.slice(0, 50_000),
    bytes => bytes.replaceAll('"ky_cd":341', '"ky_cd":105'),
  ]) {
    await app.copyIs('ready');
    await app.stop();
    rewrite(app.copy(), damage);
    await app.start();
    assert.deepEqual((await app.crime()).summary.byType, counted(1000));
  }
  await app.copyIs('ready');
});

test('a truncated dataset does not replace a copy, and a grown one does', async () => {
  const app = await installation();
  await app.start();
  await app.copyIs('ready');
  await app.stop();
  app.expireCopy();
  app.portal.dataset(CRIME).replace(thefts(300));
  await app.start();
  await app.copyIs('stale');
  const {summary, sources} = await app.crime();
  assert.deepEqual([summary.count, sources[0].status], [1000, 'stale']);

  app.portal.dataset(CRIME).replace(thefts(1100));
  await app.copyIs('ready');
  assert.equal((await app.crime()).summary.count, 1100);
});

test('killed in the middle of a load and of cache writes, it comes back right', async () => {
  const app = await installation({[CRIME]: {delayMs: 1500}});
  await app.start();
  await until(() => existsSync(`${app.copy()}.draft`));
  const places = Array.from({length: 8}, (_, step) =>
    (TROUBLED.lat + step / 1e5).toFixed(6),
  );
  await Promise.any(places.map(app.crime));
  await app.stop('SIGKILL');

  app.portal.faults[CRIME] = undefined;
  await app.start();
  for (const lat of places) {
    assert.equal((await app.crime(lat)).summary.count, 1000);
  }
  await app.copyIs('ready');
});

test('a damaged cache is only a miss', async () => {
  const app = await installation({[CRIME]: {delayMs: 500}});
  await app.start();
  await app.crime();
  for (const damage of [
    bytes => bytes.replaceAll('"ky_cd":"341"', '"ky_cd":"105"'),
    () => 'not a database'.repeat(500),
  ]) {
    await app.stop();
    rewrite(app.file('cache.sqlite'), damage);
    await app.start();
    assert.deepEqual((await app.crime()).summary.byType, counted(1000));
  }
});

test(
  'with no room to write it answers live, and loads once there is',
  {skip: !which.sync('prlimit', {nothrow: true}) && 'needs prlimit'},
  async () => {
    const app = await installation({[CRIME]: {delayMs: 300}});
    const {
      process: {pid},
    } = await app.start();
    const limitFiles = size =>
      execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${size}:`]);
    limitFiles(4096);
    await app.copyIs('failed');
    assert.equal((await app.crime()).summary.count, 1000);
    limitFiles('unlimited');
    await app.copyIs('ready');
  },
);
