import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ApiError, AreaActivity, Provenance} from '@city/contract';
import type {Config} from '../common/config.ts';
import {createServer} from '../create-server.ts';
import type {Finding} from './examine-source.ts';
import {SAMPLE_REQUESTS} from './sample-requests.ts';

const failuresIn = ({
  message,
  sources = [],
  feeds = [],
}: Partial<ApiError & Provenance & AreaActivity>): string[] =>
  message
    ? [message]
    : [...sources, ...feeds]
        .filter(({status}) => status === 'error' || status === 'failed')
        .map(({name}) => `${name} failed`);

/** Sends each sample through a server with no copies and no cache, so that every query reaches the city. */
export async function tryQueries(
  config: Config,
  rounds: string[][] = SAMPLE_REQUESTS,
): Promise<Finding[]> {
  const dataDir = await mkdtemp(join(tmpdir(), 'city-doctor-'));
  const app = await createServer({
    ...config,
    dataDir,
    keepsCopies: false,
    rateLimitPerMin: 0,
  });
  try {
    await app.init();
    const findings: Finding[] = [];
    for (const round of rounds) {
      const tried = round.map(async (url): Promise<Finding> => {
        const reply = await app.inject(url);
        return {subject: url, differences: failuresIn(reply.json())};
      });
      findings.push(...(await Promise.all(tried)));
    }
    return findings;
  } finally {
    await app.close();
    await rm(dataDir, {recursive: true});
  }
}
