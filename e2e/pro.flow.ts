import {expect, test} from './support/fixtures.ts';
import {expireTrial, startTrial} from './support/pro.ts';
import {button, openApp, seriousAccessFaults} from './support/steps.ts';

test('the Paywall shows both plans, the trial, Restore, and that nothing is paid', async ({
  page,
  city,
}) => {
  await openApp(page, city);
  await button(page, 'Settings').click();
  await button(page, 'Try Pro').click();
  await expect(page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
  await expect(page.getByText(/^No payment is taken/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText(/no current subscription/)).toBeVisible();
  expect(await seriousAccessFaults(page)).toEqual([]);
  await startTrial(page);
  await expect(page.getByText('Pro trial')).toBeVisible();
});

test('a trial lasts through a relaunch, ends by the clock and is not offered twice', async ({
  page,
  city,
}) => {
  const status = page.getByRole('region', {name: 'Subscription', exact: true});
  await openApp(page, city);
  await startTrial(page);
  await page.reload();
  await button(page, 'Settings').click();
  await expect(status).toContainText('Pro trial');
  await expireTrial(page);
  await expect(status).toContainText('Pro ended on');
  await button(page, 'Renew Pro').click();
  await button(page, 'Subscribe for $4.99 a month').click();
  await expect(status).toContainText('Pro subscription');
});
