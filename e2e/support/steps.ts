import {AxeBuilder} from '@axe-core/playwright';

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: typeof name === 'string'});

/** Opens the app at Home, skipping Onboarding on a first launch. */
export async function openApp(page, {url}) {
  await page.goto(url);
  const skip = button(page, 'Skip');
  const home = button(page, 'Settings');
  await skip.or(home).waitFor();
  if (await skip.isVisible()) {
    await skip.click();
    await home.waitFor();
  }
}

export async function search(page, text) {
  await button(page, /Search any/).click();
  await page.getByRole('textbox', {name: 'Address'}).fill(text);
}

/** From Home. */
export async function openReport(page, text = '407 Marlow Street, Brooklyn') {
  await search(page, text);
  await page.getByTestId('suggestions').getByRole('button').first().click();
}

export const section = (page, kind, status = '') =>
  page.getByTestId(new RegExp(`^section-${kind}-(${status})`));

export async function seriousAccessFaults(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}
