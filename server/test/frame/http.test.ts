import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TROUBLED} from '../../../stand-in/city/buildings.ts';
import {startApi} from '../support/api.ts';
import {until} from '../support/until.ts';

const api = await startApi({
  settings: {RATE_LIMIT_PER_MIN: '600'},
  ready: false,
});
const {lat, lon} = TROUBLED;

test('a report is the same whether or not the client takes gzip', async () => {
  await api.ready();
  const ask = async accepted => {
    const reply = await fetch(
      `${api.url}/report/schools?lat=${lat}&lon=${lon}`,
      {headers: {'Accept-Encoding': accepted}},
    );
    assert.match(reply.headers.get('content-type'), /^application\/json/);
    return [reply.headers.get('content-encoding'), await reply.json()];
  };
  const [encoding, part] = await ask('br, gzip');
  assert.deepEqual([encoding, part.total], ['gzip', 0]);
  assert.deepEqual(await ask('identity'), [null, part]);
  assert.deepEqual(await ask('gzip;q=0'), [null, part]);
});

test('a bad request is refused with its cause', async () => {
  const refusals = [
    ['/report/crime', {lon}, 400, /lat is required/],
    ['/report/crime', {lat: '', lon}, 400, /lat must be a decimal number/],
    ['/report/crime', {lat, lon, bbl: "1' OR '1"}, 400, /bbl must be/],
    ['/report/crime', {lat, lon, offset: -1}, 400, /offset/],
    ['/report/weather', {lat, lon}, 400, /must be one of/],
    ['/report/crime', {lat: 42.65, lon}, 422, /Only New York City/],
    ['/nothing', {}, 404, /Not Found/],
  ];
  for (const [path, params, status, cause] of refusals) {
    const reply = await api.get(path, params);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, cause);
    assert.ok(reply.body.code);
  }
});

test('a large body is refused', async () => {
  const reply = await fetch(`${api.url}/geocode`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify('x'.repeat(5000)),
  });
  assert.equal(reply.status, 413);
});

test('behind a proxy, each client has a rate limit of its own', async () => {
  const ask = async client => {
    const reply = await fetch(`${api.url}/report/crime`, {
      headers: {'X-Forwarded-For': client},
    });
    return (await reply.json()).code;
  };
  for (let sent = 0; sent < 600; sent++) {
    assert.equal(await ask('192.0.2.1'), 'bad-request');
  }
  assert.equal(await ask('192.0.2.1'), 'too-many-requests');
  assert.equal(await ask('192.0.2.2'), 'bad-request');
});

test('no HTTP cache may keep a reply', async () => {
  assert.equal(
    (await api.get('/report/crime', {lat, lon})).headers.get('cache-control'),
    'no-store',
  );
});

test('OpenAPI describes the routes with the contract', async () => {
  const {paths, components} = (await api.get('/openapi.json')).body;
  assert.ok(
    paths['/report/{section}'].get.parameters.some(({name}) => name === 'bbl'),
  );
  assert.ok(components.schemas.Crime.properties.summary);
});

test('a city that cannot be reached is reported, with the way to the demo', async () => {
  const cutOff = await startApi({faults: {'*': {status: 503}}, ready: false});
  await until(() => cutOff.output().includes('cannot be reached'));
  assert.match(cutOff.output(), /was not loaded.*npm run demo/s);
});
