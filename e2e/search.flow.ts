import {expect, test} from './support/fixtures.ts';
import {button, openApp, search, seriousAccessFaults} from './support/steps.ts';

test.beforeEach(({page, city}) => openApp(page, city));

test('acceptance 3: an address outside the city is refused, and no report opens', async ({
  page,
}) => {
  await search(page, '1 Washington Street, Hoboken, NJ');
  await expect(
    page.getByText('Only New York City addresses are supported'),
  ).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('suggestions')).toHaveCount(0);
  await expect(page.getByTestId(/^report-/)).toHaveCount(0);
  expect(await seriousAccessFaults(page)).toEqual([]);
});

test('a loosely typed address is suggested in full and opens its report', async ({
  page,
}) => {
  await search(page, '4107 larkspr ln apt 2b');
  const suggestion = button(
    page.getByTestId('suggestions'),
    /41-07 Larkspur Lane/,
  );
  await expect(suggestion).toContainText('Queens, NY 11375');
  expect(await seriousAccessFaults(page)).toEqual([]);
  await suggestion.click();
  await expect(page.getByTestId(/^report-(complete|partial)/)).toBeVisible();
});

for (const [kind, text, message] of [
  ['an unknown address', '409 Marlow Street', 'The city lists no such address'],
  ['a corner', 'Marlow St & Rogers Ave', 'Start with a house number'],
  ['a number alone', '407', 'Now add the street'],
  ['a pasted page', 'Marlow '.repeat(40), 'That is too long for an address'],
]) {
  test(`${kind} gets its own message`, async ({page}) => {
    await search(page, text);
    await expect(page.getByText(message)).toBeVisible();
  });
}

test('an unreachable server is explained, and Retry finds the address', async ({
  page,
}) => {
  await page.route('**/geocode?*', route => route.abort());
  await search(page, '407 Marlow Street');
  await expect(
    page.getByText(
      /^Our server could not be reached.*Nothing is wrong with what you typed/,
    ),
  ).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('suggestions')).toContainText(
    '407 Marlow Street',
  );
});

test('offline, search says that only saved places can be opened', async ({
  page,
  context,
}) => {
  await search(page, '');
  await context.setOffline(true);
  await expect(page.getByText(/only saved places can be opened/)).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Address'})).not.toBeEditable();
});
