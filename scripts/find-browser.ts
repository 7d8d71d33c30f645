import {existsSync} from 'node:fs';
import {chromium, type LaunchOptions} from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const findBrowser = (): string | undefined =>
  [
    process.env.CHROMIUM_PATH,
    ...COMMANDS.map(name => which.sync(name, {nothrow: true})),
    chromium.executablePath(),
  ].find((path): path is string => Boolean(path && existsSync(path)));

export const browserOptions = (): LaunchOptions => ({
  executablePath: findBrowser(),
  args: [
    '--font-render-hinting=none',
    // Chromium calls home when it starts; tests talk to loopback only.
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
