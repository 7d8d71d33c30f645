import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (command: string, ...args: string[]): unknown =>
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});

// Release bundles catch imports and syntax that only a browser accepts.
const folder = mkdtempSync(join(tmpdir(), 'city-bundles-'));
try {
  for (const platform of ['ios', 'android']) {
    const [script, bytecode] = [
      join(folder, `${platform}.js`),
      join(folder, `${platform}.hbc`),
    ];
    const options =
      `--platform ${platform} --dev false --minify false --entry-file index.js`.split(
        ' ',
      );
    run(
      process.execPath,
      'node_modules/react-native/cli.js',
      'bundle',
      ...options,
      '--bundle-output',
      script,
    );
    run(
      `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      script,
    );
    console.log(
      `${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
    );
  }
} finally {
  rmSync(folder, {recursive: true});
}
