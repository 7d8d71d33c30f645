export const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** Call before the app opens. Gives the addresses that it would have opened in a new tab. */
export async function catchNewTabs(page) {
  await page.addInitScript(() => {
    window.opened = [];
    window.open = url => window.opened.push(url);
  });
  return () => page.evaluate(() => window.opened);
}
