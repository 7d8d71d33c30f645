import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import type {Health} from '@city/contract';

const MAIN = fileURLToPath(new URL('../server/dist/main.js', import.meta.url));

export type RunningServer = {
  url: string;
  process: ChildProcess;
  /** Everything that it has printed. */
  output(): string;
  /** Resolves once the first load of every local copy has ended. */
  ready(): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/** Starts the built server on these sources. Unless `DATA_DIR` is given, its data goes when it stops. */
export async function runServer(
  sourcesUrl: string,
  settings: Record<string, string> = {},
): Promise<RunningServer> {
  const scratch = mkdtempSync(join(tmpdir(), 'city-data-'));
  const env = {
    ...process.env,
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: scratch,
    RATE_LIMIT_PER_MIN: '0',
    ...settings,
    CITY_SOURCES_URL: sourcesUrl,
  };
  const child = spawn(process.execPath, [MAIN], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const abandon = (): boolean => child.kill('SIGKILL');
  process.once('exit', abandon);
  const ended = once(child, 'close').then(() => {
    process.off('exit', abandon);
    rmSync(scratch, {recursive: true, force: true});
  });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const address = /is at (\S+)\n/.exec(output)?.[1];
        if (address) {
          resolve(address);
        }
      });
    }
    ended.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    process: child,
    output: () => output,
    async ready() {
      while (!((await (await fetch(`${url}/health`)).json()) as Health).ready) {
        await sleep(50);
      }
    },
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}
