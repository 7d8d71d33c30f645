import {button} from './steps.ts';

const DAY_MS = 24 * 3600_000;

export const paywall = page => page.getByTestId('paywall');

async function acceptTrial(page) {
  await button(page, 'Start 7-day free trial').click();
  await paywall(page).waitFor({state: 'detached'});
}

/** From the Paywall, back to the screen that opened it; or from Home, back to Home. */
export async function startTrial(page) {
  const settings = button(page, 'Settings');
  await paywall(page).or(settings).waitFor();
  if (await paywall(page).isVisible()) {
    return acceptTrial(page);
  }
  await settings.click();
  await button(page, 'Try Pro').click();
  await acceptTrial(page);
  await button(page, 'Back').click();
}

/** From any screen: moves the device's clock past the trial, and waits for the open app to notice. */
export async function expireTrial(page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + 8 * DAY_MS);
  await page.waitForFunction(() =>
    localStorage.getItem('entitlement').includes('expired'),
  );
}
