import {expect, test} from './support/fixtures.ts';
import {openApp, seriousAccessFaults} from './support/steps.ts';

test('acceptance 1: a fresh install shows the empty state and no records', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  const places = page.getByRole('region', {name: 'Saved places'});
  await expect(places).toContainText('Search an address to save your block');
  await expect(places.getByRole('button')).toHaveCount(0);
  await expect(page.getByText(/^Sample data/)).toBeVisible();
  expect(await seriousAccessFaults(page)).toEqual([]);
});
