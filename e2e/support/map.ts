import {button} from './steps.ts';

/** How many records the pins on screen stand for, stacked ones included. */
export const pinnedRecords = page =>
  page
    .locator('.map-pin')
    .evaluateAll(pins =>
      pins.reduce(
        (sum, {title}) => sum + 1 + Number(/(\d+) more$/.exec(title)?.[1] ?? 0),
        0,
      ),
    );

export const layerBox = (page, title) =>
  page.getByRole('checkbox', {name: new RegExp(`^${title}`)});

export const mapLoaded = page => page.getByTestId('map-loaded').waitFor();

export const openLayers = page => button(page, /^Layers/).click();

/** From any tab. */
export async function openMap(page) {
  await page.getByRole('tab', {name: /Map/}).click();
  await mapLoaded(page);
}

/** Leaves exactly these layers on. */
export async function showLayers(page, titles) {
  await openLayers(page);
  const on = page.getByRole('checkbox', {checked: true});
  await layerBox(page, 'Incidents').waitFor();
  while (await on.count()) {
    await on.first().click();
  }
  for (const title of titles) {
    await layerBox(page, title).click();
  }
  await button(page, 'Close').click();
  await mapLoaded(page);
}

/** One step, `in` or `out`. */
export async function zoom(page, direction) {
  const asked = page.waitForResponse(/\/layers\//);
  await button(page, `Zoom ${direction}`).click();
  await asked;
  await mapLoaded(page);
}
