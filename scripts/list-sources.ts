import {readFileSync, writeFileSync} from 'node:fs';
import {SOURCES} from '../server/src/datasets/catalogue.ts';

// Rewrites the table at the end of the page from the dataset descriptions; `--check` only compares.
const PAGE = new URL('../docs/data-sources.md', import.meta.url);
const HEAD = '| Source | Publisher | Used for | Updated |\n|---|---|---|---|\n';

const rows = SOURCES.toSorted((a, b) => a.name.localeCompare(b.name, 'en')).map(
  ({name, url, publisher, use, cadence}) =>
    `| [${name}](${url}) | ${publisher} | ${use} | ${cadence} |\n`,
);
const page = readFileSync(PAGE, 'utf8');
const current = page.split(HEAD)[0] + HEAD + rows.join('');

if (!process.argv.includes('--check')) {
  writeFileSync(PAGE, current);
} else if (page !== current) {
  console.error(
    'docs/data-sources.md is out of date. Run `npm run list-sources`.',
  );
  process.exit(1);
}
