import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {PART_KINDS} from '@city/contract';
import axios from 'axios';
import axiosRetry from 'axios-retry';
import which from 'which';
import {EXAMPLE_ADDRESSES} from '../../../stand-in/city/buildings.ts';
import {runServer} from '../../../stand-in/run-server.ts';
import {startApi} from '../support/api.ts';
import {scratchFolder} from '../support/scratch.ts';
import {until} from '../support/until.ts';

/** Runs deploy/nginx.conf in front of these servers, on a socket file of its own. */
async function balance(servers) {
  const folder = scratchFolder();
  const socketPath = join(folder, 'socket');
  const site = readFileSync(
    new URL('../../../deploy/nginx.conf', import.meta.url),
    'utf8',
  )
    .replace('127.0.0.1:8080', `unix:${socketPath}`)
    .replace(
      /127\.0\.0\.1:300([12])\b/g,
      (_, number) => new URL(servers[number - 1].url).host,
    );
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    use => `${use}_temp_path ${use};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid pid; events {} http {${paths.join('')}\n${site}}`,
  );
  const nginx = spawn(
    'nginx',
    ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  after(() => nginx.kill());
  const client = axios.create({
    socketPath,
    baseURL: 'http://127.0.0.1',
    proxy: false,
  });
  // As the app does: nginx cannot repeat an answer that it has begun to pass on.
  axiosRetry(client, {
    retries: 1,
    retryCondition: ({message}) => /aborted|hang up/.test(message),
  });
  await until(() => client.get('/health'));
  return async (path, params) => (await client.get(path, {params})).data;
}

test(
  'two servers behind nginx serve reports while one is killed',
  {skip: !which.sync('nginx', {nothrow: true}) && 'needs nginx'},
  async () => {
    const first = await startApi({empty: false});
    const second = await runServer(first.portalUrl);
    after(() => second.stop());
    await second.ready();
    const get = await balance([first, second]);
    async function counts(q, meanwhile) {
      const [{lat, lon, bbl, bin}] = await get('/geocode', {q});
      const parts = PART_KINDS.map(kind =>
        get(`/report/${kind}`, {lat, lon, bbl, bin}),
      );
      await Promise.race(parts).then(meanwhile);
      return (await Promise.all(parts)).map(({summary}) => summary.count);
    }

    first.portal.faults['*'] = {delayMs: 500};
    const duringKill = await counts(EXAMPLE_ADDRESSES[0], () =>
      second.stop('SIGKILL'),
    );
    assert.deepEqual(duringKill, await counts(EXAMPLE_ADDRESSES[0]));
    assert.ok(duringKill.slice(1).every(count => count > 0));
  },
);
