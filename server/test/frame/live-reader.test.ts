import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {after, test} from 'node:test';
import {Config} from '../../src/common/config.ts';
import {LiveReader} from '../../src/reading/live-reader.ts';
import {CityClient, OPEN_DATA} from '../../src/sources/city-client.ts';
import {ReplyCache} from '../../src/storage/reply-cache.ts';
import {scratchFolder} from '../support/scratch.ts';
import {until} from '../support/until.ts';

/** A source that gives these statuses in turn, then hangs. */
async function sourceAnswering(...statuses) {
  const requests = [];
  const server = createServer((request, response) => {
    const status = statuses[requests.push(request) - 1];
    return (
      status &&
      response
        .writeHead(status)
        .end(status === 200 ? '[1]' : '{"code":"permission_denied"}')
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close().closeAllConnections());
  const config = new Config({
    CITY_SOURCES_URL: `http://127.0.0.1:${server.address().port}`,
    SOCRATA_APP_TOKEN: 'token',
  });
  const reader = new LiveReader(
    new CityClient(config),
    new ReplyCache(scratchFolder()),
  );
  const read = ({
    url = `${OPEN_DATA}/resource/a.json`,
    lifetimeSec = 60,
    waitMs = 8000,
  } = {}) => reader.read({url, parse: JSON.parse}, {lifetimeSec, waitMs});
  return {read, requests};
}

test('202 and 429 are tried again, and the answer is cached', async () => {
  const {read, requests} = await sourceAnswering(202, 429, 200);
  assert.deepEqual(
    [(await read()).value, (await read()).value, requests.length],
    [[1], [1], 3],
  );
});

test('retries are bounded, and a failure is not cached', async () => {
  const {read} = await sourceAnswering(500, 500, 500, 200);
  await assert.rejects(read(), /answered 500/);
  assert.deepEqual((await read()).value, [1]);
});

test('identical requests are sent once', async () => {
  const {read, requests} = await sourceAnswering(200);
  await Promise.all([read(), read(), read()]);
  assert.equal(requests.length, 1);
});

test('a deadline cancels the request', async () => {
  const {read, requests} = await sourceAnswering();
  await assert.rejects(read({waitMs: 1000}), /too long/);
  await until(() => requests[0].socket.destroyed);
});

test('an expired reply stands in for a failed source, marked stale', async () => {
  const {read} = await sourceAnswering(200, 404);
  const first = await read();
  assert.deepEqual(await read({lifetimeSec: 0}), {...first, stale: true});
});

test('the token goes to NYC Open Data only, and is dropped once refused', async () => {
  const {read, requests} = await sourceAnswering(200, 403, 200);
  await read({url: 'https://news.example/feed.json'});
  await read();
  assert.deepEqual(
    requests.map(({headers}) => headers['x-app-token']),
    [undefined, 'token', undefined],
  );
});

test('the cache drops its oldest replies past its size limit', () => {
  const cache = new ReplyCache(scratchFolder(), 1000);
  for (let age = 20; age > 0; age--) {
    cache.set(`url ${age}`, {
      body: 'x'.repeat(200),
      fetchedAt: Date.now() - age * 1000,
    });
  }
  assert.deepEqual(
    [1, 4, 5, 20].map(age => Boolean(cache.get(`url ${age}`))),
    [true, true, false, false],
  );
});
