import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {serve} from '../support/fakeServer';
import {ADDRESS} from '../support/fixtures';
import {launchApp, press} from '../support/launchApp';

const at = (street, fields = {}) => ({
  ...ADDRESS,
  label: `${street}, Brooklyn, NY 11216`,
  ...fields,
});
const type = text =>
  fireEvent.changeText(screen.getByLabelText('Address'), text);
// Fake timers would stall the database's queue.
const pass = ms => act(() => new Promise(resolve => setTimeout(resolve, ms)));

/** Returns a function that lists the texts asked for so far. */
async function openSearch(answer) {
  const requests = serve({'/geocode': answer});
  await launchApp();
  await press(/Search any/);
  await screen.findByLabelText('Address');
  return () =>
    requests
      .filter(({path}) => path === '/geocode')
      .map(({params}) => params.q);
}

test('it asks from 3 characters on, 400 ms after the last keystroke', async () => {
  let askedAt;
  const asked = await openSearch(() => {
    askedAt = Date.now();
    return [ADDRESS];
  });
  type('40');
  await pass(600);
  type('408');
  await pass(50);
  const typedAt = Date.now();
  type('407');
  expect(await screen.findByText('407 Marlow Street')).toBeVisible();
  expect(asked()).toEqual(['407']);
  expect(askedAt - typedAt).toBeGreaterThanOrEqual(400);
});

test('a late reply never replaces the answer to newer text', async () => {
  const replies = {};
  await openSearch(({q}) => new Promise(resolve => (replies[q] = resolve)));
  for (const text of ['407 Ma', '407 Marl']) {
    type(text);
    await waitFor(() => expect(replies[text]).toBeDefined());
  }
  replies['407 Marl']([ADDRESS]);
  await screen.findByText('407 Marlow Street');
  replies['407 Ma']([at('407 Main Street')]);
  await pass(600);
  expect(screen.getByText('407 Marlow Street')).toBeVisible();
  expect(screen.queryByText('407 Main Street')).toBeNull();
});

test('text past the limit is kept, refused and never sent', async () => {
  const asked = await openSearch([]);
  type('x'.repeat(201));
  await pass(600);
  expect(screen.getByText(/200 characters or fewer/)).toBeVisible();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('x'.repeat(201));
  expect(asked()).toEqual([]);
});

test('two buildings with one address can be told apart', async () => {
  await openSearch([ADDRESS, at('407 Marlow Street', {bin: '3012499'})]);
  type('407 Marlow');
  expect(await screen.findByText(/Building 3012412/)).toBeVisible();
  expect(screen.getByText(/Building 3012499/)).toBeVisible();
});
