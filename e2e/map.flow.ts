import {BUILDINGS} from '../stand-in/city/buildings.ts';
import {daysAgo} from '../stand-in/city/days.ts';
import {moved} from '../stand-in/city/shapes.ts';
import {requestRow} from '../stand-in/tables/service-requests.table.ts';
import {expect, test} from './support/fixtures.ts';
import {
  layerBox,
  mapLoaded,
  openLayers,
  openMap,
  pinnedRecords,
  showLayers,
  zoom,
} from './support/map.ts';
import {paywall, startTrial} from './support/pro.ts';
import {
  button,
  openApp,
  openReport,
  seriousAccessFaults,
} from './support/steps.ts';
import {openTab} from './support/tabs.ts';

test('acceptance 5: a free user’s fourth layer opens the Paywall and stays off', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await openMap(page);
  await showLayers(page, ['Incidents', '311', 'Schools']);
  await openLayers(page);
  await layerBox(page, 'Rodent activity').click();
  await expect(paywall(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(layerBox(page, 'Rodent activity')).not.toBeChecked();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(3);
  await expect.poll(() => seriousAccessFaults(page)).toEqual([]);
});

test('acceptance 6: 30 days of 311 over Manhattan show at most 500 pins and the "Zoom in" banner', async ({
  page,
  launchOwn,
}) => {
  const [midtown] = BUILDINGS;
  const requests = Array.from({length: 900}, (_, index) =>
    requestRow(
      moved(
        midtown,
        ((index % 15) - 7) * 100,
        (Math.floor(index / 15) - 30) * 100,
      ),
      daysAgo(2 + (index % 29)),
    ),
  );
  const city = await launchOwn({rows: {'erm2-nwe9': requests}});
  const banner = page.getByText('Zoom in to see all');
  await city.ready();
  await openApp(page, city);
  await startTrial(page);
  await openReport(page, `${midtown.houseNumber} ${midtown.street}, Manhattan`);
  await button(page, 'Show on map').click();
  await showLayers(page, ['311']);
  await page.getByRole('radio', {name: '30 d'}).click();
  await expect(page.getByTestId('legend')).toContainText('30 days through');
  await expect(banner).toBeHidden();
  for (let step = 0; step < 4; step++) {
    await zoom(page, 'out');
  }
  await expect(banner).toBeVisible();
  await expect(page.getByTestId('legend')).toContainText('At least 500 here');
  expect(await pinnedRecords(page)).toBe(500);
});

test('"Show on map" goes to the building, and its pin leads back to its report', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await openMap(page);
  await showLayers(page, ['Building violations']);
  await page.getByRole('radio', {name: '30 d'}).click();
  await openTab(page, 'Home');
  await openReport(page);
  const asked = page.waitForResponse(/\/layers\//);
  await button(page, 'Show on map').click();
  await asked;
  await mapLoaded(page);
  await expect(button(page, '407 Marlow Street')).toBeInViewport();
  expect(await seriousAccessFaults(page)).toEqual([]);

  const map = await page.getByRole('region', {name: 'City map'}).boundingBox();
  await page.mouse.click(map.x + map.width / 2, map.y + map.height / 2);
  await page.getByTestId('stacked-record').last().click();
  await expect.poll(() => seriousAccessFaults(page)).toEqual([]);
  await button(page, 'Open address report').click();
  await expect(
    page.getByRole('heading', {name: '407 Marlow Street'}),
  ).toBeVisible();
});
