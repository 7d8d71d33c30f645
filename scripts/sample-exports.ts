import {mkdirSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {chromium} from '@playwright/test';
import {reportDocument} from '../app/components/export/document/reportDocument.ts';
import {writeHtml} from '../app/components/export/html/writeHtml.ts';
import {writeText} from '../app/components/export/text/writeText.ts';
import {FONTS} from './exports/fonts.ts';
import {printPdf} from './exports/print-pdf.ts';
import {sampleReports} from './exports/sample-reports.ts';
import {browserOptions} from './find-browser.ts';

const [target] = process.argv.slice(2);
if (!target) {
  console.error('Name a folder: npm run sample-exports -- DIR');
  process.exit(1);
}
// npm runs a script from the project's root, wherever it was typed.
const folder = resolve(process.env.INIT_CWD ?? '.', target);
mkdirSync(folder, {recursive: true});

const reports = await sampleReports();
const browser = await chromium.launch(browserOptions());
try {
  for (const [name, gathered] of Object.entries(reports)) {
    const report = reportDocument(gathered, {
      units: 'imperial',
      now: Date.now(),
    });
    const file = resolve(folder, name);
    writeFileSync(`${file}.txt`, writeText(report));
    writeFileSync(
      `${file}.pdf`,
      await printPdf(browser, writeHtml(report, FONTS)),
    );
    console.log(`Wrote ${file}.pdf and ${name}.txt`);
  }
} finally {
  await browser.close();
}
