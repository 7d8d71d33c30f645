// Installs the packages, then builds each named target, skipping whatever is
// current. It is plain JavaScript because it runs before anything is installed.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

/** @typedef {{inputs: string[], outputs: [string, ...string[]], command: string}} Target */

/** @type {Record<string, Target>} */
const TARGETS = {
  server: {
    inputs: ['contract/src', 'server/src', 'tsconfig.node.json'],
    outputs: ['server/dist', 'contract/dist'],
    command: 'tsc -b server --noCheck',
  },
  web: {
    inputs: [
      'contract/src',
      'app',
      'App.tsx',
      'assets',
      'web/src',
      'web/index.html',
      'web/vite.config.mts',
    ],
    outputs: ['web/dist'],
    command: 'vite build web --logLevel warn',
  },
};

/** @param {string} command */
function run(command) {
  try {
    execSync(command, {stdio: 'inherit'});
  } catch {
    process.exit(1);
  }
}

/** @param {string} file */
const readJson = file =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};

function install() {
  const {dependencies, devDependencies} = readJson('package.json');
  const current = Object.entries({...dependencies, ...devDependencies}).every(
    ([name, version]) =>
      readJson(join('node_modules', name, 'package.json')).version === version,
  );
  // npm writes this file last, so an install that was cut short lacks it.
  const finished = existsSync('node_modules/.package-lock.json');
  if (!current || !finished) {
    console.log('Installing packages. The first time takes a few minutes.');
    run(
      `npm ${finished ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel error`,
    );
  }
}

/** @type {(path: string) => string[]} */
const filesUnder = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap(name => filesUnder(join(path, name)))
    : [path];

/** @param {Target} target */
function build({inputs, outputs, command}) {
  const hash = createHash('sha256');
  for (const file of ['package.json', ...inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const sources = hash.digest('hex');
  const stamp = join(outputs[0], '.built-from.json');
  if (readJson(stamp).sources !== sources || !outputs.every(existsSync)) {
    // The compiler leaves the output of a deleted source behind.
    outputs.forEach(output => rmSync(output, {recursive: true, force: true}));
    run(`npx ${command}`);
    writeFileSync(stamp, JSON.stringify({sources}));
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
// `prepare` runs at the end of an install, and must not start another.
if (process.env.npm_lifecycle_event !== 'prepare') {
  install();
}
for (const [name, target] of Object.entries(TARGETS)) {
  if (process.argv.includes(name)) {
    build(target);
  }
}
