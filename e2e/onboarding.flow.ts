import {expect, test} from './support/fixtures.ts';
import {button, seriousAccessFaults} from './support/steps.ts';

test('the first launch shows three cards and a location prompt, and the next does not', async ({
  page,
  city,
}) => {
  await page.goto(city.url);
  for (const [name, action] of [
    ['Know the block before you sign', 'Next'],
    ['See what is around the corner', 'Next'],
    ['Hear when something changes', 'Get started'],
    ['Use your location?', 'Not now'],
  ]) {
    await expect(page.getByRole('heading', {name})).toBeInViewport({ratio: 1});
    await page.waitForFunction(() => document.getAnimations().length === 0);
    expect(await seriousAccessFaults(page)).toEqual([]);
    await button(page, action).click();
  }
  await expect(button(page, 'Near me')).toBeVisible();
  await page.reload();
  await expect(button(page, /Search any/)).toBeVisible();
});
