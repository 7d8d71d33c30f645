import {expect, test} from './support/fixtures.ts';
import {savePlace} from './support/places.ts';
import {startTrial} from './support/pro.ts';
import {button, openApp, seriousAccessFaults} from './support/steps.ts';

const sectionTexts = async scope =>
  (await scope.getByTestId(/^section-/).allTextContents()).map(text =>
    text.replace(/See all [\d,]+/, ''),
  );

test('a past report reads as all ten sections did, also offline', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await startTrial(page);
  await savePlace(page, 'My block');
  await button(page, /My block/).click();
  // The cards are drawn after the report's top.
  await expect(page.getByTestId(/^section-.*-ok/)).toHaveCount(10);
  const shown = await sectionTexts(page.getByTestId('report'));

  await button(page, 'Report history').click();
  await page.context().setOffline(true);
  expect(await seriousAccessFaults(page)).toEqual([]);
  await page.getByTestId('snapshots').getByRole('button').click();
  await expect(page.getByText(/^A past report.*sample data/)).toBeVisible();
  expect(await sectionTexts(page.getByTestId('snapshot'))).toEqual(shown);
  expect(await seriousAccessFaults(page)).toEqual([]);
});
