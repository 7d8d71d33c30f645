import {AxeBuilder} from '@axe-core/playwright';
import type {Locator, Page} from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: typeof name === 'string'});

/** Opens the app at Home, skipping Onboarding on a first launch. */
export async function openApp(page: Page, {url}: {url: string}) {
  await page.goto(url);
  const skip = button(page, 'Skip');
  const home = button(page, 'Settings');
  await skip.or(home).waitFor();
  if (await skip.isVisible()) {
    await skip.click();
    await home.waitFor();
  }
}

export async function search(page: Page, text: string) {
  await button(page, /Search any/).click();
  await page.getByRole('textbox', {name: 'Address'}).fill(text);
}

/** From Home. */
export async function openReport(
  page: Page,
  text = '407 Marlow Street, Brooklyn',
) {
  await search(page, text);
  await page.getByTestId('suggestions').getByRole('button').first().click();
}

export const section = (page: Page, kind: string, status = '') =>
  page.getByTestId(new RegExp(`^section-${kind}-(${status})`));

export async function seriousAccessFaults(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0]?.html}`);
}
