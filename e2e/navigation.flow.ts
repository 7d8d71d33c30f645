import {expect, test} from './support/fixtures.ts';
import {button, openApp, openReport, search} from './support/steps.ts';
import {openTab} from './support/tabs.ts';

const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const home = page => heading(page, 'Saved places');

test.beforeEach(({page, city}) => openApp(page, city));

test('the browser’s Back button goes back a screen, and its history holds no address', async ({
  page,
  city,
}) => {
  await openReport(page);
  await button(page, 'Export').click();
  await button(page, 'Back').click();
  await expect
    .poll(() => page.evaluate('[location.href, document.title, history.state]'))
    .toEqual([`${city.url}/`, 'City Data Explorer', {step: 2}]);
  await page.goBack();
  await expect(heading(page, 'Search')).toBeVisible();

  await button(page, /407 Marlow Street/).click();
  await button(page, 'Show on map').click();
  await page.getByTestId('map-loaded').waitFor();
  await page.goBack();
  await expect(home(page)).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('a reload starts at Home, and Back works from there', async ({page}) => {
  await openReport(page);
  await heading(page, 'Report').waitFor();
  await page.reload();
  await button(page, 'Settings').click();
  await heading(page, 'Settings').waitFor();
  await page.goBack();
  await expect(home(page)).toBeVisible();
});

test('a double tap does not press what its first tap brought up', async ({
  page,
}) => {
  await openReport(page);
  await button(page, 'Save this place').dblclick({delay: 60});
  await expect(heading(page, 'Save this place')).toBeVisible();
});

test('the search key opens the only suggestion', async ({page}) => {
  await search(page, '407 Marlow Street');
  await page.getByTestId('suggestions').waitFor();
  await page.keyboard.press('Enter');
  await expect(heading(page, '407 Marlow Street')).toBeVisible();
});

test('on the narrowest phone, tabs and segments fit on one line each', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openTab(page, 'Government');
  const tab = name => page.getByRole('tab', {name});
  const top = async name => (await tab(name).boundingBox()).y;
  expect(await top('Representatives')).toBe(await top('Hearings'));
  expect(
    await tab('Government')
      .getByText('Government')
      .evaluate(label => label.scrollWidth - label.clientWidth),
  ).toBe(0);
});
