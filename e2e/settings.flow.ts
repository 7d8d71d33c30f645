import {TROUBLED} from '../stand-in/city/buildings.ts';
import {expect, test} from './support/fixtures.ts';
import {savePlace, storedText} from './support/places.ts';
import {startTrial} from './support/pro.ts';
import {
  button,
  openApp,
  openReport,
  section,
  seriousAccessFaults,
} from './support/steps.ts';

test.beforeEach(({page, city}) => openApp(page, city));

test('each subscription state can be simulated', async ({page}) => {
  await button(page, 'Settings').click();
  for (const [name, status] of [
    ['Trial', 'Pro trial'],
    ['Active', 'Pro subscription'],
    ['Billing issue', 'Your last payment failed'],
    ['Expired', 'Pro ended on'],
    ['Free', 'Free plan'],
  ]) {
    await page.getByRole('radio', {name}).click();
    await expect(page.getByText(status)).toBeVisible();
  }
  expect(await seriousAccessFaults(page)).toEqual([]);
});

test('metric units reach the report', async ({page}) => {
  await button(page, 'Settings').click();
  await page.getByLabel('Distance units').selectOption('Meters and kilometers');
  await button(page, 'Back').click();
  await openReport(page);
  await expect(section(page, 'crime', 'ok')).toContainText('150 m');
});

test('the about page links every source that the server reads', async ({
  page,
  request,
  city,
}) => {
  const sources = await (await request.get(`${city.url}/sources`)).json();
  await button(page, 'Settings').click();
  await button(page, 'About data sources').click();
  await expect(page.getByRole('link')).toHaveCount(sources.length);
  expect(await seriousAccessFaults(page)).toEqual([]);
});

test('deleting all local data leaves nothing in the browser', async ({
  page,
}) => {
  const personal = new RegExp(`My block|${TROUBLED.bin}|trial`);
  await startTrial(page);
  await savePlace(page, 'My block');
  await expect.poll(() => storedText(page)).toContain('My block');
  await button(page, 'Settings').click();
  await button(page, 'Delete all local data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByTestId('onboarding')).toBeVisible();
  expect(await storedText(page)).not.toMatch(personal);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);

  await button(page, 'Skip').click();
  await savePlace(page, 'A new start');
  await expect.poll(() => storedText(page)).toContain('A new start');
  await page.reload();
  await expect(button(page, /A new start/)).toBeVisible();
});
