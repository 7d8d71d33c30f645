import type {Page} from '@playwright/test';

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

/** Call before the app opens. Gives the addresses that it would have opened in a new tab. */
export async function catchNewTabs(page: Page) {
  await page.addInitScript(
    'window.opened = []; window.open = url => opened.push(url)',
  );
  return () => page.evaluate<string[]>('opened');
}
