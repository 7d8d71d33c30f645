import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {OUTSIDE_CITY_MESSAGE} from '@city/contract';
import {
  BUILDINGS,
  CLEAN,
  EXAMPLE_ADDRESSES,
  TROUBLED,
} from '../../../stand-in/city/buildings.ts';
import {runServer} from '../../../stand-in/run-server.ts';
import {
  addressDirectory,
  addressRow,
  addressTable,
  ONLY_IN_DIRECTORY,
} from '../../../stand-in/tables/addresses.table.ts';
import {
  footprintRow,
  footprintTable,
} from '../../../stand-in/tables/footprints.table.ts';
import {startApi} from '../support/api.ts';
import {point} from './tiny-city.ts';

const GARAGE = {...TROUBLED, bin: '3999999', lat: TROUBLED.lat - 0.00005};
const RANGE = point('BK', '11216', '10', 'HERON AVE', {
  house_number_range: '18',
});
const rows = {
  [addressTable.id]: [addressRow(GARAGE), ...addressTable.generate(), RANGE],
  [footprintTable.id]: [
    footprintRow(GARAGE, {feature_code: 5110}),
    ...footprintTable.generate(),
  ],
};
const MARLOW = {
  label: '407 Marlow Street, Brooklyn, NY 11216',
  lat: TROUBLED.lat,
  lon: TROUBLED.lon,
  borough: 'BK',
  bbl: TROUBLED.bbl,
  bin: TROUBLED.bin,
};

const indexed = await startApi({rows});

// The download's first request is left hanging, so this server never gets an index.
const live = await startApi({
  rows,
  ready: false,
  faults: {[addressTable.id]: {hang: true}},
});
const isDownload = ({id, url}) =>
  id === addressTable.id && url.search.includes('count');
while (!live.portal.requests.some(isDownload)) {
  await live.get('/health');
}
live.portal.faults[addressTable.id] = undefined;

for (const [name, api] of Object.entries({indexed, live})) {
  const find = async q => (await api.get('/geocode', {q})).body;

  test(`${name}: an address gives its building and lot, and not its garage`, async () => {
    assert.deepEqual(await find('407 marlow st'), [MARLOW]);
  });

  test(`${name}: every example address is found`, async () => {
    for (const text of EXAMPLE_ADDRESSES) {
      assert.ok((await find(text))[0].label.startsWith(text), text);
    }
  });

  test(`${name}: a condominium gives its billing lot`, async () => {
    const {houseNumber, street, neighbourhood, bbl} = BUILDINGS.find(
      building => building.bbl !== building.baseBbl,
    );
    assert.equal(
      (await find(`${houseNumber} ${street} ${neighbourhood.zip}`))[0].bbl,
      bbl,
    );
  });

  test(`${name}: a number is found without its hyphen, or inside a range`, async () => {
    assert.equal((await find('4107 Larkspur Ln'))[0].bin, CLEAN.bin);
    const [{label, bin}] = await find('14 Heron Ave');
    assert.deepEqual(
      [label, bin],
      ['14 Heron Avenue, Brooklyn, NY 11216', RANGE.bin],
    );
  });

  test(`${name}: an empty list says why`, async () => {
    for (const [q, ...expected] of [
      ['407 Marlow Street, Hoboken, NJ', 'outside-city', null],
      ['409 Marlow Street', 'not-found', null],
      ['Marlow Street', 'not-found', 'house-number'],
    ]) {
      const {body, headers} = await api.get('/geocode', {q});
      assert.deepEqual(
        [body, headers.get('x-no-match'), headers.get('x-missing-part')],
        [[], ...expected],
      );
    }
  });

  test(`${name}: a point gives the nearest address, or the reason for none`, async () => {
    const reverse = (lat, lon) => api.get('/geocode/reverse', {lat, lon});
    assert.deepEqual((await reverse(GARAGE.lat, GARAGE.lon)).body, MARLOW);
    const park = await reverse(40.6602, -73.969);
    assert.deepEqual([park.status, park.body.code], [404, 'no-address-nearby']);
    const boston = await reverse(42.36, -71.06);
    assert.deepEqual(
      [boston.status, boston.body.message],
      [422, OUTSIDE_CITY_MESSAGE],
    );
    assert.equal((await reverse('north', -74)).status, 400);
  });
}

test('the directory supplies an address that has no point', async () => {
  for (const {houseNumber, street, bin, bbl, lat} of ONLY_IN_DIRECTORY) {
    const [found] = (
      await indexed.get('/geocode', {q: `${houseNumber} ${street}`})
    ).body;
    assert.deepEqual([found.bin, found.bbl], [bin, bbl]);
    assert.ok(Math.abs(found.lat - lat) < 1e-5);
  }
});

test('text that is missing or too long is refused with the reason', async () => {
  assert.equal((await indexed.get('/geocode')).status, 400);
  const {status, body} = await indexed.get('/geocode', {q: 'x'.repeat(201)});
  assert.deepEqual(
    [status, body.message],
    [400, 'q must be at most 200 characters'],
  );
});

test('a failed directory download costs only the gaps', async () => {
  const api = await startApi({
    rows,
    faults: {[addressDirectory.id]: {body: 'not a zip'}},
  });
  api.portal.faults['*'] = {status: 500};
  assert.deepEqual((await api.get('/geocode', {q: '407 Marlow St'})).body, [
    MARLOW,
  ]);
  assert.deepEqual(
    (await api.get('/geocode', {q: '413 Garfield Pl'})).body,
    [],
  );
});

test('with no addresses to search, the answer is an error and not an empty list', async () => {
  const api = await startApi();
  assert.equal((await api.get('/geocode', {q: '407 Marlow St'})).status, 502);
  api.portal.faults[addressTable.id] = {status: 500};
  assert.equal((await api.get('/geocode', {q: '408 Amboy Rd'})).status, 502);
});

test('the index survives a restart while the city is down', async t => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'addresses-'));
  const first = await runServer(indexed.portalUrl, {DATA_DIR});
  await first.ready().finally(() => first.stop());
  indexed.portal.faults['*'] = {status: 500};
  const second = await runServer(indexed.portalUrl, {DATA_DIR});
  t.after(async () => {
    await second.stop();
    rmSync(DATA_DIR, {recursive: true});
  });
  const response = await fetch(`${second.url}/geocode?q=407+Marlow+St`);
  assert.deepEqual(await response.json(), [MARLOW]);
});
