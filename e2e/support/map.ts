import type {Page} from '@playwright/test';
import {button} from './steps.ts';
import {openTab} from './tabs.ts';

/** How many records the pins on screen stand for, stacked ones included. */
export const pinnedRecords = (page: Page) =>
  page
    .locator('.map-pin')
    .evaluateAll((pins: HTMLElement[]) =>
      pins.reduce(
        (sum, {title}) => sum + 1 + Number(/(\d+) more$/.exec(title)?.[1] ?? 0),
        0,
      ),
    );

export const layerBox = (page: Page, title: string) =>
  page.getByRole('checkbox', {name: new RegExp(`^${title}`)});

export const mapLoaded = (page: Page) =>
  page.getByTestId('map-loaded').waitFor();

export const openLayers = (page: Page) => button(page, /^Layers/).click();

/** From any tab. */
export async function openMap(page: Page) {
  await openTab(page, 'Map');
  await mapLoaded(page);
}

/** Leaves exactly these layers on. */
export async function showLayers(page: Page, titles: string[]) {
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
export async function zoom(page: Page, direction: 'in' | 'out') {
  const asked = page.waitForResponse(/\/layers\//);
  await button(page, `Zoom ${direction}`).click();
  await asked;
  await mapLoaded(page);
}
