import {TROUBLED} from '../stand-in/city/buildings.ts';
import {daysAgo} from '../stand-in/city/days.ts';
import {housingViolationRow} from '../stand-in/tables/housing-violations.table.ts';
import {awaitNextCheck, notifications, watchMyBlock} from './support/alerts.ts';
import {expect, test} from './support/fixtures.ts';
import {storedText} from './support/places.ts';
import {expireTrial} from './support/pro.ts';
import {button, seriousAccessFaults} from './support/steps.ts';
import {openTab} from './support/tabs.ts';

async function receiveViolation(page, launchOwn) {
  const city = await launchOwn();
  await city.ready();
  await page.clock.install();
  await watchMyBlock(page, city);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  city.portal
    .dataset('wvxf-dwi5')
    .add([housingViolationRow(TROUBLED, daysAgo(6))]);
  await awaitNextCheck(page);
  await expect(page.getByTestId('alert')).toHaveText([
    /Violation near My block.*Unread/,
  ]);
}

test('acceptance 9: a new violation brings one notification and an unread alert', async ({
  page,
  launchOwn,
}) => {
  await receiveViolation(page, launchOwn);
  await expect(page.getByRole('tab', {name: 'Alerts, 1 unread'})).toBeVisible();
  const lastChecked = page.getByText(/^Last checked/);
  const before = await lastChecked.innerText();
  await awaitNextCheck(page);
  await expect(lastChecked).not.toHaveText(before);
  expect(await notifications(page)).toEqual([
    expect.stringMatching(
      /^Violation near My block: Sample data · .*smoke.* · 407 Marlow Street$/i,
    ),
  ]);

  await page.evaluate('tray[0].onclick()');
  await expect(page.getByTestId('alert-details')).toContainText(
    'Housing code violations',
  );
  expect(await seriousAccessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  await expect(page.getByTestId('alert')).not.toContainText('Unread');
  expect(await seriousAccessFaults(page)).toEqual([]);
});

test('acceptance 11: after the trial, areas are shown disabled with an upgrade prompt', async ({
  page,
  city,
}) => {
  await watchMyBlock(page, city);
  await expireTrial(page);
  await page.reload();
  await openTab(page, 'Alerts');
  const toggle = page.getByRole('switch', {name: 'Watch My block'});
  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByTestId('watch-area')).toContainText('Disabled');
  expect(await seriousAccessFaults(page)).toEqual([]);
  await button(page, 'Upgrade').click();
  await button(page, /^Subscribe/).click();
  await expect(toggle).toBeChecked();
});

test('acceptance 12: deleting a place removes its watch area and its alerts', async ({
  page,
  launchOwn,
}) => {
  await receiveViolation(page, launchOwn);
  await expect.poll(() => storedText(page)).toMatch(/record_id/);
  await openTab(page, 'Home');
  await button(page, 'Edit').click();
  await button(page, 'Delete My block').click();
  await expect(
    page.getByText(/watch areas, alerts and report history/),
  ).toBeVisible();
  await button(page, 'Delete').click();
  await expect(
    page.getByText('Search an address to save your block'),
  ).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(page.getByText('Watch your block')).toBeVisible();
  expect(await notifications(page)).toEqual([]);
  await expect
    .poll(async () =>
      (await storedText(page)).match(/My block|radius_m|record_id|taken_at/g),
    )
    .toBeNull();
});

test('denied permission shows a banner', async ({page, city}) => {
  await watchMyBlock(page, city, 'denied');
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await expect(page.getByTestId('watch-area')).not.toContainText(
    /Could not|Not published/,
  );
});
