import {TROUBLED} from '../stand-in/city/buildings.ts';
import {expect, test} from './support/fixtures.ts';
import {savePlace, storedText} from './support/places.ts';
import {
  button,
  openApp,
  openReport,
  seriousAccessFaults,
} from './support/steps.ts';

const places = page => page.getByRole('region', {name: 'Saved places'});

test('acceptance 4: a saved place is on Home with its label after a relaunch', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await savePlace(page, 'Second viewing');
  await expect.poll(() => storedText(page)).toContain('Second viewing');
  await page.reload();
  await expect(button(places(page), /Second viewing/)).toContainText(
    '407 Marlow Street',
  );
});

test('a place is renamed and deleted from Home', async ({page, city}) => {
  await openApp(page, city);
  await savePlace(page, 'Maybe');
  await button(page, 'Edit').click();
  expect(await seriousAccessFaults(page)).toEqual([]);
  await button(page, 'Rename Maybe').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('<b>Ours</b> 🏠');
  await button(page, 'Save').click();
  await button(page, 'Delete <b>Ours</b> 🏠').click();
  await button(page, 'Delete').click();
  await expect(places(page)).toContainText('Search an address to save');
});

test('"Near me" refuses Hoboken, and opens the nearest report in the city', async ({
  page,
  context,
  city,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 40.744, longitude: -74.0324});
  await openApp(page, city);
  await button(page, 'Near me').click();
  await expect(
    page.getByText(/Only New York City addresses are supported/),
  ).toBeVisible();
  await context.setGeolocation({
    latitude: TROUBLED.lat,
    longitude: TROUBLED.lon,
  });
  await page.reload();
  await button(page, 'Near me').click();
  await expect(page.getByTestId('report')).toContainText('407 Marlow Street');
});

test('with location denied, "Near me" is hidden and search works, until it is granted', async ({
  page,
  context,
  city,
}) => {
  await context.grantPermissions([]);
  await openApp(page, city);
  await button(page, 'Near me').click();
  await expect(button(page, 'Near me')).toBeHidden();
  await openReport(page);
  await expect(page.getByTestId('report')).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await page.reload();
  await expect(button(page, 'Near me')).toBeVisible();
});
