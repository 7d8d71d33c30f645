import {readFileSync} from 'node:fs';
import {extractText} from 'unpdf';
import {printPdf} from '../scripts/exports/print-pdf.ts';
import {expect, test} from './support/fixtures.ts';
import {startTrial} from './support/pro.ts';
import {
  button,
  openApp,
  openReport,
  seriousAccessFaults,
} from './support/steps.ts';

const sheet = page => page.getByRole('dialog', {name: 'Export report'});

/** As a free user: the Paywall comes first, and leads back to the report. */
async function openReportAsPro(page, city) {
  // No script can drive a print dialog, so this notes what would have been printed.
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printed = {
        html: window.frameElement.srcdoc,
        name: document.title,
        sheets: document.querySelectorAll('.page').length,
      };
    };
  });
  await openApp(page, city);
  await openReport(page);
  await button(page, 'Export').click();
  await startTrial(page);
  await page.getByTestId('report-complete').waitFor();
}

async function choose(page, ...titles) {
  await button(page, 'Export').click();
  await button(page, 'None of the sections').click();
  for (const name of titles) {
    await sheet(page).getByRole('checkbox', {name}).click();
  }
}

async function exportPdf(page) {
  await button(page, 'Export PDF').click();
  await sheet(page).waitFor({state: 'detached'});
  const {html, name, sheets} = await page.evaluate(() => window.printed);
  const pdf = await printPdf(page.context().browser(), html);
  const {text} = await extractText(new Uint8Array(pdf));
  expect(text).toHaveLength(sheets);
  return {name, pdf, pages: text.map(words => words.replace(/\s+/g, ' '))};
}

function expectEveryPageMarked(pages) {
  pages.forEach((words, index) => {
    expect(words).toContain('Sample data');
    expect(words).toContain(`Page ${index + 1} of ${pages.length}`);
  });
}

test.beforeEach(({page, city}) => openReportAsPro(page, city));

test('acceptance 10: a PDF of two sections holds only those sections', async ({
  page,
}) => {
  const onScreen = await page
    .getByRole('region', {name: 'Block summary'})
    .getByText(/crimes reported/)
    .innerText();
  await choose(page, 'Crime', 'Restaurants');
  expect(await seriousAccessFaults(page)).toEqual([]);
  const {name, pdf, pages} = await exportPdf(page);

  expect(name).toMatch(/^407-Marlow-Street-Brooklyn-\d{4}-\d\d-\d\d$/);
  expect(pages[0]).toContain('407 Marlow Street');
  expect(pages[0]).toContain(onScreen.replace(/\s/g, ' '));
  expect(pages[0]).toMatch(/\d+ restaurants within 820 ft/);
  expect(pages[1]).toContain('not a safety rating');
  expect(pages.join(' ')).not.toMatch(
    /parking|open violations|vacate|311 complaints|rodent|permits|school|council|trends/i,
  );
  const source = pdf.toString('latin1');
  expect(source).toContain('/MediaBox [0 0 612 792]');
  expect(source).toMatch(/\/FontName \/\w+\+PublicSans-Bold/);
  expect(source).toContain('/URI (https://data.cityofnewyork.us/d/5uac-w243)');
  expect(source).not.toContain('/Subtype /Image');
});

test('a summary of all ten sections is at most 5 pages and 500 KB', async ({
  page,
}) => {
  await button(page, 'Export').click();
  const {pdf, pages} = await exportPdf(page);
  expect(pages[0].match(/p\. \d/g)).toHaveLength(10);
  expect(pages.length).toBeLessThanOrEqual(5);
  expect(pdf.length).toBeLessThanOrEqual(500_000);
  expectEveryPageMarked(pages);
});

test('a long list has every record, whole, under a header on each page', async ({
  page,
}) => {
  await choose(page, '311 complaints');
  await sheet(page).getByRole('radio', {name: 'Every record'}).click();
  const {pages} = await exportPdf(page);
  const listed = pages.slice(1);
  const count = (words, mark) => words.split(mark).length - 1;
  expect(listed.length).toBeGreaterThan(3);
  expectEveryPageMarked(pages);
  for (const words of listed) {
    const [, rows] = words.split('RECORD DETAILS STATUS AND SOURCE');
    expect(count(rows, 'Official record')).toBe(count(rows, 'ft away'));
  }
  const [, total] = /Every record \((\d+)\)/.exec(listed[0]);
  expect(count(listed.join(' '), 'Official record')).toBe(Number(total));
});

test('offline, text is downloaded and a PDF is still made', async ({page}) => {
  await page.context().setOffline(true);
  await choose(page, 'Crime');
  expect((await exportPdf(page)).pages[0]).toMatch(/\d+ crimes reported/);

  await button(page, 'Export').click();
  await sheet(page).getByRole('radio', {name: 'Plain text'}).click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Export text').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^407-Marlow-Street.*\.txt$/);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^CRIME\n=+\n\d+ crimes reported/m,
  );
});

test('Share uses Web Share, and without it copies the summary', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => {
    navigator.share = undefined;
  });
  await button(page, 'Share').click();
  await expect(page.getByText('Summary copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/407 Marlow Street[^]*• Crime: \d+ crimes reported/);

  await page.evaluate(() => {
    navigator.share = async ({text}) => {
      window.sent = text;
    };
  });
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.sent))
    .toContain('• Crime');
});
