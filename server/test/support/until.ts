import assert from 'node:assert/strict';
import pRetry from 'p-retry';

export const until = condition =>
  pRetry(
    async () => assert.ok(await condition(), `Never happened: ${condition}`),
    {retries: 1200, factor: 1, minTimeout: 50},
  );
