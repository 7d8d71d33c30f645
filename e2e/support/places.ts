import {button, openReport} from './steps.ts';

/** From Home, back to Home. */
export async function savePlace(page, label, address?) {
  await openReport(page, address);
  await button(page, 'Save this place').click();
  await page.getByRole('textbox', {name: 'Name'}).fill(label);
  await button(page, 'Save').click();
  await button(page, 'Remove from saved places').waitFor();
  await button(page, 'Back').click();
  await page.getByRole('heading', {name: 'Search'}).waitFor();
  await button(page, 'Back').click();
}

/** All that the browser keeps for the app, as text. */
export const storedText = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));
