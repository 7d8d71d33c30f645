import {expect, test} from './support/fixtures.ts';
import {savePlace} from './support/places.ts';
import {button, openApp, seriousAccessFaults} from './support/steps.ts';
import {catchNewTabs, openTab} from './support/tabs.ts';

const group = (page, name) => page.getByRole('region', {name});

test('without a place, the city’s items show and Representatives asks for an address', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await openTab(page, 'Government');
  await expect(group(page, 'Around the city')).toContainText(
    'Weekend Construction Noise',
  );
  await expect(group(page, 'In your district')).toHaveCount(0);
  await openTab(page, 'Representatives');
  await button(page, 'Choose an address').click();
  await button(page, 'Search an address').click();
  await expect(page.getByRole('textbox', {name: 'Address'})).toBeVisible();
});

test('all three segments follow the active place', async ({page, city}) => {
  const opened = await catchNewTabs(page);
  await openApp(page, city);
  await savePlace(page, 'My block');
  await savePlace(page, 'Parents', '41-07 Larkspur Lane, Queens');
  await openTab(page, 'Government');
  const district = group(page, 'In your district');
  await expect(district).toContainText('Queens Community District 6');

  await button(page, /Change place: Parents/).click();
  await button(page.getByRole('dialog'), /My block/).click();
  await expect(
    page.getByTestId('feed-hearings').getByRole('heading'),
  ).toHaveText(['In your district', 'In Brooklyn', 'Around the city']);
  await district.getByRole('link', {name: /Community District 8/}).click();
  expect(await seriousAccessFaults(page)).toEqual([]);

  await openTab(page, 'Decisions/Policy');
  await district.getByRole('link', {name: /Bedford Avenue Rezoning/}).click();

  await openTab(page, 'Representatives');
  const member = button(page, /Sample Member 35/);
  await member.waitFor();
  expect(await seriousAccessFaults(page)).toEqual([]);
  await member.click();
  await page.getByRole('link', {name: 'Official page'}).click();
  expect((await opened()).map(url => new URL(url).host)).toEqual([
    'a856-cityrecord.nyc.gov',
    'zap.planning.nyc.gov',
    'council.nyc.gov',
  ]);
});
