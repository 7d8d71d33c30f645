import {SECTION_KINDS} from '@city/contract';
import {TROUBLED} from '../stand-in/city/buildings.ts';
import {expect, test} from './support/fixtures.ts';
import {
  button,
  openApp,
  openReport,
  section,
  seriousAccessFaults,
} from './support/steps.ts';

test('acceptance 2: a Brooklyn address opens its report, and every section settles', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await openReport(page, '407 marlow st bklyn');
  await expect(
    page.getByRole('heading', {name: '407 Marlow Street'}),
  ).toBeVisible();
  await expect(page.getByText('BK', {exact: true})).toBeVisible();
  for (const kind of SECTION_KINDS) {
    await expect(section(page, kind, 'ok')).toBeVisible();
  }
  await expect(page.getByTestId('report-complete')).toContainText('Data as of');
  await expect(page.getByText(/vacate order/i).first()).toBeInViewport();
  expect(await seriousAccessFaults(page)).toEqual([]);

  const {lat, lon, bbl, bin} = TROUBLED;
  const logged = city.output().replace(city.url, '').toLowerCase();
  expect(
    ['marlow', '127.0.0.1', lat, lon, bbl, bin].filter(secret =>
      logged.includes(secret),
    ),
  ).toEqual([]);
});

test('acceptance 7: offline, a viewed report shows with the banner and its time', async ({
  page,
  context,
  city,
}) => {
  await page.route('**/report/rodents?*', route => route.abort());
  await openApp(page, city);
  await openReport(page);
  await page.getByTestId('report-partial').waitFor();
  const crime = await section(page, 'crime', 'ok').innerText();
  await button(page, 'Save this place').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openApp(page, city);
  await context.setOffline(true);
  await button(page, /407 Marlow Street/).click();
  await expect(
    page.getByText(/^Offline — showing data from \w+ \d+, \d{4}, \d/).last(),
  ).toBeVisible();
  await expect(section(page, 'crime', 'ok')).toHaveText(crime, {
    useInnerText: true,
  });
  await expect(section(page, 'rodents')).toContainText('Not available offline');
});

test('acceptance 8: crime times out alone, and Retry loads it once it is back', async ({
  page,
  launchOwn,
}) => {
  const POLICE = ['5uac-w243', 'qgea-i56i'];
  const city = await launchOwn({
    faults: Object.fromEntries(POLICE.map(id => [id, {hang: true}])),
  });
  await openApp(page, city);
  await openReport(page);
  await expect(section(page, 'crime', 'error')).toContainText('took too long');
  for (const kind of SECTION_KINDS.filter(other => other !== 'crime')) {
    await expect(section(page, kind, 'ok')).toBeVisible();
  }
  await expect(page.getByTestId('report-partial')).toBeVisible();
  await expect(page.getByRole('region', {name: 'Block summary'})).toContainText(
    'Could not be checked',
  );

  POLICE.forEach(id => delete city.portal.faults[id]);
  await button(section(page, 'crime'), 'Retry').click();
  await expect(section(page, 'crime', 'ok')).toContainText(
    'not a safety rating',
  );
});

test('a summary line jumps to its section, whose records filter and open', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await openReport(page);
  await page.getByTestId('report-complete').waitFor();
  await button(page, /^Neighborhood conditions/).click();
  await expect(
    page.getByRole('heading', {name: '311 complaints', exact: true}).first(),
  ).toBeInViewport();
  await expect(
    page.getByRole('tab', {name: '311', selected: true}),
  ).toBeInViewport();

  await button(section(page, 'complaints311'), /^See all/).click();
  await page.getByRole('textbox', {name: 'Filter records'}).fill('parking');
  const records = page.getByTestId('records').getByTestId('record');
  await expect(records.filter({hasNotText: /parking/i})).toHaveCount(0);
  expect(await seriousAccessFaults(page)).toEqual([]);
  await records.first().click();
  await expect(page.getByRole('dialog').getByRole('link')).toBeVisible();
});
