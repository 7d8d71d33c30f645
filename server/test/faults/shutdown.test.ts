import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TROUBLED} from '../../../stand-in/city/buildings.ts';
import {startApi} from '../support/api.ts';
import {until} from '../support/until.ts';

// The timeout is shorter than a kept-alive connection's life.
test(
  'a request under way is answered before the server stops',
  {timeout: 60_000},
  async () => {
    const api = await startApi();
    api.portal.faults['*'] = {delayMs: 1000};
    const answer = api.report('violations', TROUBLED);
    await until(() =>
      api.portal.requests.some(({url}) => url.search.includes(TROUBLED.bin)),
    );
    await api.stop('SIGTERM');
    assert.deepEqual(
      (await answer).sources.filter(({status}) => status !== 'ok'),
      [],
    );
  },
);
